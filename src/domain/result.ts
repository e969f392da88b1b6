import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';
import { ageSchema, type ProfileFields, sexSchema } from './profile';
import {
  getLevel,
  getScore,
  getTotalShuttles,
  isValidScore,
  LEVEL_TABLES,
  PROTOCOL_IDS,
  type ProtocolId,
  SHUTTLE_METRES,
} from './protocol';
import { estimateVo2max, VO2MAX_RANGE } from './vo2max';

export const MAX_NOTE_LENGTH = 200;

export const testResultSchema = z
  .object({
    id: idSchema,
    startedAt: timestampSchema,
    durationSec: z.number().nonnegative(),
    protocolId: z.enum(PROTOCOL_IDS),
    level: z.int(),
    shuttle: z.int(),
    totalShuttles: z.int(),
    distanceM: z.int().positive(),
    speedKmh: z.number().positive(),
    vo2max: z.number().min(VO2MAX_RANGE.min).max(VO2MAX_RANGE.max),
    // Swift's encoder omits a nil value.
    ageAtTest: ageSchema.nullable().default(null),
    sexAtTest: sexSchema,
    source: z.enum(['phone', 'watch']),
    note: z.string().max(MAX_NOTE_LENGTH),
    syncState: z.enum(['local', 'pending', 'synced']),
  })
  .refine(
    (result) => {
      const levels = LEVEL_TABLES[result.protocolId];
      return (
        isValidScore(levels, result) && getTotalShuttles(levels, result) === result.totalShuttles
      );
    },
    { error: 'level and shuttle must match totalShuttles in the table of protocolId' },
  );

export type TestResult = z.infer<typeof testResultSchema>;

export interface TestMeasurement {
  id: string;
  startedAt: string;
  protocolId: ProtocolId;
  /** At least 1: a run without a completed shuttle has no result. */
  totalShuttles: number;
  elapsedMs: number;
}

export function createTestResult(measurement: TestMeasurement, profile: ProfileFields): TestResult {
  const { id, startedAt, protocolId, totalShuttles, elapsedMs } = measurement;
  const levels = LEVEL_TABLES[protocolId];
  const { level, shuttle } = getScore(levels, totalShuttles);
  const { speedKmh } = getLevel(levels, level);
  return {
    id,
    startedAt,
    durationSec: Math.round(elapsedMs) / 1000,
    protocolId,
    level,
    shuttle,
    totalShuttles,
    distanceM: totalShuttles * SHUTTLE_METRES,
    speedKmh,
    vo2max: estimateVo2max({ speedKmh, ageYears: profile.ageYears }),
    ageAtTest: profile.ageYears,
    sexAtTest: profile.sex,
    source: 'phone',
    note: '',
    syncState: 'local',
  };
}
