export interface NumberRange {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(Math.max(value, min), max);
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
