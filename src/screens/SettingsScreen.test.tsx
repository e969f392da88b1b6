import { screen } from '@testing-library/react-native';

import { buildResult } from '../../test/support/builders';
import {
  actAndSettle,
  enterText,
  getButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  toggleSwitch,
} from '../../test/support/renderApp';
import { readStoredValue } from '../../test/support/storeHelpers';
import { EMPTY_STORED_STATE } from '../domain/storedState';

let app;
beforeEach(async () => {
  app = await renderApp({ results: [buildResult()] });
  await openTab('Settings');
});

describe('the next run', () => {
  async function runIntoLevelTwo() {
    await openTab('Home');
    await app.startRun();
    await app.advanceTime(70_000);
  }

  it('has the selected countdown', async () => {
    await selectOption('10 s');
    await runIntoLevelTwo();
    expect(app.getToneTypes().indexOf('start')).toBe(10);
  });

  it('has no tones with sound off', async () => {
    await toggleSwitch('Sound');
    await runIntoLevelTwo();
    expect(app.getToneTypes()).toEqual([]);
  });

  it('has no pulses with haptics off', async () => {
    await toggleSwitch('Haptics');
    await runIntoLevelTwo();
    expect(app.getHapticTypes()).toEqual([]);
  });

  it('announces levels with spoken levels on', async () => {
    await toggleSwitch('Spoken levels');
    await runIntoLevelTwo();
    expect(app.services.speech.utterances).toMatchObject([{ text: 'Level 2' }]);
  });

  it('has the selected test speeds', async () => {
    await selectOption('NCF');
    await runIntoLevelTwo();
    expect(screen.getByLabelText('9.0 km/h')).toBeOnTheScreen();
  });
});

it('edits the profile', async () => {
  await pressButton('Profile, 25, female');
  await enterText('Age', '26');
  await pressButton('Save profile');
  expect(getButton('Profile, 26, female')).toBeOnTheScreen();
});

describe('watch status', () => {
  it.each([
    ['notConnected', 'Not connected'],
    ['appNotInstalled', 'Watch app not installed'],
    ['connected', 'Connected'],
  ])('shows %s as "%s"', async (status, expectedText) => {
    await actAndSettle(() => app.services.watchLink.setStatus(status));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the time of the last sync', async () => {
    await actAndSettle(() => app.services.watchLink.setStatus('connected'));
    await actAndSettle(() => app.services.watchLink.completeWatchTest(buildResult()));
    expect(screen.getByText('Last sync today, 18:00')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function typeConfirmation(text) {
    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', text);
  }

  it('stays disabled for other text', async () => {
    await typeConfirmation('DELET');
    expect(getButton('Delete everything')).toBeDisabled();
  });

  it('returns to Onboarding for the word in any letter case', async () => {
    await typeConfirmation('Delete ');
    await pressButton('Delete everything');
    expect(screen.getByText('Beat the bleep.')).toBeOnTheScreen();
  });

  it('clears the stored profile, settings and results', async () => {
    await selectOption('3 s');
    await typeConfirmation('DELETE');
    await pressButton('Delete everything');

    expect(readStoredValue(app.services, 'profile')).toEqual(EMPTY_STORED_STATE.profile);
    expect(readStoredValue(app.services, 'settings')).toEqual(EMPTY_STORED_STATE.settings);
    expect(readStoredValue(app.services, 'results').resultsById).toEqual({});
  });
});
