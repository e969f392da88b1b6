import { PACE_INTERVAL_RANGE_SEC } from '../../src/domain/pace';
import { EMPTY_PROFILE } from '../../src/domain/profile';
import {
  LEVEL_TABLES,
  PROTOCOL_IDS,
  type ProtocolId,
  SHUTTLE_METRES,
} from '../../src/domain/protocol';
import { buildSchedule, getCue, getTestStages } from '../../src/domain/schedule';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { WatchContext } from '../../src/domain/watchMessages';
import { getToneDurationMs } from '../../src/engine/tones';

const DEFAULT_CONTEXT: WatchContext = {
  version: 1,
  profile: { ageYears: EMPTY_PROFILE.ageYears, sex: EMPTY_PROFILE.sex },
  settings: DEFAULT_SETTINGS,
  latestVo2: null,
  latestDate: null,
  deletedAllAt: null,
};

function createProtocolData(id: ProtocolId) {
  const levels = LEVEL_TABLES[id];
  // Without a countdown, the index of a cue is the number of the shuttle that it ends.
  const schedule = buildSchedule(getTestStages(levels), 0);
  return {
    id,
    shuttleMetres: SHUTTLE_METRES,
    levels: levels.map(({ level, speedKmh, shuttles }) => ({ level, speedKmh, shuttles })),
    shuttleEndCues: Array.from({ length: schedule.legCount }, (_, index) =>
      getCue(schedule, index + 1),
    ),
  };
}

/** Decoded by targets/watch/Core/Domain/EngineData.swift. */
export function createEngineData() {
  return {
    defaultContext: DEFAULT_CONTEXT,
    paceIntervalRangeTenths: [PACE_INTERVAL_RANGE_SEC.min * 10, PACE_INTERVAL_RANGE_SEC.max * 10],
    levelUpToneMs: getToneDurationMs('levelUp'),
    finishToneMs: getToneDurationMs('finish'),
    ...Object.fromEntries(PROTOCOL_IDS.map((id) => [id, createProtocolData(id)])),
  };
}
