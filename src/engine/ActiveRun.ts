import { getRunProgress } from '../domain/progress';
import type { Services } from '../services';
import { CueFeedback } from './CueFeedback';
import { runIsolated } from './runIsolated';
import type { RunOptions } from './runOptions';
import { getToneDurationMs } from './tones';
import { getFirstTrackOffsetMs } from './track';
import { TrackPlayback } from './TrackPlayback';

const PLAYBACK_START_TIMEOUT_MS = 1500;
const PLAYBACK_START_POLL_INTERVAL_MS = 100;
/** Divides a second evenly, and drives resume retries while a paused player emits no events. */
const HEARTBEAT_INTERVAL_MS = 250;
const RELEASE_DELAY_MS = getToneDurationMs('finish') + 350;

export interface RunUpdate {
  /** The monotonic time of the start tone. */
  monoStartMs: number;
  /** Negative during the countdown, and at most the schedule's duration. */
  elapsedMs: number;
  isAudioInterrupted: boolean;
}

export interface RunListener {
  /** Called when the whole second, the leg, the audio status or the app state changes. */
  onUpdate(update: RunUpdate): void;
  onFinish(): void;
}

/** One run, from the start of its track to the release of everything it holds. */
export class ActiveRun {
  private readonly playback: TrackPlayback;
  private readonly feedback: CueFeedback;
  private readonly playbackStartDeadlineMs: number;
  private unsubscribeFromAppState: (() => void) | null = null;
  private monoStartMs: number | null = null;
  private lastUpdateKey = '';
  private status: 'running' | 'finished' | 'released' = 'running';

  constructor(
    private readonly services: Services,
    private readonly options: RunOptions,
    private readonly listener: RunListener,
  ) {
    this.playback = new TrackPlayback(services, options, this.advanceRun);
    this.feedback = new CueFeedback(services, options);
    this.playbackStartDeadlineMs = services.clock.getMonotonicTimeMs() + PLAYBACK_START_TIMEOUT_MS;
  }

  start(): void {
    const { appState, keepAwake, logger } = this.services;
    void runIsolated(logger, 'keepAwake.acquire', () => keepAwake.acquire());
    this.unsubscribeFromAppState = appState.onChange(() => {
      // Forces an update, so that the screen resumes from the exact elapsed time.
      this.lastUpdateKey = '';
      this.advanceRun();
    });
    this.feedback.prepareSpeech();
    void this.playback.start();
    this.advanceRun();
  }

  release(): void {
    if (this.status === 'released') return;
    this.status = 'released';
    const { keepAwake, logger, timer } = this.services;
    timer.cancel();
    this.unsubscribeFromAppState?.();
    this.feedback.stopSpeech();
    this.playback.release();
    void runIsolated(logger, 'keepAwake.release', () => keepAwake.release());
  }

  /** Idempotent, so the timer, playback events and app state changes all call it. */
  private readonly advanceRun = (): void => {
    if (this.status !== 'running') return;
    const { clock, timer } = this.services;
    const { schedule } = this.options;

    this.monoStartMs ??= this.findMonoStartMs();
    const { monoStartMs } = this;
    if (monoStartMs === null) {
      timer.schedule(clock.getMonotonicTimeMs() + PLAYBACK_START_POLL_INTERVAL_MS, this.advanceRun);
      return;
    }

    const elapsedMs = clock.getMonotonicTimeMs() - monoStartMs;
    this.feedback.fireDueFeedback(elapsedMs, this.playback.isInterrupted);

    if (elapsedMs >= schedule.durationMs) {
      this.status = 'finished';
      timer.schedule(monoStartMs + schedule.durationMs + RELEASE_DELAY_MS, () => this.release());
      this.publishUpdate(monoStartMs, schedule.durationMs);
      this.listener.onFinish();
      return;
    }

    const nextHeartbeatMs =
      (Math.floor(elapsedMs / HEARTBEAT_INTERVAL_MS) + 1) * HEARTBEAT_INTERVAL_MS;
    const nextOffsetMs = Math.min(this.feedback.getNextOffsetMs(), nextHeartbeatMs);
    // Whole milliseconds subtract exactly, so the timer never fires just short of nextOffsetMs.
    timer.schedule(monoStartMs + Math.ceil(nextOffsetMs), this.advanceRun);
    this.playback.alignWithClock(monoStartMs);
    this.publishUpdate(monoStartMs, elapsedMs);
  };

  /** Anchors the clock to playback, so the player's start latency cancels out. */
  private findMonoStartMs(): number | null {
    const playingOffsetMs = this.playback.getPlayingOffsetMs();
    const nowMs = this.services.clock.getMonotonicTimeMs();
    if (playingOffsetMs !== null) return Math.round(nowMs - playingOffsetMs);
    if (this.playback.isInterrupted || nowMs >= this.playbackStartDeadlineMs) {
      return Math.round(nowMs - getFirstTrackOffsetMs(this.options.schedule));
    }
    return null;
  }

  private publishUpdate(monoStartMs: number, elapsedMs: number): void {
    const isAudioInterrupted = this.playback.isInterrupted;
    const { completedLegs } = getRunProgress(this.options.schedule, elapsedMs);
    const updateKey = [Math.floor(elapsedMs / 1000), completedLegs, isAudioInterrupted].join();
    if (updateKey === this.lastUpdateKey) return;
    this.lastUpdateKey = updateKey;
    this.listener.onUpdate({ monoStartMs, elapsedMs, isAudioInterrupted });
  }
}
