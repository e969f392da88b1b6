import { FakeAudioOutput } from './FakeAudioOutput';
import { FakeClock } from './FakeClock';
import { FakeEventSource } from './FakeEventSource';
import { encodeStoredState, FakeStorage } from './FakeStorage';
import { FakeTimer } from './FakeTimer';
import { FakeTrackFiles } from './FakeTrackFiles';
import { FakeWatchLink } from './FakeWatchLink';
import type { StoredState } from '../../src/domain/storedState';
import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type { AppVisibility } from '../../src/services/appState';
import type { ExportFile, PickedFile } from '../../src/services/fileSharing';
import type { HapticPattern } from '../../src/services/haptics';
import { createSequentialUuid } from '../support/builders';

export type FakeServices = ReturnType<typeof createFakeServices>;

function createFakeFileSharing() {
  return {
    sharedFiles: [] as ExportFile[],
    /** `null` cancels the picker. */
    fileToPick: null as PickedFile | null,
    async shareFile(file: ExportFile) {
      this.sharedFiles.push(file);
    },
    async pickFile() {
      return this.fileToPick;
    },
    removeCachedFiles() {
      this.sharedFiles = [];
    },
    setTextToPick(text: string) {
      this.fileToPick = { sizeBytes: text.length, readText: async () => text };
    },
  };
}

function createFakeSpeech(clock: FakeClock) {
  return {
    utterances: [] as { text: string; timeMs: number }[],
    stopTimesMs: [] as number[],
    async prepare() {},
    speak(text: string) {
      this.utterances.push({ text, timeMs: clock.getMonotonicTimeMs() });
    },
    async stop() {
      this.stopTimesMs.push(clock.getMonotonicTimeMs());
    },
  };
}

export function createFakeServices(storedState: Partial<StoredState> = {}) {
  const clock = new FakeClock();
  const trackFiles = new FakeTrackFiles();
  const visibilityChanges = new FakeEventSource<AppVisibility>();
  const widgetTaps = new FakeEventSource();

  return {
    appState: {
      onChange: visibilityChanges.addListener,
      setVisibility: visibilityChanges.emitEvent,
    },
    appVersion: '1.2.3 (4)',
    audio: new FakeAudioOutput(clock, trackFiles),
    clock,
    createUuid: createSequentialUuid,
    fileSharing: createFakeFileSharing(),
    haptics: {
      pulses: [] as { type: HapticPattern; timeMs: number }[],
      async playPattern(type: HapticPattern) {
        this.pulses.push({ type, timeMs: clock.getMonotonicTimeMs() });
      },
    },
    keepAwake: {
      isHeld: false,
      async acquire() {
        this.isHeld = true;
      },
      async release() {
        this.isHeld = false;
      },
    },
    logger: {
      messages: [] as string[],
      logError(message: string, error: unknown) {
        this.messages.push(`${message}: ${String(error)}`);
      },
    },
    mediaVolume: { getVolume: async () => 0.8 },
    speech: createFakeSpeech(clock),
    storage: new FakeStorage(encodeStoredState(storedState)),
    timer: new FakeTimer(clock),
    trackFiles,
    watchLink: new FakeWatchLink(),
    widget: {
      snapshot: null as WidgetSnapshot | null,
      async setSnapshot(snapshot: WidgetSnapshot) {
        this.snapshot = snapshot;
      },
      onTap: widgetTaps.addListener,
      emitTap: widgetTaps.emitEvent,
    },
  };
}

/** Kills the process behind `services`, and returns the services of the next launch. */
export function restartProcess(services: FakeServices): FakeServices {
  const { clock, storage, watchLink } = services;
  storage.suspendOperations();
  watchLink.terminatePhoneProcess();
  const nextServices = createFakeServices();
  nextServices.clock.setDate(clock.getDate());
  return { ...nextServices, storage: new FakeStorage(storage.entries), watchLink };
}
