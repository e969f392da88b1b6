import { deleteAllData } from './dataThunks';
import { exportResults, restoreBackup } from './transferThunks';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildResult, buildStoredState } from '../../../test/support/builders';
import { getResultIds, launchStore, readStoredValue } from '../../../test/support/storeHelpers';
import { serializeBackups } from '../../domain/backup';
import { noteEdited, resultDeleted } from '../slices/sharedActions';

jest.useFakeTimers();

const phoneResult = buildResult({ note: 'Gymnase Léo' });
const watchResult = buildResult({ source: 'watch', syncState: 'synced' });
const storedState = buildStoredState({ results: [phoneResult, watchResult] });

let services, store;
beforeEach(async () => {
  services = createFakeServices(storedState);
  store = await launchStore(services);
  await store.dispatch(exportResults('backup'));
  services.fileSharing.setTextToPick(services.fileSharing.sharedFiles[0].text);
});

it('restores identical results after Delete all data, watch results included', async () => {
  store.dispatch(deleteAllData());
  await store.dispatch(restoreBackup());
  expect(readStoredValue(services, 'results').resultsById).toEqual(storedState.results.resultsById);
});

it('reports how many results were added and how many were already there', async () => {
  store.dispatch(resultDeleted(watchResult));
  expect(await store.dispatch(restoreBackup())).toEqual({
    status: 'restored',
    addedCount: 1,
    existingCount: 1,
    isPersisted: true,
  });
});

it('keeps a note that was edited after the backup', async () => {
  store.dispatch(noteEdited({ id: phoneResult.id, note: 'Edited' }));
  await store.dispatch(restoreBackup());
  expect(store.getState().results.resultsById[phoneResult.id].note).toBe('Edited');
});

it('reports a restore whose write failed', async () => {
  store.dispatch(resultDeleted(watchResult));
  services.storage.failingWriteKeys.add('results');
  expect(await store.dispatch(restoreBackup())).toMatchObject({ isPersisted: false });
});

it('refuses a file over 5 MB without reading it', async () => {
  const readText = jest.fn();
  services.fileSharing.fileToPick = { sizeBytes: 5_000_001, readText };
  expect((await store.dispatch(restoreBackup())).message).toContain('over 5 MB');
  expect(readText).not.toHaveBeenCalled();
});

it('refuses a merge that Android could not read back', async () => {
  async function restoreLargeBackup() {
    const results = Array.from({ length: 2000 }, () => buildResult({ note: 'é'.repeat(200) }));
    services.fileSharing.setTextToPick(serializeBackups(results, new Date())[0]);
    return store.dispatch(restoreBackup());
  }
  await restoreLargeBackup();

  expect((await restoreLargeBackup()).message).toContain('more than Turnline can hold');
  expect(getResultIds(store)).toHaveLength(2002);
});

it('resolves to null when the picker is cancelled', async () => {
  services.fileSharing.fileToPick = null;
  expect(await store.dispatch(restoreBackup())).toBeNull();
});
