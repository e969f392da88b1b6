import { createTestPlan } from '../../src/domain/runPlan';
import { decodeEntry, type StorageKey, type StoredState } from '../../src/domain/storedState';
import { type AppStore, createStore } from '../../src/store/createStore';
import { selectOpenDraft } from '../../src/store/selectors/runSelectors';
import { resultSaved } from '../../src/store/slices/sharedActions';
import { startRun, stopRun } from '../../src/store/thunks/runThunks';
import type { FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';

export async function launchStore(services: FakeServices): Promise<AppStore> {
  const store = createStore(services);
  await flushPromises();
  return store;
}

/** Runs two shuttles and stops, which leaves an open draft. */
export async function runShortTest(store: AppStore, { clock }: FakeServices): Promise<void> {
  store.dispatch(startRun(createTestPlan(store.getState().settings)));
  await clock.advanceTime(26_000);
  store.dispatch(stopRun(0));
  await flushPromises();
}

/** Returns the id of the saved result. */
export async function saveOpenDraft(store: AppStore): Promise<string> {
  const draft = selectOpenDraft(store.getState());
  if (!draft) throw new Error('saveOpenDraft needs an open draft');
  store.dispatch(resultSaved(draft.result));
  await flushPromises();
  return draft.result.id;
}

export async function runAndSaveTest(store: AppStore, services: FakeServices): Promise<string> {
  await runShortTest(store, services);
  return saveOpenDraft(store);
}

export function getResultIds(store: AppStore): string[] {
  return Object.keys(store.getState().results.resultsById);
}

export function readStoredValue<Key extends StorageKey>(
  { storage }: FakeServices,
  key: Key,
): StoredState[Key] | undefined {
  return decodeEntry(key, storage.entries.get(key) ?? '').value;
}

export function readStoredResultIds(services: FakeServices): string[] {
  return Object.keys(readStoredValue(services, 'results')?.resultsById ?? {});
}
