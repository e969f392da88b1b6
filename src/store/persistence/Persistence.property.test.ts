import { array, assert, asyncProperty, constant, constantFrom, oneof } from 'fast-check';

import { createFakeServices, restartProcess } from '../../../test/fakes/createFakeServices';
import { flushPromises } from '../../../test/fakes/FakeClock';
import { buildResult, buildStoredState } from '../../../test/support/builders';
import {
  launchStore,
  readStoredResultIds,
  readStoredValue,
  runShortTest,
  saveOpenDraft,
} from '../../../test/support/storeHelpers';
import { selectOpenDraft } from '../selectors/runSelectors';
import { selectHasFirstReadSettled } from '../selectors/storageSelectors';

jest.useFakeTimers();

/** The outcome of one storage operation. `kill` ends the process before it takes effect. */
const outcomeArbitrary = oneof(
  { arbitrary: constant('succeed'), weight: 14 },
  { arbitrary: constant('reject'), weight: 5 },
  { arbitrary: constant('kill'), weight: 1 },
);
const stepArbitrary = constantFrom('runOrSave', 'runOrSave', 'runOrSave', 'foreground', 'restart');

/** Applies `outcomes` in order to the storage operations of successive launches. */
class FaultyPhone {
  /** Every result id that a successful write has put in storage, as a result or as a draft. */
  writtenIds = new Set();

  constructor(services, outcomes) {
    this.services = services;
    this.outcomes = [...outcomes];
  }

  async launchApp() {
    this.isKilled = false;
    this.services = restartProcess(this.services);
    this.services.storage.beforeOperation = () => this.applyNextOutcome();
    this.store = await launchStore(this.services);
  }

  async applyNextOutcome() {
    this.recordWrittenIds();
    const outcome = this.outcomes.shift();
    this.isKilled ||= outcome === 'kill';
    if (this.isKilled) await new Promise(() => {});
    if (outcome === 'reject') throw new Error('I/O error');
  }

  recordWrittenIds() {
    const draftIds = readStoredValue(this.services, 'draft').drafts.map(({ result }) => result.id);
    [...draftIds, ...readStoredResultIds(this.services)].forEach((id) => this.writtenIds.add(id));
  }

  async applyStep(step) {
    const { services, store } = this;
    if (step === 'restart' || this.isKilled || !selectHasFirstReadSettled(store.getState())) {
      await this.launchApp();
    } else if (step === 'foreground') {
      services.appState.setVisibility('active');
      await flushPromises();
    } else if (selectOpenDraft(store.getState())) {
      await saveOpenDraft(store);
    } else {
      await runShortTest(store, services);
    }
  }

  async recoverWithoutFaults() {
    this.outcomes = [];
    await this.launchApp();
    while (selectOpenDraft(this.store.getState())) await saveOpenDraft(this.store);
  }
}

it('ends with each written result exactly once, whichever operations fail or are interrupted', async () => {
  const property = asyncProperty(
    array(stepArbitrary, { minLength: 4, maxLength: 14 }),
    array(outcomeArbitrary, { minLength: 50, maxLength: 50 }),
    async (steps, outcomes) => {
      const services = createFakeServices(buildStoredState({ results: [buildResult()] }));
      const phone = new FaultyPhone(services, outcomes);
      await phone.launchApp();
      for (const step of steps) await phone.applyStep(step);
      await phone.recoverWithoutFaults();

      const results = Object.values(readStoredValue(phone.services, 'results').resultsById);
      expect(results.map(({ id }) => id).sort()).toEqual([...phone.writtenIds].sort());
      expect(new Set(results.map(({ startedAt }) => startedAt)).size).toBe(results.length);
    },
  );
  await assert(property, { seed: 6, numRuns: 150 });
});
