import { integer, record } from 'fast-check';

/** Every player behaviour that the engine is designed to tolerate. */
export const playerBehaviorArbitrary = record({
  startLatencyMs: integer({ min: 0, max: 300 }),
  seekLatencyMs: integer({ min: 0, max: 300 }),
  seekOvershootMs: integer({ min: 0, max: 100 }),
  rateDelayMs: integer({ min: 0, max: 500 }),
  clockErrorPpm: integer({ min: -100, max: 100 }),
});
