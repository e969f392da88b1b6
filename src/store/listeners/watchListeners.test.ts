import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { buildResult, buildStoredState } from '../../../test/support/builders';
import { getResultIds, launchStore, readStoredValue } from '../../../test/support/storeHelpers';
import { settingsChanged } from '../slices/settingsSlice';
import { resultDeleted } from '../slices/sharedActions';
import { deleteAllData, retryStorage } from '../thunks/dataThunks';

jest.useFakeTimers();

const watchResult = buildResult({ source: 'watch' });
const { id } = watchResult;

let services, watchLink;
beforeEach(() => {
  services = createFakeServices(buildStoredState());
  watchLink = services.watchLink;
});

async function sendWatchResult() {
  watchLink.completeWatchTest(watchResult);
  await flushPromises();
}

describe('a result envelope', () => {
  it('is stored as synced', async () => {
    await launchStore(services);
    await sendWatchResult();
    expect(readStoredValue(services, 'results').resultsById[id].syncState).toBe('synced');
  });

  it('is acknowledged only after the write', async () => {
    await launchStore(services);
    const resumeOperations = services.storage.suspendOperations();
    await sendWatchResult();
    expect(watchLink.sentEnvelopes).toEqual([]);

    resumeOperations();
    await flushPromises();
    expect(watchLink.sentEnvelopes).toEqual([{ type: 'ack', id }]);
  });

  it('is not acknowledged when the write fails, even as a duplicate', async () => {
    await launchStore(services);
    services.storage.failingWriteKeys.add('results');
    await sendWatchResult();
    await sendWatchResult();
    expect(watchLink.sentEnvelopes).toEqual([]);
  });

  it('is acknowledged again as a duplicate', async () => {
    await launchStore(services);
    await sendWatchResult();
    await sendWatchResult();
    expect(watchLink.sentEnvelopes).toHaveLength(2);
  });

  it('is kept when it arrives before the store has loaded', async () => {
    const resumeOperations = services.storage.suspendOperations();
    const store = await launchStore(services);
    await sendWatchResult();
    resumeOperations();
    await flushPromises();
    expect(getResultIds(store)).toEqual([id]);
  });

  it('waits without an ack while the results are unreadable', async () => {
    services.storage.failingReadKeys.add('results');
    const store = await launchStore(services);
    await sendWatchResult();
    expect(watchLink.sentEnvelopes).toEqual([]);

    services.storage.failingReadKeys.clear();
    await store.dispatch(retryStorage());
    await flushPromises();
    expect(watchLink.sentEnvelopes).toEqual([{ type: 'ack', id }]);
  });
});

it.each([
  ['malformed JSON', '{"type":"res'],
  ['a newer version', JSON.stringify({ type: 'result', version: 2, result: watchResult })],
  ['an invalid result', JSON.stringify({ type: 'result', version: 1, result: { id } })],
])('neither stores nor acknowledges %s', async (_name, json) => {
  const store = await launchStore(services);
  watchLink.deliverMessageToPhone(json);
  await flushPromises();
  expect(getResultIds(store)).toEqual([]);
  expect(watchLink.sentEnvelopes).toEqual([]);
});

it('sends delete for a watch result only', async () => {
  const phoneResult = buildResult();
  services = createFakeServices(buildStoredState({ results: [phoneResult, watchResult] }));
  const store = await launchStore(services);
  store.dispatch(resultDeleted(phoneResult));
  store.dispatch(resultDeleted(watchResult));
  expect(services.watchLink.sentEnvelopes).toEqual([{ type: 'delete', id }]);
});

describe('the watch context', () => {
  it('follows the settings', async () => {
    const store = await launchStore(services);
    store.dispatch(settingsChanged({ protocolId: 'ncf' }));
    expect(watchLink.context.settings.protocolId).toBe('ncf');
  });

  it('carries deletedAllAt after Delete all data', async () => {
    const store = await launchStore(services);
    store.dispatch(deleteAllData());
    expect(watchLink.context.deletedAllAt).toBe('2027-01-09T18:00:00.000Z');
  });

  it('is sent again when a watch connects', async () => {
    await launchStore(services);
    watchLink.context = null;
    watchLink.setStatus('connected');
    expect(watchLink.context.profile).toEqual({ ageYears: 25, sex: 'female' });
  });

  it('is withheld while the profile is unreadable', async () => {
    services.storage.failingReadKeys.add('profile');
    await launchStore(services);
    expect(watchLink.context).toBeNull();
  });
});
