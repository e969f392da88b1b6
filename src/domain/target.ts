import { z } from 'zod';

import {
  getLevel,
  getTotalShuttles,
  isValidScore,
  LEVEL_COUNT,
  LEVEL_TABLES,
  PROTOCOL_IDS,
  type ProtocolId,
  type Score,
} from './protocol';

/** Where the picker opens without a personal best. It is no organisation's pass mark. */
const INITIAL_SCORE: Score = { level: 7, shuttle: 1 };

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

/** Keeps the written score as far as the level in the other table allows. */
export function moveTargetToProtocol({ level, shuttle }: Score, protocolId: ProtocolId): Target {
  const { shuttles } = getLevel(LEVEL_TABLES[protocolId], level);
  return { protocolId, level, shuttle: Math.min(shuttle, shuttles) };
}

/** Suggests one level above the personal best. */
export function suggestTarget(protocolId: ProtocolId, best: Score | undefined): Target {
  if (!best) return { protocolId, ...INITIAL_SCORE };
  return { protocolId, level: Math.min(best.level + 1, LEVEL_COUNT), shuttle: best.shuttle };
}
