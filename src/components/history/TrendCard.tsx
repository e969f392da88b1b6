import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendChart } from './TrendChart';
import { TREND_METRICS } from './trendMetrics';
import { formatCount, formatDate, formatDateTime, formatProtocolScore } from '../../domain/format';
import { roundToTenth } from '../../domain/numbers';
import type { TestResult } from '../../domain/result';
import type { TrendMetric } from '../../domain/trend';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChangeBadge } from '../ChangeBadge';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';

const METRIC_OPTIONS: SegmentOption<TrendMetric>[] = [
  { value: 'vo2max', label: TREND_METRICS.vo2max.name },
  { value: 'distanceM', label: TREND_METRICS.distanceM.name },
];

interface Props {
  /** Oldest first. */
  results: readonly TestResult[];
  /** Replaces the chart when there are fewer than two results. */
  hint: string;
}

export function TrendCard({ results, hint }: Props) {
  const [metric, setMetric] = useState<TrendMetric>('vo2max');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const first = results[0];
  const last = results.at(-1);
  if (!first || !last || first === last) {
    return (
      <Card style={styles.hintCard}>
        <Icon name="trending-up" color="primary" size={32} />
        <AppText color="textMuted" align="center">
          {hint}
        </AppText>
      </Card>
    );
  }

  const { name, caption, unit, formatValue } = TREND_METRICS[metric];
  const selected = selectedIndex === null ? undefined : results[selectedIndex];
  const formatReading = (result: TestResult) => `${formatValue(result[metric])} ${unit}`;
  const summary =
    `${name} over ${formatCount(results.length, 'test')}, ` +
    `from ${formatReading(first)} on ${formatDate(first.startedAt)} ` +
    `to ${formatReading(last)} on ${formatDate(last.startedAt)}`;

  return (
    <Card>
      <View>
        <Row justify="space-between">
          <AppText variant="bodyStrong">
            {selected ? formatReading(selected) : `${name} trend`}
          </AppText>
          <ChangeBadge
            change={roundToTenth((selected ?? last)[metric] - first[metric])}
            formatValue={formatValue}
          />
        </Row>
        <AppText variant="small" color="textMuted">
          {selected
            ? `${formatProtocolScore(selected)} · ${formatDateTime(selected.startedAt)}`
            : caption}
        </AppText>
      </View>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <TrendChart
          results={results}
          metric={metric}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
      <SegmentedControl
        label="Chart"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
        isInCard
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  hintCard: { alignItems: 'center', paddingVertical: spacing.xxl },
  chart: { height: 180 },
});
