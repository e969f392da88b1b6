import { StyleSheet, View } from 'react-native';

import {
  formatDate,
  formatInteger,
  formatScore,
  formatScoreInWords,
  formatTenths,
} from '../../domain/format';
import type { TestResult } from '../../domain/result';
import { colors, radius, spacing } from '../../theme';
import { AppText, MaxFontScaleContext } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

/** The largest text at which a date fits between the two figures on a narrow phone. */
const MAX_DETAILS_FONT_SCALE = 1.5;

interface Props {
  result: TestResult;
  isPersonalBest: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

function describeResult(result: TestResult, isPersonalBest: boolean): string {
  const phrases = [
    formatDate(result.startedAt),
    formatScoreInWords(result),
    result.protocolId === 'ncf' && 'NCF speeds',
    `VO₂max ${formatTenths(result.vo2max)}`,
    isPersonalBest && 'personal best',
    result.source === 'watch' && 'from watch',
  ];
  return phrases.filter(Boolean).join(', ');
}

/** Consecutive rows form one card, so the first and the last round their corners. */
export function ResultRow({ result, isPersonalBest, isFirst, isLast, onPress }: Props) {
  const distance = `${formatInteger(result.distanceM)} m`;
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <Touchable
        label={describeResult(result, isPersonalBest)}
        onPress={onPress}
        style={[styles.row, !isFirst && styles.divider]}
      >
        <View style={styles.score}>
          <AppText variant="figure" color="primary">
            {formatScore(result)}
          </AppText>
          {result.protocolId === 'ncf' && <Label text="NCF" />}
        </View>
        <MaxFontScaleContext value={MAX_DETAILS_FONT_SCALE}>
          <View style={styles.details}>
            <Row>
              <AppText variant="captionStrong">{formatDate(result.startedAt)}</AppText>
              {result.source === 'watch' && <Badge icon="watch-outline" text="watch" isSmall />}
            </Row>
            <View style={styles.summary}>
              {isPersonalBest && <Icon name="trophy" color="highlight" size={14} />}
              <AppText
                variant="small"
                color="textMuted"
                numberOfLines={1}
                style={styles.summaryText}
              >
                {result.note.trim() ? `${distance} · ${result.note}` : distance}
              </AppText>
            </View>
          </View>
        </MaxFontScaleContext>
        <AppText variant="figure">{formatTenths(result.vo2max)}</AppText>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingLeft: spacing.md, paddingRight: spacing.sm, backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  score: { minWidth: 62 },
  details: { flex: 1, gap: 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  summaryText: { flex: 1 },
});
