import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';

import type { Services } from '.';
import { createAppStateMonitor } from './appState';
import { createAudioOutput } from './audio';
import { createClock } from './clock';
import { createFileSharing } from './fileSharing';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createConsoleLogger } from './logger';
import { createMediaVolume } from './mediaVolume';
import { createNativeWatchLink } from './nativeWatchLink';
import { createSpeech } from './speech';
import { createTimer } from './timer';
import { createTrackFiles } from './trackFiles';
import { createWidget } from './widget';

export function createNativeServices(): Services {
  const audio = createAudioOutput();
  const logger = createConsoleLogger();
  return {
    appState: createAppStateMonitor(),
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    audio,
    clock: createClock(),
    createUuid: randomUUID,
    fileSharing: createFileSharing(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    logger,
    mediaVolume: createMediaVolume(audio, logger),
    speech: createSpeech(),
    storage: AsyncStorage,
    timer: createTimer(),
    trackFiles: createTrackFiles(),
    watchLink: createNativeWatchLink(),
    widget: createWidget(),
  };
}
