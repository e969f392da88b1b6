import { createFakeServices, restartProcess } from '../../../test/fakes/createFakeServices';
import { flushPromises } from '../../../test/fakes/FakeClock';
import storageFixture from '../../../test/fixtures/storage-v1.json';
import { buildResult, buildStoredState } from '../../../test/support/builders';
import {
  getResultIds,
  launchStore,
  readStoredResultIds,
  readStoredValue,
  runAndSaveTest,
} from '../../../test/support/storeHelpers';
import { selectNeedsOnboarding, selectStorageFault } from '../selectors/storageSelectors';
import { settingsChanged } from '../slices/settingsSlice';
import { deleteAllData, retryStorage } from '../thunks/dataThunks';

// JavaScript timers never fire in this file, as on a locked Android phone.
jest.useFakeTimers();

const storedResult = buildResult();
const createServices = () => createFakeServices(buildStoredState({ results: [storedResult] }));
const getCorruptCopies = ({ storage }) =>
  [...storage.entries].filter(([key]) => key.startsWith('corrupt/')).map(([, text]) => text);

it.each(Object.entries(storageFixture))('opens version 1 of key %s whole', async (key, entry) => {
  const services = createFakeServices();
  services.storage.entries.set(key, JSON.stringify(entry));
  const store = await launchStore(services);
  expect({ version: 1, ...store.getState()[key] }).toEqual(entry);
});

it('writes nothing at a normal launch', async () => {
  const services = createServices();
  const setItem = jest.spyOn(services.storage, 'setItem');
  await launchStore(services);
  expect(setItem).not.toHaveBeenCalled();
});

it('loads the results of a read that takes a minute', async () => {
  const services = createServices();
  const resumeOperations = services.storage.suspendOperations();
  const store = await launchStore(services);
  jest.advanceTimersByTime(60_000);
  resumeOperations();
  await flushPromises();
  expect(getResultIds(store)).toEqual([storedResult.id]);
});

describe('after a failed write', () => {
  let services, store, savedId;
  beforeEach(async () => {
    services = createServices();
    services.storage.failingWriteKeys.add('results');
    store = await launchStore(services);
    savedId = await runAndSaveTest(store, services);
    services.storage.failingWriteKeys.clear();
  });

  it('keeps the result in memory', () => {
    expect(getResultIds(store)).toContain(savedId);
  });

  it('retries at the next change to any key', async () => {
    store.dispatch(settingsChanged({ countdownSec: 3 }));
    await flushPromises();
    expect(readStoredResultIds(services)).toContain(savedId);
  });

  it('retries at the next return to the foreground', async () => {
    services.appState.setVisibility('active');
    await flushPromises();
    expect(readStoredResultIds(services)).toContain(savedId);
  });

  it('clears the draft only when a retry succeeds', async () => {
    expect(readStoredValue(services, 'draft').drafts).toHaveLength(1);
    await store.dispatch(retryStorage());
    await flushPromises();
    expect(readStoredValue(services, 'draft').drafts).toEqual([]);
  });

  it('completes the save from the draft at the next launch', async () => {
    await launchStore(restartProcess(services));
    expect(readStoredResultIds(services)).toEqual([storedResult.id, savedId]);
  });
});

describe('after a rejected read', () => {
  async function launchWithUnreadableKey(key, services = createServices()) {
    services.storage.failingReadKeys.add(key);
    const store = await launchStore(services);
    services.storage.failingReadKeys.clear();
    return { services, store };
  }

  it('never writes the unread key', async () => {
    const { services, store } = await launchWithUnreadableKey('results');
    await runAndSaveTest(store, services);
    expect(readStoredResultIds(services)).toEqual([storedResult.id]);
  });

  it('keeps each new result in its own draft until the next launch', async () => {
    const { services, store } = await launchWithUnreadableKey('results');
    const firstId = await runAndSaveTest(store, services);
    const secondId = await runAndSaveTest(store, services);
    await launchStore(restartProcess(services));
    expect(readStoredResultIds(services)).toEqual([storedResult.id, firstId, secondId]);
  });

  it('merges stored and new results on a retry', async () => {
    const { services, store } = await launchWithUnreadableKey('results');
    const savedId = await runAndSaveTest(store, services);
    await store.dispatch(retryStorage());
    expect(readStoredResultIds(services)).toEqual([storedResult.id, savedId]);
  });

  it('merges stored and edited settings on a retry', async () => {
    const services = createFakeServices(buildStoredState({ settings: { countdownSec: 10 } }));
    const { store } = await launchWithUnreadableKey('settings', services);
    store.dispatch(settingsChanged({ soundOn: false }));
    await store.dispatch(retryStorage());
    expect(readStoredValue(services, 'settings')).toMatchObject({
      countdownSec: 10,
      soundOn: false,
    });
  });

  it('does not mistake an unread profile for a first launch', async () => {
    const { store } = await launchWithUnreadableKey('profile');
    expect(selectNeedsOnboarding(store.getState())).toBe(false);
  });

  it('overwrites the unread key on Delete all data', async () => {
    const { services, store } = await launchWithUnreadableKey('results');
    store.dispatch(deleteAllData());
    await flushPromises();
    expect(readStoredResultIds(services)).toEqual([]);
  });
});

it('never writes a key that has a newer format version', async () => {
  const services = createServices();
  services.storage.entries.set('results', '{"version":2}');
  await runAndSaveTest(await launchStore(services), services);
  expect(services.storage.entries.get('results')).toBe('{"version":2}');
});

describe('with corrupt text', () => {
  const corruptText = '{"version":1,"resultsById":{"a';
  let services;
  beforeEach(() => {
    services = createServices();
    services.storage.entries.set('results', corruptText);
  });

  it('copies the text to another key once', async () => {
    await launchStore(services);
    await services.clock.advanceTime(1000);
    await launchStore(restartProcess(services));
    expect(getCorruptCopies(services)).toEqual([corruptText]);
  });

  it('leaves the text in place when the copy cannot be written', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await runAndSaveTest(await launchStore(services), services);
    expect(services.storage.entries.get('results')).toBe(corruptText);
  });

  it('removes the copy on Delete all data', async () => {
    const store = await launchStore(services);
    store.dispatch(deleteAllData());
    await flushPromises();
    expect(getCorruptCopies(services)).toEqual([]);
  });
});

it('loads the other results when one is invalid', async () => {
  const invalidResult = { ...buildResult(), level: 99 };
  const services = createFakeServices(buildStoredState({ results: [invalidResult, storedResult] }));
  const store = await launchStore(services);
  expect(getResultIds(store)).toEqual([storedResult.id]);
  expect(selectStorageFault(store.getState())).toEqual({ type: 'corrupt', key: 'results' });
});
