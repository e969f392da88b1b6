import type { Services } from '../services';
import { selectPlaybackCorrection } from './playbackCorrection';
import { runIsolated } from './runIsolated';
import type { RunOptions } from './runOptions';
import { getToneDurationMs } from './tones';
import { planFirstTrack, planNextTrack, renderTrack, type Track } from './track';
import type { TrackPlayer } from '../services/audio';

/** The last bleep of a track ends before the next track replaces it. */
const TRACK_SWITCH_DELAY_MS = getToneDurationMs('bleep') + 70;
/** The middle of the expected load latency, which minimises the drift left to correct. */
const TRACK_LOAD_LEAD_MS = 200;
/** Longer than any start or seek latency, so only a real interruption exceeds it. */
const INTERRUPTION_THRESHOLD_MS = 1500;
/** Native players hold the rate as a 32-bit float. */
const RATE_TOLERANCE = 1e-4;

interface RenderedTrack extends Track {
  uri: string;
}

/** Plays the tracks of one run and keeps them aligned with its clock. No method throws. */
export class TrackPlayback {
  private player: TrackPlayer | null = null;
  private track: RenderedTrack | null = null;
  private nextTrack: RenderedTrack | null = null;
  private lastResumeAttemptMs = -Infinity;
  private lastSeekMs = -Infinity;
  private isReleased = false;

  /** True after a failure, and while a call or another interruption holds playback. */
  isInterrupted = false;

  constructor(
    private readonly services: Pick<Services, 'audio' | 'clock' | 'logger' | 'trackFiles'>,
    private readonly options: RunOptions,
    private readonly onStatusChange: () => void,
  ) {}

  async start(): Promise<void> {
    try {
      await this.services.audio.configureSession();
      if (this.isReleased) return;
      this.track = this.writeTrack(planFirstTrack(this.options.schedule));
      this.player = this.services.audio.createPlayer(this.track.uri, (event) => {
        if (event.error) this.handleFailure(event.error);
        this.onStatusChange();
      });
      this.player.enableLockedPlayback();
      this.resumePlayer(this.player);
    } catch (error) {
      this.handleFailure(error);
    }
  }

  /** Returns the schedule offset that is playing, or `null` until the position advances. */
  getPlayingOffsetMs(): number | null {
    if (!this.player || !this.track) return null;
    try {
      const { positionMs } = this.player.getState();
      return positionMs > 0 ? this.track.startOffsetMs + positionMs : null;
    } catch (error) {
      this.handleFailure(error);
      return null;
    }
  }

  alignWithClock(monoStartMs: number): void {
    const { player, track, nextTrack } = this;
    if (!player || !track) return;
    const { schedule } = this.options;
    const elapsedMs = this.services.clock.getMonotonicTimeMs() - monoStartMs;
    try {
      if (elapsedMs < track.lastCueOffsetMs) {
        this.correctDrift(player, monoStartMs + track.startOffsetMs);
      } else if (!nextTrack) {
        const startOffsetMs = elapsedMs + TRACK_SWITCH_DELAY_MS + TRACK_LOAD_LEAD_MS;
        if (startOffsetMs < schedule.durationMs) {
          this.nextTrack = this.writeTrack(planNextTrack(schedule, startOffsetMs));
        }
      } else if (elapsedMs >= nextTrack.startOffsetMs - TRACK_LOAD_LEAD_MS) {
        player.replaceTrack(nextTrack.uri);
        this.track = nextTrack;
        this.nextTrack = null;
        this.removeTrackFile(track);
      }
    } catch (error) {
      this.handleFailure(error);
    }
  }

  release(): void {
    const { player, track, nextTrack } = this;
    this.isReleased = true;
    this.player = null;
    this.track = null;
    this.nextTrack = null;
    void runIsolated(this.services.logger, 'player.release', () => player?.release());
    if (track) this.removeTrackFile(track);
    if (nextTrack) this.removeTrackFile(nextTrack);
  }

  private correctDrift(player: TrackPlayer, trackStartTimeMs: number): void {
    // getState can block on Android's main thread, so the clock is read after it.
    const state = player.getState();
    const nowMs = this.services.clock.getMonotonicTimeMs();
    const clockPositionMs = nowMs - trackStartTimeMs;
    this.isInterrupted = clockPositionMs - state.positionMs > INTERRUPTION_THRESHOLD_MS;

    const correction = selectPlaybackCorrection({
      isPaused: state.isPaused,
      playerPositionMs: state.positionMs,
      clockPositionMs,
      msSinceResumeAttempt: nowMs - this.lastResumeAttemptMs,
      msSinceSeek: nowMs - this.lastSeekMs,
    });
    if (correction.type === 'none') return;
    if (Math.abs(correction.rate - state.rate) > RATE_TOLERANCE) player.setRate(correction.rate);
    if (correction.type === 'seek') {
      this.lastSeekMs = nowMs;
      void runIsolated(this.services.logger, 'player.seekTo', () =>
        player.seekTo(correction.positionMs),
      );
    } else if (correction.type === 'resume') {
      this.resumePlayer(player);
      // Seek at once, before a bleep at the stale position can sound.
      this.correctDrift(player, trackStartTimeMs);
    }
  }

  /** `play` throws during a call on iOS, which is not a failure: a later correction retries it. */
  private resumePlayer(player: TrackPlayer): void {
    void runIsolated(this.services.logger, 'player.play', () => player.play());
    this.lastResumeAttemptMs = this.services.clock.getMonotonicTimeMs();
  }

  private writeTrack(track: Track): RenderedTrack {
    return { ...track, uri: this.services.trackFiles.writeFile(renderTrack(track, this.options)) };
  }

  private removeTrackFile({ uri }: RenderedTrack): void {
    const { logger, trackFiles } = this.services;
    void runIsolated(logger, 'trackFiles.removeFile', () => trackFiles.removeFile(uri));
  }

  private handleFailure(error: unknown): void {
    this.services.logger.logError('Track playback failed', error);
    this.isInterrupted = true;
    this.release();
  }
}
