import type { FakeClock } from './FakeClock';
import type { Timer } from '../../src/services/timer';

export class FakeTimer implements Timer {
  private cancelTask: (() => void) | null = null;

  constructor(private readonly clock: FakeClock) {}

  get isPending(): boolean {
    return this.cancelTask !== null;
  }

  schedule(monotonicTimeMs: number, callback: () => void): void {
    this.cancel();
    this.cancelTask = this.clock.scheduleTask(monotonicTimeMs, 'javascript', () => {
      this.cancelTask = null;
      callback();
    });
  }

  cancel(): void {
    this.cancelTask?.();
    this.cancelTask = null;
  }
}
