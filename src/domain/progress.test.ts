import { getRunProgress } from './progress';
import { LEVEL_TABLES, PROTOCOL_IDS } from './protocol';
import { buildSchedule, getLegEndMs, getTestStages } from './schedule';

describe.each(PROTOCOL_IDS)('protocol %s', (protocolId) => {
  const schedule = buildSchedule(getTestStages(LEVEL_TABLES[protocolId]), 5);
  const legNumbers = Array.from({ length: schedule.legCount }, (_, index) => index + 1);
  const countLegsAt = (elapsedMs) => getRunProgress(schedule, elapsedMs).completedLegs;

  it('counts each leg at exactly its bleep', () => {
    expect(legNumbers.map((leg) => countLegsAt(getLegEndMs(schedule, leg)))).toEqual(legNumbers);
  });

  it('does not count a leg 1 ms before its bleep', () => {
    const counts = legNumbers.map((leg) => countLegsAt(getLegEndMs(schedule, leg) - 1));
    expect(counts).toEqual(legNumbers.map((leg) => leg - 1));
  });

  it('stays on the last leg after the finish', () => {
    expect(getRunProgress(schedule, schedule.durationMs + 60_000)).toMatchObject({
      phase: 'finished',
      completedLegs: schedule.legCount,
      currentLeg: schedule.legCount,
    });
  });
});

it.each([
  [-5500, 5],
  [-4001, 5],
  [-4000, 4],
  [-1, 1],
])('counts down at elapsedMs %d from %d', (elapsedMs, remainingCountdownSec) => {
  const schedule = buildSchedule(getTestStages(LEVEL_TABLES.linear), 5);
  expect(getRunProgress(schedule, elapsedMs)).toMatchObject({
    phase: 'countdown',
    remainingCountdownSec,
  });
});
