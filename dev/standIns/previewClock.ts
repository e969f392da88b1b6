import type { Clock } from '../../src/services/clock';
import type { Timer } from '../../src/services/timer';

declare global {
  interface Window {
    /** Moves a run forward, to reach a late level without waiting for it. */
    skipTime(durationMs: number): void;
  }
}

export function createPreviewClock(): Clock {
  let skippedMs = 0;
  window.skipTime = (durationMs) => {
    skippedMs += durationMs;
  };
  return { getMonotonicTimeMs: () => performance.now() + skippedMs, getDate: () => new Date() };
}

export function createPreviewTimer(clock: Clock): Timer {
  let timeoutId: number | undefined;
  return {
    schedule(monotonicTimeMs, callback) {
      window.clearTimeout(timeoutId);
      const delayMs = Math.ceil(monotonicTimeMs - clock.getMonotonicTimeMs());
      timeoutId = window.setTimeout(callback, delayMs);
    },
    cancel: () => window.clearTimeout(timeoutId),
  };
}
