import { z } from 'zod';

import { createIntegerSchema } from './fieldSchemas';
import { clampPaceInterval, LEG_COUNT_RANGE, LEG_METRES_RANGE } from './pace';
import { PROTOCOL_IDS } from './protocol';
import { targetSchema } from './target';

export const COUNTDOWN_OPTIONS_SEC = [3, 5, 10] as const;

export const settingsSchema = z.object({
  countdownSec: z.literal(COUNTDOWN_OPTIONS_SEC),
  soundOn: z.boolean(),
  hapticsOn: z.boolean(),
  spokenLevels: z.boolean(),
  lastPaceIntervalSec: z.number().transform(clampPaceInterval),
  lastPaceLegMetres: createIntegerSchema(LEG_METRES_RANGE),
  lastPaceLegCount: createIntegerSchema(LEG_COUNT_RANGE).nullable(),
  protocolId: z.enum(PROTOCOL_IDS),
  target: targetSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  countdownSec: 5,
  soundOn: true,
  hapticsOn: true,
  spokenLevels: false,
  lastPaceIntervalSec: 6,
  lastPaceLegMetres: 20,
  lastPaceLegCount: null,
  protocolId: 'linear',
  target: null,
};
