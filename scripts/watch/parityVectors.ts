import { getPaceSpeedKmh, PACE_INTERVAL_RANGE_SEC, type PaceSettings } from '../../src/domain/pace';
import { getRunProgress } from '../../src/domain/progress';
import { LEVEL_TABLES, PROTOCOL_IDS, type ProtocolId } from '../../src/domain/protocol';
import { createTestResult } from '../../src/domain/result';
import {
  buildSchedule,
  getCue,
  getLegEndMs,
  getPaceStages,
  getTestStages,
  type Schedule,
} from '../../src/domain/schedule';

const COUNTDOWN_SEC = 5;
const AGES_YEARS = [...listIntegers(8, 18), null];
const LEG_DISTANCES_METRES = [5, 20, 25, 400];
const UNLIMITED_SESSION_CUE_COUNT = 20;
const PACE_SESSIONS: PaceSettings[] = [
  { intervalSec: 4.1, legMetres: 20, legCount: 3 },
  { intervalSec: 8.2, legMetres: 25, legCount: null },
];

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function createProgressRow(schedule: Schedule, elapsedMs: number) {
  const { phase, remainingCountdownSec, completedLegs, currentLeg } = getRunProgress(
    schedule,
    elapsedMs,
  );
  return [elapsedMs, phase, remainingCountdownSec, completedLegs, currentLeg];
}

/** Samples the progress at each cue and 1 ms before it. */
function createScheduleVectors(schedule: Schedule) {
  const cueCount = schedule.cueCount === Infinity ? UNLIMITED_SESSION_CUE_COUNT : schedule.cueCount;
  const cues = listIntegers(0, cueCount - 1).map((cueIndex) => getCue(schedule, cueIndex));
  return {
    countdownSec: schedule.countdownSec,
    cues: cues.map(({ type, offsetMs, completedLegs }) => [type, offsetMs, completedLegs]),
    progress: cues
      .flatMap(({ offsetMs }) => [offsetMs - 1, offsetMs])
      .map((elapsedMs) => createProgressRow(schedule, elapsedMs)),
  };
}

function createResultRow(protocolId: ProtocolId, totalShuttles: number, elapsedMs: number) {
  const createResult = (ageYears: number | null) =>
    createTestResult(
      { id: '', startedAt: '', protocolId, totalShuttles, elapsedMs },
      { ageYears, sex: 'unspecified' },
    );
  const { level, shuttle, distanceM, speedKmh, durationSec } = createResult(null);
  const estimates = AGES_YEARS.map((ageYears) => createResult(ageYears).vo2max);
  return [totalShuttles, elapsedMs, level, shuttle, distanceM, speedKmh, durationSec, ...estimates];
}

function createTestVectors(protocolId: ProtocolId) {
  const schedule = buildSchedule(getTestStages(LEVEL_TABLES[protocolId]), COUNTDOWN_SEC);
  return {
    protocolId,
    schedule: createScheduleVectors(schedule),
    results: listIntegers(1, schedule.legCount).map((totalShuttles) =>
      createResultRow(protocolId, totalShuttles, getLegEndMs(schedule, totalShuttles)),
    ),
  };
}

function createPaceVectors(pace: PaceSettings) {
  const schedule = buildSchedule(getPaceStages(pace.intervalSec, pace.legCount), COUNTDOWN_SEC);
  return { pace, schedule: createScheduleVectors(schedule) };
}

function createPaceSpeedRow(intervalSec: number) {
  const speedsKmh = LEG_DISTANCES_METRES.map((metres) => getPaceSpeedKmh(metres, intervalSec));
  return [intervalSec, ...speedsKmh];
}

/** Decoded by test/swift/WatchCoreTests/Support/ParityVectors.swift. */
export function createParityVectors() {
  const { min, max } = PACE_INTERVAL_RANGE_SEC;
  return {
    agesYears: AGES_YEARS,
    tests: PROTOCOL_IDS.map(createTestVectors),
    paceSessions: PACE_SESSIONS.map(createPaceVectors),
    legDistancesMetres: LEG_DISTANCES_METRES,
    paceSpeeds: listIntegers(min * 10, max * 10).map((tenths) => createPaceSpeedRow(tenths / 10)),
  };
}
