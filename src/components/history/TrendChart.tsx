import { Circle, Line as SkiaLine, LinearGradient, useFont, vec } from '@shopify/react-native-skia';
import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Area, CartesianChart, Line, Scatter, useChartPressState } from 'victory-native';

import { formatInteger } from '../../domain/format';
import type { TestResult } from '../../domain/result';
import { getTimeAxis, getValueAxis, type TrendMetric } from '../../domain/trend';
import { colors, fontAssets, spacing } from '../../theme';

/** More markers than this would overlap. */
const MAX_MARKER_COUNT = 30;
const Y_KEYS: ['value'] = ['value'];
const AREA_COLORS = [`${colors.primary}59`, `${colors.primary}00`];

interface Props {
  /** Oldest first. */
  results: readonly TestResult[];
  metric: TrendMetric;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Memoised, because victory-native recomputes every point when one of these props changes. */
function useChartProps(results: Props['results'], metric: TrendMetric) {
  const font = useFont(fontAssets.Inter_400Regular, 12);
  return useMemo(() => {
    const data = results.map((result) => ({
      timeMs: Date.parse(result.startedAt),
      value: result[metric],
    }));
    const timeAxis = getTimeAxis(data.map(({ timeMs }) => timeMs));
    const values = data.map(({ value }) => value);
    const valueAxis = getValueAxis(values, metric);
    const labelProps = { font, labelColor: colors.textMuted, labelOffset: spacing.xs };
    return {
      data,
      domain: { x: timeAxis.domain, y: valueAxis.domain },
      xAxis: {
        ...labelProps,
        tickValues: timeAxis.ticks,
        tickCount: timeAxis.ticks.length,
        lineWidth: 0,
        formatXLabel: (timeMs: number) => format(timeMs, timeAxis.tickPattern),
      },
      yAxis: [
        {
          ...labelProps,
          tickValues: valueAxis.ticks,
          tickCount: valueAxis.ticks.length,
          lineColor: colors.border,
          lineWidth: 1,
          formatYLabel: formatInteger,
        },
      ],
    };
  }, [results, metric, font]);
}

export function TrendChart({ results, metric, selectedIndex, onSelect }: Props) {
  const chartProps = useChartProps(results, metric);
  const { state: pressState } = useChartPressState({ x: 0, y: { value: 0 } });
  useAnimatedReaction(
    () => (pressState.isActive.get() ? pressState.matchedIndex.get() : null),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(onSelect, index);
    },
  );

  return (
    <CartesianChart
      {...chartProps}
      xKey="timeMs"
      yKeys={Y_KEYS}
      domainPadding={spacing.sm}
      chartPressState={pressState}
    >
      {({ points: { value: points }, chartBounds: { top, bottom } }) => {
        const { x = 0, y } = points.at(selectedIndex ?? -1) ?? {};
        return (
          <>
            <Area points={points} y0={bottom}>
              <LinearGradient start={vec(0, top)} end={vec(0, bottom)} colors={AREA_COLORS} />
            </Area>
            {selectedIndex !== null && (
              <SkiaLine p1={vec(x, top)} p2={vec(x, bottom)} color={colors.textMuted} />
            )}
            <Line points={points} color={colors.primary} strokeWidth={2.5} strokeJoin="round" />
            {points.length <= MAX_MARKER_COUNT && (
              <>
                <Scatter points={points} radius={4.5} color={colors.primary} />
                <Scatter points={points} radius={2.5} color={colors.surface} />
              </>
            )}
            <Circle cx={x} cy={y ?? bottom} r={7} color={colors.primary} />
          </>
        );
      }}
    </CartesianChart>
  );
}
