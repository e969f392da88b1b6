import { clampToRange, roundToTenth } from './numbers';

export const VO2MAX_RANGE = { min: 10, max: 90 };

const ADULT_AGE_YEARS = 18;

interface Vo2maxInput {
  /** The speed of the level that holds the last completed shuttle. */
  speedKmh: number;
  /** An unknown age is treated as adult. */
  ageYears: number | null;
}

/** Estimates VO₂max in ml/kg/min. docs/protocol.md gives the sources and limits. */
export function estimateVo2max({ speedKmh, ageYears }: Vo2maxInput): number {
  const vo2max =
    ageYears === null || ageYears >= ADULT_AGE_YEARS
      ? 6 * speedKmh - 24.4
      : 31.025 + 3.238 * speedKmh - 3.248 * ageYears + 0.1536 * ageYears * speedKmh;
  return clampToRange(roundToTenth(vo2max), VO2MAX_RANGE);
}
