import { StyleSheet, View } from 'react-native';

import { AgeRow } from './AgeRow';
import {
  formatDayAndMonth,
  formatDuration,
  formatInteger,
  formatTenths,
} from '../../domain/format';
import { getVo2maxChange } from '../../domain/history';
import type { TestResult } from '../../domain/result';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ChangeBadge } from '../ChangeBadge';
import { Label } from '../Label';
import { ListGroup } from '../ListGroup';
import { Measurement } from '../Measurement';
import { Row } from '../Row';
import { StatRow } from '../StatRow';

interface Props {
  result: TestResult;
  previousResult: TestResult | undefined;
  onEditProfile?: () => void;
}

export function ResultFigures({ result, previousResult, onEditProfile }: Props) {
  return (
    <>
      <ListGroup>
        <View style={styles.estimate}>
          <Row justify="space-between">
            <View style={styles.value}>
              <Label text="Estimated VO₂max" />
              <Measurement value={formatTenths(result.vo2max)} unit="ml/kg/min" />
            </View>
            {previousResult && (
              <View style={styles.change}>
                <ChangeBadge change={getVo2maxChange(result, previousResult)} />
                <AppText variant="small" color="textMuted">
                  since {formatDayAndMonth(previousResult.startedAt)}
                </AppText>
              </View>
            )}
          </Row>
        </View>
        <AgeRow ageYears={result.ageAtTest} onEditProfile={onEditProfile} />
      </ListGroup>
      <StatRow
        stats={[
          { value: formatInteger(result.distanceM), label: 'metres' },
          { value: formatDuration(result.durationSec), label: 'duration' },
          { value: formatTenths(result.speedKmh), label: 'km/h' },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  estimate: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  value: { flexShrink: 1 },
  change: { alignItems: 'flex-end', gap: spacing.xxs },
});
