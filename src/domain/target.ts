import { z } from 'zod';

import {
  getTotalShuttles,
  isValidScore,
  LEVEL_TABLES,
  PROTOCOL_IDS,
  type ProtocolId,
} from './protocol';

export const targetSchema = z
  .object({ protocolId: z.enum(PROTOCOL_IDS), level: z.int(), shuttle: z.int() })
  .refine((target) => isValidScore(LEVEL_TABLES[target.protocolId], target), {
    error: 'level and shuttle must exist in the table of protocolId',
  });

export type Target = z.infer<typeof targetSchema>;

/** Equal scores mean different speeds in different protocols, so a target applies to only one. */
export function getTargetForProtocol(target: Target | null, protocolId: ProtocolId): Target | null {
  return target?.protocolId === protocolId ? target : null;
}

export function getTargetShuttles(target: Target): number {
  return getTotalShuttles(LEVEL_TABLES[target.protocolId], target);
}

/** Returns 0 once `totalShuttles` meets the target. */
export function countShuttlesToTarget(target: Target, totalShuttles: number): number {
  return Math.max(getTargetShuttles(target) - totalShuttles, 0);
}
