import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildResult, buildStoredState } from '../../../test/support/builders';
import {
  launchStore,
  readStoredResultIds,
  runAndSaveTest,
} from '../../../test/support/storeHelpers';
import { resultDeleted } from '../slices/sharedActions';
import { deleteAllData } from '../thunks/dataThunks';

jest.useFakeTimers();

const november = buildResult({ level: 7, startedAt: '2026-11-01T12:00:00.000Z' });
const january = buildResult({ level: 9, startedAt: '2027-01-02T12:00:00.000Z' });

let services;
beforeEach(() => {
  services = createFakeServices(buildStoredState({ results: [november, january] }));
});

it('writes the snapshot at launch', async () => {
  await launchStore(services);
  expect(services.widget.snapshot).toEqual({
    latestVo2: 47.6,
    latestDate: january.startedAt,
    deltaVo2: 6,
  });
});

it('writes a negative change after a lower result is saved', async () => {
  await runAndSaveTest(await launchStore(services), services);
  expect(services.widget.snapshot).toMatchObject({ latestVo2: 23.6, deltaVo2: -24 });
});

it('falls back to the previous result after a delete', async () => {
  const store = await launchStore(services);
  store.dispatch(resultDeleted(january));
  expect(services.widget.snapshot).toEqual({
    latestVo2: 41.6,
    latestDate: november.startedAt,
    deltaVo2: null,
  });
});

it('orders a late watch result by startedAt', async () => {
  await launchStore(services);
  services.watchLink.completeWatchTest(
    buildResult({ level: 8, startedAt: '2026-12-01T12:00:00.000Z' }),
  );
  expect(services.widget.snapshot).toMatchObject({ latestVo2: 47.6, deltaVo2: 3 });
});

it('empties the snapshot after Delete all data', async () => {
  const store = await launchStore(services);
  store.dispatch(deleteAllData());
  expect(services.widget.snapshot).toEqual({ latestVo2: null, latestDate: null, deltaVo2: null });
});

it('leaves the widget alone while the results are unreadable', async () => {
  services.storage.failingReadKeys.add('results');
  await launchStore(services);
  expect(services.widget.snapshot).toBeNull();
});

it('saves a result although the widget fails', async () => {
  services.widget.setSnapshot = () => Promise.reject(new Error('No app group'));
  const savedId = await runAndSaveTest(await launchStore(services), services);
  expect(readStoredResultIds(services)).toContain(savedId);
});
