import { z } from 'zod';

import { idSchema } from './fieldSchemas';
import { parseJson } from './json';
import type { ProfileFields } from './profile';
import { testResultSchema } from './result';
import type { Settings } from './settings';

const syncEnvelopeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('result'), version: z.literal(1), result: testResultSchema }),
  z.object({ type: z.literal('ack'), id: idSchema }),
  z.object({ type: z.literal('delete'), id: idSchema }),
]);

export type SyncEnvelope = z.infer<typeof syncEnvelopeSchema>;

/** The phone's state that the watch follows. Only the newest context is delivered. */
export interface WatchContext {
  version: 1;
  profile: ProfileFields;
  settings: Settings;
  latestVo2: number | null;
  latestDate: string | null;
  deletedAllAt: string | null;
}

/** Returns `null` for malformed JSON, an invalid result or an unknown version. */
export function parseSyncEnvelope(json: string): SyncEnvelope | null {
  return syncEnvelopeSchema.safeParse(parseJson(json)).data ?? null;
}
