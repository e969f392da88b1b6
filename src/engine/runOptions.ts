import type { Schedule } from '../domain/schedule';

export interface RunOptions {
  schedule: Schedule;
  soundOn: boolean;
  hapticsOn: boolean;
  spokenLevels: boolean;
  /** The number of completed legs that meets the runner's target, if there is one. */
  targetLegCount: number | null;
}
