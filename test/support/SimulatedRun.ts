import { LEVEL_TABLES } from '../../src/domain/protocol';
import { buildSchedule, getCue, getTestStages, type Schedule } from '../../src/domain/schedule';
import type { RunUpdate } from '../../src/engine/ActiveRun';
import { RunController } from '../../src/engine/RunController';
import type { RunOptions } from '../../src/engine/runOptions';
import { createFakeServices } from '../fakes/createFakeServices';

export const TEST_SCHEDULE = buildSchedule(getTestStages(LEVEL_TABLES.linear), 5);

/** The real engine on fake services. */
export class SimulatedRun {
  readonly services = createFakeServices();
  readonly controller = new RunController(this.services);
  readonly schedule: Schedule;
  lastUpdate: RunUpdate | null = null;
  updateCount = 0;
  finishCount = 0;

  constructor(private readonly options: Partial<RunOptions> = {}) {
    this.schedule = options.schedule ?? TEST_SCHEDULE;
  }

  get monoStartMs(): number {
    if (!this.lastUpdate) throw new Error('monoStartMs is unknown before the first update');
    return this.lastUpdate.monoStartMs;
  }

  startRun(): this {
    const defaults = { soundOn: true, hapticsOn: true, spokenLevels: false, targetLegCount: null };
    this.controller.startRun(
      { ...defaults, ...this.options, schedule: this.schedule },
      {
        onUpdate: (update) => {
          this.lastUpdate = update;
          this.updateCount += 1;
        },
        onFinish: () => {
          this.finishCount += 1;
        },
      },
    );
    return this;
  }

  async waitForFirstUpdate(): Promise<void> {
    while (!this.lastUpdate) await this.services.clock.advanceTime(10);
  }

  async advanceToOffset(offsetMs: number): Promise<void> {
    const { clock } = this.services;
    await this.waitForFirstUpdate();
    await clock.advanceTime(this.monoStartMs + offsetMs - clock.getMonotonicTimeMs());
  }

  advancePastFinish(): Promise<void> {
    return this.advanceToOffset(this.schedule.durationMs + 5000);
  }

  getOffsetsMs(events: readonly { timeMs: number }[]): number[] {
    return events.map(({ timeMs }) => timeMs - this.monoStartMs);
  }

  /** Compares event i with cue i, so a missed or repeated event gives an error of seconds. */
  getMaxErrorMs(events: readonly { timeMs: number }[]): number {
    const errorsMs = this.getOffsetsMs(events).map((offsetMs, cueIndex) =>
      Math.abs(offsetMs - getCue(this.schedule, cueIndex).offsetMs),
    );
    return Math.max(...errorsMs);
  }
}
