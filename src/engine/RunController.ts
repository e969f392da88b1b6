import type { CueType } from '../domain/schedule';
import type { Services } from '../services';
import { ActiveRun, type RunListener } from './ActiveRun';
import { runIsolated } from './runIsolated';
import type { RunOptions } from './runOptions';
import { TonePreview } from './TonePreview';

/** The engine's entry point. At most one run or tone preview holds the player at a time. */
export class RunController {
  private playerOwner: ActiveRun | TonePreview | null = null;

  constructor(private readonly services: Services) {}

  startRun(options: RunOptions, listener: RunListener): void {
    this.releaseResources();
    const run = new ActiveRun(this.services, options, listener);
    this.playerOwner = run;
    run.start();
  }

  previewTone(cueType: CueType): Promise<void> {
    this.releaseResources();
    const preview = new TonePreview(this.services);
    this.playerOwner = preview;
    return preview.play(cueType);
  }

  /** Ends the run or tone preview in progress. Its listener is not called again. */
  releaseResources(): void {
    void runIsolated(this.services.logger, 'release', () => this.playerOwner?.release());
    this.playerOwner = null;
  }
}
