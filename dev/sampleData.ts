import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { TestResult } from '../src/domain/result';
import { buildResult } from '../test/support/builders';

export function createSampleResult(daysAgo: number, fields: Partial<TestResult> = {}): TestResult {
  const startDate = set(subDays(new Date(), daysAgo), { hours: 7, minutes: 35 });
  return buildResult({ startedAt: startDate.toISOString(), ...fields });
}

export function createSeasonResults(): TestResult[] {
  return [
    createSampleResult(134, { level: 6, shuttle: 7 }),
    createSampleResult(115, { level: 7, shuttle: 2 }),
    createSampleResult(94, { level: 7, shuttle: 6 }),
    createSampleResult(76, { level: 8, shuttle: 1 }),
    createSampleResult(58, { level: 7, shuttle: 8, note: 'Wet track' }),
    createSampleResult(39, { level: 8, shuttle: 3 }),
    createSampleResult(20, { level: 8, shuttle: 9, source: 'watch', syncState: 'synced' }),
    createSampleResult(1, { level: 9, shuttle: 4, note: 'Sports hall' }),
  ];
}

/** One result a day, on a slow rise with a yearly cycle. */
export function createDailyResults(resultCount: number): TestResult[] {
  return Array.from({ length: resultCount }, (_, index) => {
    const level = Math.round(7 + (4 * index) / resultCount + Math.sin((2 * Math.PI * index) / 365));
    const note = index % 5 === 0 ? 'Club session on the indoor court' : '';
    return createSampleResult(resultCount - index, { level, shuttle: 1 + (index % 7), note });
  });
}

/** The widest values that a layout must fit. */
export function createExtremeResults(): TestResult[] {
  const note = 'Windy, wet and cold, with a slippery turn at the far line. '
    .repeat(4)
    .slice(0, 200);
  return [
    createSampleResult(400, { level: 1, shuttle: 1 }),
    createSampleResult(60, { level: 21, shuttle: 15 }),
    createSampleResult(12, { protocolId: 'ncf', level: 20, shuttle: 16, source: 'watch', note }),
  ];
}
