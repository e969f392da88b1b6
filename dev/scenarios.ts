import {
  createDailyResults,
  createExtremeResults,
  createSampleResult,
  createSeasonResults,
} from './sampleData';
import type { Draft } from '../src/domain/draft';
import type { Target } from '../src/domain/target';
import type { Services } from '../src/services';
import type { WatchStatus } from '../src/services/watchLink';
import { encodeStoredState, FakeStorage } from '../test/fakes/FakeStorage';
import { FakeWatchLink } from '../test/fakes/FakeWatchLink';
import { buildStoredState, type StoredStateOptions } from '../test/support/builders';

const TARGET: Target = { protocolId: 'linear', level: 10, shuttle: 2 };
const EVENT_DELAY_MS = 4000;

/** Scenarios keep their data in memory, so they never change the preview's own results. */
function createStorage(options?: StoredStateOptions): FakeStorage {
  return new FakeStorage(encodeStoredState(buildStoredState(options)));
}

function createSeasonStorage(injectFault?: (storage: FakeStorage) => void): FakeStorage {
  const storage = createStorage({ results: createSeasonResults(), settings: { target: TARGET } });
  injectFault?.(storage);
  return storage;
}

function replaceInResults({ entries }: FakeStorage, searchText: string, replacement: string) {
  entries.set('results', entries.get('results')?.replace(searchText, replacement) ?? '');
}

function createWatchLink(status: WatchStatus): FakeWatchLink {
  const watchLink = new FakeWatchLink();
  watchLink.setStatus(status);
  return watchLink;
}

function createDraftStorage(status: Draft['status']): FakeStorage {
  const result = createSampleResult(0, { level: 7, shuttle: 3 });
  const draft: Draft = {
    status,
    result,
    measuredShuttles: result.totalShuttles,
    measuredElapsedMs: result.durationSec * 1000,
    wasLocked: status === 'running',
  };
  return new FakeStorage(encodeStoredState({ ...buildStoredState(), draft: { drafts: [draft] } }));
}

/** Each scenario replaces some of the preview's services. Open one with `?scenario=<name>`. */
export const SCENARIOS: Record<string, (services: Services) => Partial<Services>> = {
  'no-results': () => ({ storage: createStorage() }),
  'one-result': () => ({ storage: createStorage({ results: [createSampleResult(1)] }) }),
  season: () => ({ storage: createSeasonStorage() }),
  '2000-results': () => ({ storage: createStorage({ results: createDailyResults(2000) }) }),
  'same-day': () => {
    const first = createSampleResult(1);
    const startedAt = new Date(Date.parse(first.startedAt) + 10 * 3_600_000).toISOString();
    return { storage: createStorage({ results: [first, createSampleResult(1, { startedAt })] }) };
  },
  'ncf-extremes': () => ({
    storage: createStorage({
      results: createExtremeResults(),
      settings: {
        protocolId: 'ncf',
        countdownSec: 10,
        target: { protocolId: 'ncf', level: 21, shuttle: 15 },
      },
    }),
  }),
  'watch-sync': () => {
    const watchLink = createWatchLink('connected');
    const result = createSampleResult(0, { level: 10, shuttle: 3 });
    setTimeout(() => watchLink.completeWatchTest(result), EVENT_DELAY_MS);
    return { storage: createSeasonStorage(), watchLink };
  },
  'watch-app-missing': () => ({
    storage: createStorage(),
    watchLink: createWatchLink('appNotInstalled'),
  }),
  'volume-muted': () => ({ storage: createStorage(), mediaVolume: { getVolume: async () => 0 } }),
  'audio-failure': ({ audio }) => ({
    storage: createStorage(),
    audio: { ...audio, configureSession: () => Promise.reject(new Error('Scenario fault')) },
  }),
  'killed-during-run': () => ({ storage: createDraftStorage('running') }),
  'killed-before-save': () => ({ storage: createDraftStorage('stopped') }),
  'write-failure': () => ({
    storage: createSeasonStorage((storage) => storage.failingWriteKeys.add('results')),
  }),
  'read-failure': () => ({
    storage: createSeasonStorage((storage) => {
      storage.failingReadKeys.add('results');
      setTimeout(() => storage.failingReadKeys.clear(), EVENT_DELAY_MS);
    }),
  }),
  'storage-failure': () => ({
    storage: createSeasonStorage((storage) => {
      storage.beforeOperation = () => Promise.reject(new Error('Scenario fault'));
    }),
  }),
  'slow-read': () => ({
    storage: createSeasonStorage((storage) => setTimeout(storage.suspendOperations(), 8000)),
  }),
  'corrupt-result': () => ({
    storage: createSeasonStorage((storage) => replaceInResults(storage, '"level":6', '"level":60')),
  }),
  'newer-format': () => ({
    storage: createSeasonStorage((storage) =>
      replaceInResults(storage, '"version":1', '"version":2'),
    ),
  }),
  // React cannot render an object as text, so opening Settings throws.
  'render-error': () => ({ storage: createSeasonStorage(), appVersion: {} as string }),
};
