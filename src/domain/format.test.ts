import { formatDuration, formatRecentTime } from './format';

it.each([
  [0, '0:00'],
  [59.999, '0:59'],
  [513.2, '8:33'],
  [3605, '1:00:05'],
])('formats durationSec %d as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  ['2027-01-09T18:42:00.000Z', 'today, 18:42'],
  ['2027-01-08T18:42:00.000Z', '8 Jan, 18:42'],
])('formats %s as %s', (timestamp, expectedText) => {
  expect(formatRecentTime(timestamp, new Date('2027-01-09T00:00:00Z'))).toBe(expectedText);
});
