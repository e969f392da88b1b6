import { format } from 'date-fns/format';
import { array, assert, integer, property } from 'fast-check';

import { filterTrendResults, getTimeAxis, getValueAxis } from './trend';
import { buildResult } from '../../test/support/builders';

it('includes the whole first day of a range', () => {
  const inside = buildResult({ startedAt: '2026-12-09T00:10:00.000Z' });
  const outside = buildResult({ startedAt: '2026-12-08T23:50:00.000Z' });
  const today = new Date('2027-01-09T00:00:00Z');
  expect(filterTrendResults([inside, outside], 'oneMonth', today)).toEqual([inside]);
});

it('centres equal values between two ticks', () => {
  expect(getValueAxis([46, 46], 'vo2max')).toEqual({ domain: [45, 47], ticks: [45, 46, 47] });
});

it('encloses any distances with at most 7 ticks', () => {
  const distancesArbitrary = array(integer({ min: 20, max: 4940 }), { minLength: 2 });
  const enclosesValues = property(distancesArbitrary, (distances) => {
    const { domain, ticks } = getValueAxis(distances, 'distanceM');
    expect(domain[0]).toBeLessThan(Math.min(...distances));
    expect(domain[1]).toBeGreaterThan(Math.max(...distances));
    expect(ticks.length).toBeLessThanOrEqual(7);
  });
  assert(enclosesValues, { seed: 1 });
});

it('gives each time tick a different label, for spans from 1 ms to 30 years', () => {
  const startMs = Date.parse('2027-01-09T08:00:00Z');
  const hasDistinctLabels = property(integer({ min: 0, max: 1200 }), (exponentHundredths) => {
    const { ticks, tickPattern } = getTimeAxis([
      startMs,
      startMs + 10 ** (exponentHundredths / 100),
    ]);
    expect(new Set(ticks.map((tick) => format(tick, tickPattern))).size).toBe(ticks.length);
  });
  assert(hasDistinctLabels, { seed: 1, numRuns: 300 });
});
