import type { AppStateMonitor } from './appState';
import type { AudioOutput } from './audio';
import type { Clock } from './clock';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { Logger } from './logger';
import type { MediaVolume } from './mediaVolume';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage';
import type { Timer } from './timer';
import type { TrackFiles } from './trackFiles';
import type { WatchLink } from './watchLink';
import type { Widget } from './widget';

/** Everything the app needs from the device. Each entry point builds one and passes it in. */
export interface Services {
  appState: AppStateMonitor;
  appVersion: string;
  audio: AudioOutput;
  clock: Clock;
  createUuid(): string;
  fileSharing: FileSharing;
  haptics: Haptics;
  keepAwake: KeepAwake;
  logger: Logger;
  mediaVolume: MediaVolume;
  speech: Speech;
  storage: KeyValueStorage;
  timer: Timer;
  trackFiles: TrackFiles;
  watchLink: WatchLink;
  widget: Widget;
}
