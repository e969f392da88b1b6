import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';

import { createFakeServices, restartProcess } from '../../../test/fakes/createFakeServices';
import { buildResult, buildStoredState } from '../../../test/support/builders';
import { launchStore, readStoredValue } from '../../../test/support/storeHelpers';
import { selectResultsNewestFirst } from '../selectors/resultSelectors';
import { noteEdited, resultDeleted } from '../slices/sharedActions';
import { deleteAllData } from '../thunks/dataThunks';

jest.useFakeTimers();

/** A phone and a watch, with the notes that the phone must end up holding, by result id. */
class SyncModel {
  services = createFakeServices(buildStoredState());
  watchLink = Object.assign(this.services.watchLink, { isDeliveryDelayed: true });
  expectedNotes = {};

  async restartPhone() {
    this.services = restartProcess(this.services);
    this.store = await launchStore(this.services);
  }

  completeWatchTest() {
    const result = buildResult({ startedAt: this.services.clock.getDate().toISOString() });
    this.expectedNotes[result.id] = '';
    this.watchLink.completeWatchTest(result);
  }

  removeTransfer(index) {
    return this.watchLink.transfers.splice(index % this.watchLink.transfers.length, 1)[0];
  }

  deliverTransfer(index) {
    const envelope = this.removeTransfer(index);
    if (envelope) this.watchLink.deliverEnvelope(envelope);
  }

  duplicateTransfers() {
    this.watchLink.transfers.push(...this.watchLink.transfers.slice(0, 3));
  }

  reconnectWatch() {
    this.watchLink.setInRange(true);
  }

  failWrites() {
    this.services.storage.failingWriteKeys.add('results');
  }

  /** A user's change that never reached storage cannot outlive a restart, so writes work again. */
  dispatchUserAction(action) {
    this.services.storage.failingWriteKeys.clear();
    this.store.dispatch(action);
  }

  findPhoneResult(index) {
    const results = selectResultsNewestFirst(this.store.getState());
    return results[index % results.length];
  }

  editNote(index) {
    const result = this.findPhoneResult(index);
    if (!result) return;
    this.expectedNotes[result.id] = `Note ${index}`;
    this.dispatchUserAction(noteEdited({ id: result.id, note: `Note ${index}` }));
  }

  deleteResult(index) {
    const result = this.findPhoneResult(index);
    if (!result) return;
    delete this.expectedNotes[result.id];
    this.dispatchUserAction(resultDeleted(result));
  }

  deleteAllResults() {
    this.expectedNotes = {};
    this.dispatchUserAction(deleteAllData());
  }

  async syncWithoutFaults() {
    await this.restartPhone();
    this.watchLink.isDeliveryDelayed = false;
    this.reconnectWatch();
    await this.services.clock.advanceTime(1000);
  }
}

const STEP_WEIGHTS = {
  completeWatchTest: 4,
  deliverTransfer: 6,
  removeTransfer: 2,
  duplicateTransfers: 3,
  reconnectWatch: 2,
  restartPhone: 2,
  failWrites: 2,
  editNote: 2,
  deleteResult: 2,
  deleteAllResults: 1,
};
const stepNames = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

it('ends with each undeleted watch result once, with its edited note', async () => {
  const stepsArbitrary = array(tuple(constantFrom(...stepNames), nat(20)), { minLength: 15 });
  const property = asyncProperty(stepsArbitrary, async (steps) => {
    const model = new SyncModel();
    await model.restartPhone();
    for (const [stepName, index] of steps) {
      await model[stepName](index);
      await model.services.clock.advanceTime(60_000);
    }
    await model.syncWithoutFaults();

    const results = Object.values(readStoredValue(model.services, 'results').resultsById);
    const notes = Object.fromEntries(results.map(({ id, note }) => [id, note]));
    expect(notes).toEqual(model.expectedNotes);
    expect(model.watchLink.pendingResults.size).toBe(0);
  });
  await assert(property, { seed: 4, numRuns: 200 });
});
