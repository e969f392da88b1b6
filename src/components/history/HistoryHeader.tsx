import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendCard } from './TrendCard';
import { formatCount } from '../../domain/format';
import type { TestResult } from '../../domain/result';
import { filterTrendResults, type TrendRange } from '../../domain/trend';
import { spacing } from '../../theme';
import { Label } from '../Label';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';

const RANGE_OPTIONS: SegmentOption<TrendRange>[] = [
  { value: 'oneMonth', label: '1 month' },
  { value: 'sixMonths', label: '6 months' },
  { value: 'all', label: 'All' },
];

interface Props {
  resultsNewestFirst: readonly TestResult[];
  today: Date;
  /** Shown above the range control. */
  children: ReactNode;
}

export function HistoryHeader({ resultsNewestFirst, today, children }: Props) {
  const [range, setRange] = useState<TrendRange>('all');
  const trendResults = useMemo(
    () => filterTrendResults(resultsNewestFirst, range, today),
    [resultsNewestFirst, range, today],
  );
  const hint =
    resultsNewestFirst.length < 2
      ? 'Run two tests to see a trend'
      : 'Fewer than two tests in this period';

  return (
    <View style={styles.header}>
      {children}
      <SegmentedControl label="Period" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <TrendCard results={trendResults} hint={hint} />
      <Label text={formatCount(resultsNewestFirst.length, 'test')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
});
