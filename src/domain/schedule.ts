import type { LevelTable } from './protocol';

export const CUE_TYPES = ['tick', 'start', 'bleep', 'levelUp', 'finish'] as const;

export type CueType = (typeof CUE_TYPES)[number];

export interface Cue {
  type: CueType;
  /** Measured from the start tone, so countdown ticks are negative. */
  offsetMs: number;
  /** The number of legs completed when this cue sounds. */
  completedLegs: number;
}

/** Consecutive legs of equal duration: one level of the test, or a whole Free Pace session. */
export interface Stage {
  legDurationMs: number;
  /** `Infinity` for an unlimited session. */
  legCount: number;
}

export interface ScheduledStage extends Stage {
  startOffsetMs: number;
  precedingLegCount: number;
}

/** Holds stage offsets instead of a cue list, so an unlimited session has a constant size. */
export interface Schedule {
  countdownSec: number;
  stages: readonly ScheduledStage[];
  legCount: number;
  cueCount: number;
  durationMs: number;
}

export function getTestStages(levels: LevelTable): Stage[] {
  return levels.map(({ shuttleSec, shuttles }) => ({
    legDurationMs: shuttleSec * 1000,
    legCount: shuttles,
  }));
}

export function getPaceStages(intervalSec: number, legCount: number | null): Stage[] {
  return [{ legDurationMs: Math.round(intervalSec * 1000), legCount: legCount ?? Infinity }];
}

export function buildSchedule(stages: readonly Stage[], countdownSec: number): Schedule {
  const scheduledStages: ScheduledStage[] = [];
  let legCount = 0;
  let durationMs = 0;
  for (const stage of stages) {
    scheduledStages.push({ ...stage, startOffsetMs: durationMs, precedingLegCount: legCount });
    legCount += stage.legCount;
    durationMs += stage.legCount * stage.legDurationMs;
  }
  const cueCount = countdownSec + 1 + legCount;
  return { countdownSec, stages: scheduledStages, legCount, cueCount, durationMs };
}

function findStageOfLeg(schedule: Schedule, legNumber: number): ScheduledStage {
  const stage = schedule.stages.find(
    ({ precedingLegCount, legCount }) => legNumber <= precedingLegCount + legCount,
  );
  if (!stage) {
    throw new RangeError(`legNumber must be at most ${schedule.legCount}, received ${legNumber}`);
  }
  return stage;
}

/** Returns the offset of the bleep that ends leg `legNumber`. Leg 0 ends at the start tone. */
export function getLegEndMs(schedule: Schedule, legNumber: number): number {
  const stage = findStageOfLeg(schedule, legNumber);
  return stage.startOffsetMs + (legNumber - stage.precedingLegCount) * stage.legDurationMs;
}

function getLegEndCueType(schedule: Schedule, legNumber: number): CueType {
  if (legNumber === 0) return 'start';
  if (legNumber === schedule.legCount) return 'finish';
  const stage = findStageOfLeg(schedule, legNumber);
  return legNumber === stage.precedingLegCount + stage.legCount ? 'levelUp' : 'bleep';
}

/** Cues are indexed in time order: the countdown ticks, the start tone, then one for each leg. */
export function getCue(schedule: Schedule, cueIndex: number): Cue {
  const legNumber = cueIndex - schedule.countdownSec;
  if (legNumber < 0) return { type: 'tick', offsetMs: legNumber * 1000, completedLegs: 0 };
  return {
    type: getLegEndCueType(schedule, legNumber),
    offsetMs: getLegEndMs(schedule, legNumber),
    completedLegs: legNumber,
  };
}
