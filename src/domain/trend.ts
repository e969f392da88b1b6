import { subMonths } from 'date-fns/subMonths';

import type { TestResult } from './result';

export type TrendRange = 'oneMonth' | 'sixMonths' | 'all';
export type TrendMetric = 'vo2max' | 'distanceM';

export interface Axis {
  domain: [number, number];
  ticks: number[];
}

const RANGE_MONTHS = { oneMonth: 1, sixMonths: 6 };
const TICK_STEPS: Record<TrendMetric, number[]> = {
  vo2max: [1, 2, 5, 10, 25],
  distanceM: [20, 50, 100, 200, 500, 1000, 2000],
};
const MAX_VALUE_INTERVALS = 3.5;
const TIME_TICK_COUNT = 3;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the results in `range`, oldest first. */
export function filterTrendResults(
  resultsNewestFirst: readonly TestResult[],
  range: TrendRange,
  today: Date,
): TestResult[] {
  if (range === 'all') return [...resultsNewestFirst].reverse();
  const earliestTimestamp = subMonths(today, RANGE_MONTHS[range]).toISOString();
  return resultsNewestFirst.filter(({ startedAt }) => startedAt >= earliestTimestamp).reverse();
}

/** Returns round ticks that lie strictly outside `values`, so equal values get a non-zero span. */
export function getValueAxis(values: readonly number[], metric: TrendMetric): Axis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const steps = TICK_STEPS[metric];
  const step =
    steps.find((candidate) => (maxValue - minValue) / candidate <= MAX_VALUE_INTERVALS) ??
    Math.max(...steps);
  const firstTick = (Math.ceil(minValue / step) - 1) * step;
  const lastTick = (Math.floor(maxValue / step) + 1) * step;
  const tickCount = (lastTick - firstTick) / step + 1;
  return {
    domain: [firstTick, lastTick],
    ticks: Array.from({ length: tickCount }, (_, index) => firstTick + index * step),
  };
}

/** Picks the shortest date-fns pattern that gives each tick a different label. */
function getTickPattern(tickIntervalMs: number): string {
  if (tickIntervalMs * TIME_TICK_COUNT < DAY_MS) return 'HH:mm';
  if (tickIntervalMs < DAY_MS) return 'EEE haaa';
  return tickIntervalMs < 62 * DAY_MS ? 'd MMM' : "MMM ''yy";
}

/** Centres each tick in an equal share of the span, so that no label reaches an edge. */
export function getTimeAxis(timesMs: readonly number[]): Axis & { tickPattern: string } {
  const firstTimeMs = Math.min(...timesMs);
  const lastTimeMs = Math.max(...timesMs);
  const spanMs = Math.max(lastTimeMs - firstTimeMs, TIME_TICK_COUNT * MINUTE_MS);
  const startMs = (firstTimeMs + lastTimeMs - spanMs) / 2;
  const tickIntervalMs = spanMs / TIME_TICK_COUNT;
  return {
    domain: [startMs, startMs + spanMs],
    ticks: Array.from(
      { length: TIME_TICK_COUNT },
      (_, index) => startMs + (index + 0.5) * tickIntervalMs,
    ),
    tickPattern: getTickPattern(tickIntervalMs),
  };
}
