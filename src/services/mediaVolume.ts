import { setIsAudioActiveAsync } from 'expo-audio';

import type { AudioOutput } from './audio';
import type { Logger } from './logger';
import { MediaVolumeModule } from '../../modules/media-volume';

export interface MediaVolume {
  /** Resolves to a value from 0 to 1. */
  getVolume(): Promise<number>;
}

export function createMediaVolume(audio: AudioOutput, logger: Logger): MediaVolume {
  return {
    async getVolume() {
      try {
        // iOS reports a stale volume while the session is inactive. Configuring it first keeps
        // the activation from interrupting the runner's music.
        await audio.configureSession();
        await setIsAudioActiveAsync(true);
      } catch (error) {
        // Activation is refused during a call, which must not block Start.
        logger.logError('Activating the audio session failed', error);
      }
      return MediaVolumeModule.getMediaVolume();
    },
  };
}
