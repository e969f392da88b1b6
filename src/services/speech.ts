import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

export interface Speech {
  /** Starts the speech engine, so that the first announcement is not late. */
  prepare(): Promise<void>;
  speak(text: string): void;
  stop(): Promise<void>;
}

export function createSpeech(): Speech {
  // Android passes this to Locale(language), which takes no region.
  const language = Platform.OS === 'android' ? 'en' : 'en-GB';
  return {
    async prepare() {
      // Android initialises its engine on first use.
      await ExpoSpeech.getAvailableVoicesAsync();
    },
    speak: (text) => ExpoSpeech.speak(text, { language, useApplicationAudioSession: true }),
    stop: () => ExpoSpeech.stop(),
  };
}
