import { MonotonicTimerModule } from '../../modules/monotonic-timer';

export interface Clock {
  /** Includes device sleep, unlike `performance.now()`, and ignores changes to the date. */
  getMonotonicTimeMs(): number;
  getDate(): Date;
}

export function createClock(): Clock {
  return {
    getMonotonicTimeMs: () => MonotonicTimerModule.getMonotonicTimeMs(),
    getDate: () => new Date(),
  };
}
