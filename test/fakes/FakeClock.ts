import type { Clock } from '../../src/services/clock';

interface Task {
  timeMs: number;
  /** A task on the JavaScript thread waits while that thread is blocked. */
  thread: 'native' | 'javascript';
  callback: () => void;
}

const MICROTASK_FLUSH_COUNT = 100;

/** Lets chains of already resolved promises, such as writes to fake storage, run to their end. */
export async function flushPromises(): Promise<void> {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) await Promise.resolve();
}

/** Simulated time, and the event queue that the other fakes share. */
export class FakeClock implements Clock {
  private timeMs = 1_000_000;
  private dateOffsetMs = 0;
  private javaScriptBlockedUntilMs = 0;
  private tasks: Task[] = [];

  constructor(date = new Date('2027-01-09T18:00:00Z')) {
    this.setDate(date);
  }

  getMonotonicTimeMs(): number {
    return this.timeMs;
  }

  getDate(): Date {
    return new Date(this.timeMs + this.dateOffsetMs);
  }

  setDate(date: Date): void {
    this.dateOffsetMs = date.getTime() - this.timeMs;
  }

  /** Returns a function that cancels the task. */
  scheduleTask(timeMs: number, thread: Task['thread'], callback: () => void): () => void {
    const task = { timeMs, thread, callback };
    this.tasks.push(task);
    return () => this.removeTask(task);
  }

  blockJavaScript(durationMs: number): void {
    this.javaScriptBlockedUntilMs = Math.max(
      this.javaScriptBlockedUntilMs,
      this.timeMs + durationMs,
    );
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    await flushPromises();
    for (let task = this.findNextTask(endTimeMs); task; task = this.findNextTask(endTimeMs)) {
      this.timeMs = this.getRunTimeMs(task);
      this.removeTask(task);
      task.callback();
      await Promise.resolve();
    }
    this.timeMs = endTimeMs;
    await flushPromises();
  }

  private getRunTimeMs({ timeMs, thread }: Task): number {
    const unblockedAtMs = thread === 'javascript' ? this.javaScriptBlockedUntilMs : 0;
    return Math.max(timeMs, unblockedAtMs, this.timeMs);
  }

  private findNextTask(endTimeMs: number): Task | undefined {
    const [task] = this.tasks.sort((a, b) => this.getRunTimeMs(a) - this.getRunTimeMs(b));
    return task && this.getRunTimeMs(task) <= endTimeMs ? task : undefined;
  }

  private removeTask(task: Task): void {
    this.tasks = this.tasks.filter((otherTask) => otherTask !== task);
  }
}
