import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatTenths } from '../../domain/format';
import { getVo2maxChange } from '../../domain/history';
import { LEVEL_COUNT } from '../../domain/protocol';
import type { TestResult } from '../../domain/result';
import { getTargetForProtocol, type Target } from '../../domain/target';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChangeBadge } from '../ChangeBadge';
import { Label } from '../Label';
import { LevelBars } from '../LevelBars';
import { Row } from '../Row';

interface Props {
  result: TestResult | undefined;
  previousResult: TestResult | undefined;
  target: Target | null;
}

export function LatestResultCard({ result, previousResult, target }: Props) {
  if (!result) {
    return (
      <Card style={styles.card}>
        <Label text="Latest VO₂max" />
        <AppText variant="title">No results yet</AppText>
        <AppText variant="caption" color="textMuted">
          {LEVEL_COUNT} levels, from a jog to a sprint. See how far you get.
        </AppText>
        <LevelBars targetLevel={target?.level} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.primaryTint, colors.surface]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.55, y: 0.65 }}
        style={StyleSheet.absoluteFill}
      />
      <Row justify="space-between">
        <Label text="Latest VO₂max" />
        <AppText variant="caption" color="textMuted">
          {formatDate(result.startedAt)}
        </AppText>
      </Row>
      <View>
        <Row align="baseline">
          <AppText variant="display">{formatTenths(result.vo2max)}</AppText>
          {previousResult && <ChangeBadge change={getVo2maxChange(result, previousResult)} />}
        </Row>
        <AppText variant="caption" color="textMuted">
          ml/kg/min, estimated
        </AppText>
        <LevelBars
          currentLevel={result.level}
          targetLevel={getTargetForProtocol(target, result.protocolId)?.level}
        />
      </View>
      <Row justify="space-between">
        <AppText variant="small" color="textMuted" aria-hidden>
          Level 1
        </AppText>
        <AppText variant="small" color="textMuted" aria-hidden>
          {LEVEL_COUNT}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
