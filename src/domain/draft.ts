import { z } from 'zod';

import { clampToRange } from './numbers';
import type { ProfileFields } from './profile';
import { countShuttles, LEVEL_TABLES } from './protocol';
import { createTestResult, type TestMeasurement, testResultSchema } from './result';
import { buildSchedule, getLegEndMs, getTestStages } from './schedule';

/** A result that is not yet known to be in storage. */
export const draftSchema = z
  .object({
    /** `saved` means that the user pressed Save and the write is outstanding. */
    status: z.enum(['running', 'stopped', 'saved']),
    result: testResultSchema,
    /** The measurement before any adjustment. */
    measuredShuttles: z.int(),
    measuredElapsedMs: z.number().nonnegative(),
    wasLocked: z.boolean(),
  })
  .refine(
    ({ result, measuredShuttles }) =>
      measuredShuttles >= result.totalShuttles &&
      measuredShuttles <= countShuttles(LEVEL_TABLES[result.protocolId]),
    { error: 'measuredShuttles must be between result.totalShuttles and the end of the test' },
  );

export type Draft = z.infer<typeof draftSchema>;

export function createDraft(
  measurement: TestMeasurement & Pick<Draft, 'status' | 'wasLocked'>,
  profile: ProfileFields,
): Draft {
  return {
    status: measurement.status,
    result: createTestResult(measurement, profile),
    measuredShuttles: measurement.totalShuttles,
    measuredElapsedMs: Math.round(measurement.elapsedMs),
    wasLocked: measurement.wasLocked,
  };
}

function recalculateDraft(draft: Draft, totalShuttles: number, profile: ProfileFields): Draft {
  const { id, startedAt, protocolId, note } = draft.result;
  const schedule = buildSchedule(getTestStages(LEVEL_TABLES[protocolId]), 0);
  const elapsedMs =
    totalShuttles === draft.measuredShuttles
      ? draft.measuredElapsedMs
      : getLegEndMs(schedule, totalShuttles);
  const result = createTestResult({ id, startedAt, protocolId, totalShuttles, elapsedMs }, profile);
  return { ...draft, result: { ...result, note } };
}

/** Moves the score to `totalShuttles`, but never above the measured one. */
export function adjustDraftScore(draft: Draft, totalShuttles: number): Draft {
  const { ageAtTest, sexAtTest } = draft.result;
  const clampedShuttles = clampToRange(totalShuttles, { min: 1, max: draft.measuredShuttles });
  return recalculateDraft(draft, clampedShuttles, { ageYears: ageAtTest, sex: sexAtTest });
}

export function applyProfileToDraft(draft: Draft, profile: ProfileFields): Draft {
  return recalculateDraft(draft, draft.result.totalShuttles, profile);
}

export function hasRunToEnd(draft: Draft): boolean {
  return draft.measuredShuttles === countShuttles(LEVEL_TABLES[draft.result.protocolId]);
}
