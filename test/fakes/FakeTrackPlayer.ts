import type { FakeAudioOutput } from './FakeAudioOutput';
import type { DecodedTrack } from './FakeTrackFiles';
import type { PlayerEvent, PlayerState, TrackPlayer } from '../../src/services/audio';

const STATUS_INTERVAL_MS = 100;

/** Models expo-audio's player: it has its own clock, and keeps playing while JavaScript is blocked. */
export class FakeTrackPlayer implements TrackPlayer {
  isLockedPlaybackEnabled = false;

  private track: DecodedTrack;
  private nextToneIndex = 0;
  private positionMs = 0;
  /** The time from which `positionMs` advances. It is in the future during a start or a seek. */
  private positionTimeMs = 0;
  private isPaused = true;
  private isReleased = false;
  private requestedRate = 1;
  private effectiveRate = 1;

  constructor(
    private readonly output: FakeAudioOutput,
    uri: string,
    private readonly listener: (event: PlayerEvent) => void,
  ) {
    this.track = output.trackFiles.readTrack(uri);
    this.scheduleStatusEvent();
  }

  getState(): PlayerState {
    if (this.isReleased) throw new Error('getState was called on a released player');
    this.updatePosition();
    return { positionMs: this.positionMs, rate: this.requestedRate, isPaused: this.isPaused };
  }

  enableLockedPlayback(): void {
    this.isLockedPlaybackEnabled = true;
  }

  play(): void {
    if (this.output.isInCall) throw new Error('Session activation failed');
    if (!this.isPaused) return;
    this.isPaused = false;
    this.positionTimeMs = this.nowMs + this.output.behavior.startLatencyMs;
  }

  async seekTo(positionMs: number): Promise<void> {
    const { seekLatencyMs, seekOvershootMs } = this.output.behavior;
    this.updatePosition();
    this.jumpToPosition(positionMs + seekOvershootMs, seekLatencyMs);
  }

  setRate(rate: number): void {
    this.requestedRate = rate;
    this.runAfterDelay(this.output.behavior.rateDelayMs, () => {
      this.updatePosition();
      this.effectiveRate = rate;
    });
  }

  replaceTrack(uri: string): void {
    this.updatePosition();
    this.track = this.output.trackFiles.readTrack(uri);
    this.jumpToPosition(0, this.output.behavior.startLatencyMs);
  }

  release(): void {
    this.updatePosition();
    this.isPaused = true;
    this.isReleased = true;
    this.output.players.delete(this);
  }

  /** Holds the position for `durationMs`, as an empty audio buffer does. */
  simulateUnderrun(durationMs: number): void {
    this.updatePosition();
    this.positionTimeMs += durationMs;
  }

  /** Pauses as the system does, with one last event. */
  interruptPlayback(error: string | null = null): void {
    this.updatePosition();
    this.isPaused = true;
    this.emitEvent({ hasEnded: false, error });
  }

  /** Advances the position to the present, and records each tone that it passes. */
  updatePosition(): void {
    if (this.isPaused || this.nowMs <= this.positionTimeMs) return;
    const speed = this.effectiveRate * (1 + this.output.behavior.clockErrorPpm / 1e6);
    const endPositionMs = this.positionMs + (this.nowMs - this.positionTimeMs) * speed;

    let tone = this.track.tones[this.nextToneIndex];
    while (tone && tone.positionMs <= endPositionMs) {
      const timeMs = this.positionTimeMs + (tone.positionMs - this.positionMs) / speed;
      this.output.recordTone({ type: tone.type, timeMs });
      this.nextToneIndex += 1;
      tone = this.track.tones[this.nextToneIndex];
    }
    this.positionMs = Math.min(endPositionMs, this.track.durationMs);
    this.positionTimeMs = this.nowMs;
  }

  private get nowMs(): number {
    return this.output.clock.getMonotonicTimeMs();
  }

  private jumpToPosition(positionMs: number, latencyMs: number): void {
    this.positionMs = positionMs;
    this.positionTimeMs = Math.max(this.positionTimeMs, this.nowMs + latencyMs);
    this.nextToneIndex = this.track.tones.filter((tone) => tone.positionMs < positionMs).length;
  }

  private runAfterDelay(delayMs: number, callback: () => void): void {
    this.output.clock.scheduleTask(this.nowMs + delayMs, 'native', callback);
  }

  private emitEvent(event: PlayerEvent): void {
    this.output.clock.scheduleTask(this.nowMs, 'javascript', () => {
      if (!this.isReleased) this.listener(event);
    });
  }

  private scheduleStatusEvent(): void {
    this.runAfterDelay(STATUS_INTERVAL_MS, () => {
      if (this.isReleased) return;
      if (!this.isPaused) {
        this.updatePosition();
        const hasEnded = this.positionMs >= this.track.durationMs;
        this.isPaused = hasEnded;
        this.emitEvent({ hasEnded, error: null });
      }
      this.scheduleStatusEvent();
    });
  }
}
