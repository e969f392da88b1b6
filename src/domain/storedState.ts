import { z } from 'zod';

import { draftSchema } from './draft';
import { idSchema, timestampSchema } from './fieldSchemas';
import { countUtf8Bytes, parseJson } from './json';
import { EMPTY_PROFILE, type Profile, profileSchema } from './profile';
import { type TestResult, testResultSchema } from './result';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';

export const STORAGE_KEYS = ['profile', 'settings', 'results', 'draft'] as const;

const STORAGE_VERSION = 1;
/** Android's AsyncStorage writes a larger entry, but cannot read it back. */
export const MAX_ENTRY_BYTES = 2_000_000;

export function indexResultsById(results: readonly TestResult[]): Record<string, TestResult> {
  return Object.fromEntries(results.map((result) => [result.id, result]));
}

const storedResultsSchema = z.object({
  resultsById: z
    .record(z.string(), testResultSchema)
    .transform((record) => indexResultsById(Object.values(record))),
  /** Stops a late resend from restoring a deleted watch result. */
  deletedWatchIds: z.array(idSchema),
  deletedAllAt: timestampSchema.nullable(),
  lastWatchSyncAt: timestampSchema.nullable(),
});

const storedDraftsSchema = z.object({ drafts: z.array(draftSchema) });

export type StorageKey = (typeof STORAGE_KEYS)[number];
export type StoredResults = z.infer<typeof storedResultsSchema>;
export type StoredDrafts = z.infer<typeof storedDraftsSchema>;

export interface StoredState {
  profile: Profile;
  settings: Settings;
  results: StoredResults;
  draft: StoredDrafts;
}

export const EMPTY_STORED_STATE: StoredState = {
  profile: EMPTY_PROFILE,
  settings: DEFAULT_SETTINGS,
  results: { resultsById: {}, deletedWatchIds: [], deletedAllAt: null, lastWatchSyncAt: null },
  draft: { drafts: [] },
};

type SchemasByKey = { [Key in StorageKey]: z.ZodType<StoredState[Key]> };

const STRICT_SCHEMAS: SchemasByKey = {
  profile: profileSchema,
  settings: settingsSchema,
  results: storedResultsSchema,
  draft: storedDraftsSchema,
};

function filterValidItems<Item>(schema: z.ZodType<Item>, items: unknown[]): Item[] {
  return items.map((item) => schema.safeParse(item).data).filter((item) => item !== undefined);
}

/** Applied when the strict schema fails, so that one invalid item does not hide the others. */
const RECOVERY_SCHEMAS: Partial<SchemasByKey> = {
  results: z.object({
    resultsById: z
      .record(z.string(), z.unknown())
      .transform((record) =>
        indexResultsById(filterValidItems(testResultSchema, Object.values(record))),
      ),
    deletedWatchIds: storedResultsSchema.shape.deletedWatchIds.catch([]),
    deletedAllAt: storedResultsSchema.shape.deletedAllAt.catch(null),
    lastWatchSyncAt: storedResultsSchema.shape.lastWatchSyncAt.catch(null),
  }),
  draft: z.object({
    drafts: z.array(z.unknown()).transform((items) => filterValidItems(draftSchema, items)),
  }),
};

export type DecodedEntry<Value> =
  { status: 'valid' | 'corrupt'; value: Value } | { status: 'newerVersion'; value?: undefined };

export function decodeEntry<Key extends StorageKey>(
  key: Key,
  text: string,
): DecodedEntry<StoredState[Key]> {
  const json = parseJson(text);
  const version = z.object({ version: z.number() }).safeParse(json).data?.version;
  if (version !== undefined && version > STORAGE_VERSION) return { status: 'newerVersion' };

  const parsed = STRICT_SCHEMAS[key].safeParse(json);
  if (parsed.success && version === STORAGE_VERSION) return { status: 'valid', value: parsed.data };
  const recoveredValue = RECOVERY_SCHEMAS[key]?.safeParse(json).data;
  return { status: 'corrupt', value: recoveredValue ?? EMPTY_STORED_STATE[key] };
}

/** Returns `null` when the entry would exceed `MAX_ENTRY_BYTES`. */
export function encodeEntry(value: StoredState[StorageKey]): string | null {
  const text = JSON.stringify({ version: STORAGE_VERSION, ...value });
  return countUtf8Bytes(text) <= MAX_ENTRY_BYTES ? text : null;
}
