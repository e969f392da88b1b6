import { MonotonicTimerModule } from '../../modules/monotonic-timer';

/** A one-shot timer that, unlike `setTimeout`, fires on a locked Android phone. */
export interface Timer {
  /** Replaces the pending callback, if there is one. */
  schedule(monotonicTimeMs: number, callback: () => void): void;
  cancel(): void;
}

export function createTimer(): Timer {
  let pendingWait: Promise<boolean> | null = null;
  return {
    schedule(monotonicTimeMs, callback) {
      const wait = MonotonicTimerModule.waitUntil(monotonicTimeMs);
      pendingWait = wait;
      void wait.then((isReached) => {
        // A wait can resolve natively just before JavaScript replaces or cancels it.
        if (isReached && wait === pendingWait) callback();
      });
    },
    cancel() {
      pendingWait = null;
      MonotonicTimerModule.cancelWait();
    },
  };
}
