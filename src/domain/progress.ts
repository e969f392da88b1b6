import { clampToRange } from './numbers';
import { getLegEndMs, type Schedule } from './schedule';

export interface RunProgress {
  phase: 'countdown' | 'running' | 'finished';
  /** Whole seconds until the start tone; 0 once it has sounded. */
  remainingCountdownSec: number;
  completedLegs: number;
  /** The number of the leg in progress, from 1. It stays on the last leg after the finish. */
  currentLeg: number;
  currentLegStartMs: number;
  currentLegEndMs: number;
}

/** Absorbs floating-point error, so a leg is complete at exactly its own end offset. */
const EPSILON_MS = 1e-6;

function countCompletedLegs(schedule: Schedule, elapsedMs: number): number {
  let completedLegs = 0;
  for (const { startOffsetMs, legDurationMs, legCount } of schedule.stages) {
    const elapsedLegs = Math.floor((elapsedMs - startOffsetMs + EPSILON_MS) / legDurationMs);
    completedLegs += clampToRange(elapsedLegs, { min: 0, max: legCount });
  }
  return completedLegs;
}

function getPhase(schedule: Schedule, elapsedMs: number, completedLegs: number) {
  if (elapsedMs < 0) return 'countdown';
  return completedLegs === schedule.legCount ? 'finished' : 'running';
}

/** Derives every count from `elapsedMs`, which is negative during the countdown. */
export function getRunProgress(schedule: Schedule, elapsedMs: number): RunProgress {
  const completedLegs = countCompletedLegs(schedule, elapsedMs);
  const currentLeg = Math.min(completedLegs + 1, schedule.legCount);
  return {
    phase: getPhase(schedule, elapsedMs, completedLegs),
    remainingCountdownSec: clampToRange(Math.ceil(-elapsedMs / 1000), {
      min: 0,
      max: schedule.countdownSec,
    }),
    completedLegs,
    currentLeg,
    currentLegStartMs: getLegEndMs(schedule, currentLeg - 1),
    currentLegEndMs: getLegEndMs(schedule, currentLeg),
  };
}
