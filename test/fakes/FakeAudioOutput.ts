import type { FakeClock } from './FakeClock';
import type { FakeTrackFiles } from './FakeTrackFiles';
import { FakeTrackPlayer } from './FakeTrackPlayer';
import type { CueType } from '../../src/domain/schedule';
import type { AudioOutput, PlayerEvent } from '../../src/services/audio';

export interface PlayerBehavior {
  startLatencyMs: number;
  seekLatencyMs: number;
  seekOvershootMs: number;
  rateDelayMs: number;
  /** The error of the audio hardware's clock against the monotonic clock. */
  clockErrorPpm: number;
}

export interface PlayedTone {
  type: CueType;
  timeMs: number;
}

export class FakeAudioOutput implements AudioOutput {
  readonly players = new Set<FakeTrackPlayer>();
  behavior: PlayerBehavior = {
    startLatencyMs: 300,
    seekLatencyMs: 300,
    seekOvershootMs: 0,
    rateDelayMs: 500,
    clockErrorPpm: -100,
  };
  isInCall = false;

  private readonly playedTones: PlayedTone[] = [];

  constructor(
    readonly clock: FakeClock,
    readonly trackFiles: FakeTrackFiles,
  ) {}

  async configureSession(): Promise<void> {}

  createPlayer(uri: string, listener: (event: PlayerEvent) => void): FakeTrackPlayer {
    const player = new FakeTrackPlayer(this, uri, listener);
    this.players.add(player);
    return player;
  }

  recordTone(tone: PlayedTone): void {
    this.playedTones.push(tone);
  }

  /** Returns every tone that has sounded, with the monotonic time of its onset. */
  getPlayedTones(): PlayedTone[] {
    this.players.forEach((player) => player.updatePosition());
    return [...this.playedTones];
  }

  /** Playback does not resume by itself afterwards. */
  startCall(durationMs: number): void {
    this.isInCall = true;
    this.players.forEach((player) => player.interruptPlayback());
    this.clock.scheduleTask(this.clock.getMonotonicTimeMs() + durationMs, 'native', () => {
      this.isInCall = false;
    });
  }

  unplugHeadphones(): void {
    this.players.forEach((player) => player.interruptPlayback());
  }

  failPlayback(): void {
    this.players.forEach((player) => player.interruptPlayback('Decoder failed'));
  }
}
