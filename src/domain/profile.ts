import { z } from 'zod';

import { createIntegerSchema, timestampSchema } from './fieldSchemas';

export const AGE_RANGE_YEARS = { min: 8, max: 99 };

export const ageSchema = createIntegerSchema(AGE_RANGE_YEARS);
export const sexSchema = z.enum(['female', 'male', 'unspecified']);

export const profileSchema = z.object({
  ageYears: ageSchema.nullable(),
  sex: sexSchema,
  /** `null` until Onboarding is saved or skipped. */
  updatedAt: timestampSchema.nullable(),
});

export type Sex = z.infer<typeof sexSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileFields = Pick<Profile, 'ageYears' | 'sex'>;

export const EMPTY_PROFILE: Profile = { ageYears: null, sex: 'unspecified', updatedAt: null };
