import { clampToRange, roundToTenth } from './numbers';
import type { LevelTable } from './protocol';

export const PACE_INTERVAL_RANGE_SEC = { min: 3.5, max: 15 };
export const PACE_INTERVAL_STEP_SEC = 0.1;
export const LEG_METRES_RANGE = { min: 5, max: 400 };
export const LEG_COUNT_RANGE = { min: 1, max: 9999 };

export interface PaceSettings {
  intervalSec: number;
  legMetres: number;
  /** `null` means unlimited. */
  legCount: number | null;
}

export function clampPaceInterval(intervalSec: number): number {
  return clampToRange(roundToTenth(intervalSec), PACE_INTERVAL_RANGE_SEC);
}

export function getPaceSpeedKmh(legMetres: number, intervalSec: number): number {
  // Integer operands keep an exact half, such as 11.25, from rounding down.
  return Math.round((360 * legMetres) / Math.round(intervalSec * 10)) / 10;
}

/** Returns the level whose speed is nearest to `speedKmh`, or `null` outside the test's speeds. */
export function findLevelAtSpeed(levels: LevelTable, speedKmh: number): number | null {
  const halfLevelStepKmh = 0.25;
  const match = levels.find((level) => Math.abs(level.speedKmh - speedKmh) <= halfLevelStepKmh);
  return match?.level ?? null;
}
