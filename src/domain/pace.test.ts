import { clampPaceInterval, findLevelAtSpeed, getPaceSpeedKmh } from './pace';
import { LEVEL_TABLES } from './protocol';

it.each([
  [20, 3.5, 20.6],
  [20, 15, 4.8],
  [20, 6.4, 11.3],
])('gives %d m in %d s as %d km/h', (legMetres, intervalSec, expectedSpeedKmh) => {
  expect(getPaceSpeedKmh(legMetres, intervalSec)).toBe(expectedSpeedKmh);
});

it.each([
  [3.4, 3.5],
  [15.1, 15],
  [4.1 + 0.1, 4.2],
])('clamps and rounds intervalSec %d to %d', (intervalSec, expectedIntervalSec) => {
  expect(clampPaceInterval(intervalSec)).toBe(expectedIntervalSec);
});

it.each([
  [12.2, 9],
  [7.7, null],
  [18.3, null],
])('matches %d km/h to level %s', (speedKmh, expectedLevel) => {
  expect(findLevelAtSpeed(LEVEL_TABLES.linear, speedKmh)).toBe(expectedLevel);
});
