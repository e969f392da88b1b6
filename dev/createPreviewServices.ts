import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import packageJson from '../package.json';
import { createPreviewClock, createPreviewTimer } from './standIns/previewClock';
import { createPreviewFileSharing } from './standIns/previewFileSharing';
import { createPreviewTrackFiles } from './standIns/previewTrackFiles';
import type { Services } from '../src/services';
import { createAppStateMonitor } from '../src/services/appState';
import { createAudioOutput } from '../src/services/audio';
import { createConsoleLogger } from '../src/services/logger';
import { createSpeech } from '../src/services/speech';
import { FakeWatchLink } from '../test/fakes/FakeWatchLink';

/** Uses the real adapter wherever its library runs in a browser. The rest log to the console. */
export function createPreviewServices(): Services {
  const clock = createPreviewClock();
  return {
    appState: createAppStateMonitor(),
    appVersion: `${packageJson.version} (preview)`,
    audio: createAudioOutput(),
    clock,
    createUuid: randomUUID,
    fileSharing: createPreviewFileSharing(),
    haptics: { playPattern: async (pattern) => console.debug('Haptic', pattern) },
    keepAwake: {
      acquire: async () => console.debug('Keep-awake acquired'),
      release: async () => console.debug('Keep-awake released'),
    },
    logger: createConsoleLogger(),
    mediaVolume: { getVolume: async () => 1 },
    speech: createSpeech(),
    storage: AsyncStorage,
    timer: createPreviewTimer(clock),
    trackFiles: createPreviewTrackFiles(),
    watchLink: new FakeWatchLink(),
    widget: {
      setSnapshot: async (snapshot) => console.debug('Widget snapshot', snapshot),
      onTap: () => () => {},
    },
  };
}
