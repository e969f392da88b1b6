import type { CueType } from '../domain/schedule';
import type { Services } from '../services';
import { getToneSamples } from './tones';
import { encodeWav } from './wav';
import type { TrackPlayer } from '../services/audio';

/** Plays one tone through the same audio session as a run, and then releases itself. */
export class TonePreview {
  private player: TrackPlayer | null = null;
  private uri: string | null = null;
  private isReleased = false;

  constructor(private readonly services: Pick<Services, 'audio' | 'trackFiles'>) {}

  async play(cueType: CueType): Promise<void> {
    const { audio, trackFiles } = this.services;
    await audio.configureSession();
    if (this.isReleased) return;
    this.uri = trackFiles.writeFile([{ byteOffset: 0, bytes: encodeWav(getToneSamples(cueType)) }]);
    this.player = audio.createPlayer(this.uri, (event) => {
      if (event.hasEnded || event.error) this.release();
    });
    this.player.play();
  }

  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    this.player?.release();
    if (this.uri) this.services.trackFiles.removeFile(this.uri);
  }
}
