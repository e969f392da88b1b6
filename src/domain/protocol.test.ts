import {
  countShuttles,
  getScore,
  getTotalShuttles,
  LEVEL_TABLES,
  moveToLevel,
  PROTOCOL_IDS,
} from './protocol';

const { linear, ncf } = LEVEL_TABLES;

it('rounds the linear shuttle counts half up', () => {
  expect(linear.map(({ shuttles }) => shuttles)).toEqual([
    7, 7, 8, 8, 8, 9, 9, 10, 10, 10, 11, 11, 12, 12, 13, 13, 13, 14, 14, 15, 15,
  ]);
});

it('makes ncf 0.5 km/h faster than linear from level 2', () => {
  const differencesKmh = ncf.map(({ speedKmh }, index) => speedKmh - linear[index].speedKmh);
  expect(differencesKmh).toEqual([0, ...Array(20).fill(0.5)]);
});

it('matches the cumulative shuttle counts of the NCF recording', () => {
  expect(ncf.map(({ level }) => countShuttles(ncf.slice(0, level)))).toEqual([
    7, 15, 23, 32, 41, 51, 61, 72, 83, 94, 106, 118, 131, 144, 157, 171, 185, 200, 215, 231, 247,
  ]);
});

it.each(PROTOCOL_IDS)('converts every %s total to a score and back', (protocolId) => {
  const levels = LEVEL_TABLES[protocolId];
  const totals = Array.from({ length: countShuttles(levels) }, (_, index) => index + 1);
  expect(totals.map((total) => getTotalShuttles(levels, getScore(levels, total)))).toEqual(totals);
});

it.each([0, 230])('rejects totalShuttles %d', (totalShuttles) => {
  expect(() => getScore(linear, totalShuttles)).toThrow(
    `totalShuttles must be between 1 and 229, received ${totalShuttles}`,
  );
});

it('moves 8-10 down to the last shuttle of level 7', () => {
  expect(getScore(linear, moveToLevel(linear, 66, 7))).toEqual({ level: 7, shuttle: 9 });
});
