import type { Logger } from '../services/logger';

/** Starts `effect` synchronously and logs its failure, which therefore cannot reach the caller. */
export async function runIsolated(logger: Logger, name: string, effect: () => unknown) {
  try {
    await effect();
  } catch (error) {
    logger.logError(`${name} failed`, error);
  }
}
