import { LEVEL_TABLES } from './protocol';
import { buildSchedule, getCue, getLegEndMs, getPaceStages, getTestStages } from './schedule';

const listCues = (schedule) =>
  Array.from({ length: schedule.cueCount }, (_, cueIndex) => getCue(schedule, cueIndex));

it.each([
  ['linear', 229, 1269.634],
  ['ncf', 247, 1321.15],
])('schedules %s as %d shuttles in %d s', (protocolId, expectedLegCount, expectedDurationSec) => {
  const schedule = buildSchedule(getTestStages(LEVEL_TABLES[protocolId]), 5);
  expect(schedule.legCount).toBe(expectedLegCount);
  expect(schedule.durationMs / 1000).toBeCloseTo(expectedDurationSec, 3);
});

it('orders the ticks, the start tone, the bleeps and the finish', () => {
  const cues = listCues(buildSchedule(getPaceStages(4.1, 2), 3));
  expect(cues.map(({ type, offsetMs }) => [type, offsetMs])).toEqual([
    ['tick', -3000],
    ['tick', -2000],
    ['tick', -1000],
    ['start', 0],
    ['bleep', 4100],
    ['finish', 8200],
  ]);
});

it('ends each level but the last with levelUp', () => {
  const cues = listCues(buildSchedule(getTestStages(LEVEL_TABLES.linear), 5));
  const levelUpCues = cues.filter(({ type }) => type === 'levelUp');
  expect(levelUpCues).toHaveLength(20);
  expect(levelUpCues[0]).toEqual({ type: 'levelUp', offsetMs: 63_000, completedLegs: 7 });
});

it('accumulates no error over a million legs of an unlimited session', () => {
  expect(getLegEndMs(buildSchedule(getPaceStages(8.2, null), 5), 1e6)).toBe(8200 * 1e6);
});
