import { z } from 'zod';

import type { NumberRange } from './numbers';

/** Normalises to UTC with milliseconds, so timestamps sort and compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

/** Swift writes UUIDs in upper case and expo-crypto in lower case. */
export const idSchema = z.uuid().toLowerCase();

export function createIntegerSchema({ min, max }: NumberRange) {
  return z.int().min(min).max(max);
}
