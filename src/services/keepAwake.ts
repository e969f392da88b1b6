import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { MonotonicTimerModule } from '../../modules/monotonic-timer';

/** Keeps the screen on and, once the runner locks it, the processor running. */
export interface KeepAwake {
  acquire(): Promise<void>;
  release(): Promise<void>;
}

const KEEP_AWAKE_TAG = 'run';

export function createKeepAwake(): KeepAwake {
  return {
    acquire() {
      MonotonicTimerModule.acquireWakeLock();
      return activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    },
    release() {
      MonotonicTimerModule.releaseWakeLock();
      return deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
}
