import type { Reducer, Store } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { mergeStoredState, type ReadOutcomes } from './mergeStoredState';
import { CORRUPT_COPY_PREFIX, StorageEntry } from './StorageEntry';
import { STORAGE_KEYS, type StorageKey, type StoredState } from '../../domain/storedState';
import type { Services } from '../../services';
import type { RootState } from '../rootReducer';
import { selectIsKeyLoaded } from '../selectors/storageSelectors';
import { writesSettled } from '../slices/failedWriteKeysSlice';
import { isLoadedStatus } from '../slices/readStatusesSlice';

const PERSIST_KEY = 'root';

type StagedState = StoredState & Pick<RootState, 'readStatuses'>;

/**
 * Connects redux-persist to one `StorageEntry` for each key. Given AsyncStorage directly, it would
 * overwrite stored data with empty state after a failed read, and report a failed write as done.
 */
export class Persistence {
  private readonly entries: { [Key in StorageKey]: StorageEntry<Key> };
  private connection: { store: Store<RootState>; persistor: Persistor } | null = null;

  constructor(private readonly services: Services) {
    this.entries = {
      profile: new StorageEntry('profile', services),
      settings: new StorageEntry('settings', services),
      results: new StorageEntry('results', services),
      draft: new StorageEntry('draft', services),
    };
  }

  wrapReducer(reducer: Reducer<RootState>) {
    const config = {
      key: PERSIST_KEY,
      // readStatuses is not stored: it tells setItem which keys are writable.
      whitelist: [...STORAGE_KEYS, 'readStatuses'],
      // The default treats a read that takes over 5 s as empty storage.
      timeout: 0,
      serialize: false,
      deserialize: false,
      stateReconciler: mergeStoredState,
      storage: {
        getItem: () => this.readEntries(),
        setItem: (_key: string, state: StagedState) => this.stageAndWriteEntries(state),
        removeItem: () => Promise.reject(new Error('purge is unsupported; use deleteAllData')),
      },
    };
    return persistReducer<RootState>(config, reducer);
  }

  /** Starts the first read. */
  connectStore(store: Store<RootState>): void {
    this.connection = { store, persistor: persistStore(store) };
  }

  /** Writes every outstanding change now, and reports whether the results reached storage. */
  async persistResults(): Promise<boolean> {
    const { store, persistor } = this.getConnection();
    const isWritable = selectIsKeyLoaded(store.getState(), 'results');
    // redux-persist otherwise waits for setInterval, which is frozen on a locked Android phone.
    void persistor.flush();
    const failedKeys = await this.writeEntries();
    store.dispatch(writesSettled({ failedKeys }));
    return isWritable && !failedKeys.includes('results');
  }

  async retryReads(): Promise<void> {
    const payload = await this.readEntries();
    this.getConnection().store.dispatch({ type: REHYDRATE, key: PERSIST_KEY, payload });
  }

  async removeCorruptCopies(): Promise<void> {
    const { storage } = this.services;
    const keys = await storage.getAllKeys();
    const copyKeys = keys.filter((key) => key.startsWith(CORRUPT_COPY_PREFIX));
    await Promise.all(copyKeys.map((key) => storage.removeItem(key)));
  }

  private getConnection() {
    if (!this.connection) throw new Error('connectStore must be called first');
    return this.connection;
  }

  private async readEntries(): Promise<ReadOutcomes> {
    const [profile, settings, results, draft] = await Promise.all([
      this.entries.profile.readValue(),
      this.entries.settings.readValue(),
      this.entries.results.readValue(),
      this.entries.draft.readValue(),
    ]);
    return { profile, settings, results, draft };
  }

  private stageAndWriteEntries(state: StagedState): Promise<StorageKey[]> {
    for (const entry of Object.values(this.entries)) {
      if (isLoadedStatus(state.readStatuses[entry.key])) entry.stageValue(state);
    }
    return this.writeEntries();
  }

  /** Resolves to the keys whose write failed. */
  private async writeEntries(): Promise<StorageKey[]> {
    const writes = STORAGE_KEYS.map((key) => this.entries[key].writeStagedValue());
    const outcomes = await Promise.all(writes);
    return STORAGE_KEYS.filter((_key, index) => !outcomes[index]);
  }
}
