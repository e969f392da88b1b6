import { screen } from '@testing-library/react-native';

import { buildResult } from '../test/support/builders';
import {
  actAndSettle,
  getButton,
  getResultRowLabels,
  openTab,
  pressButton,
  renderApp,
} from '../test/support/renderApp';

const results = [buildResult()];

describe('a storage fault', () => {
  it('shows the toast and keeps the result when a write fails', async () => {
    const app = await renderApp({}, ({ storage }) => storage.failingWriteKeys.add('results'));
    await app.runTest(20_000);
    await pressButton('Save');

    const expectedToast = "Your result couldn't be saved. Free up some space and try again.";
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
    expect(getResultRowLabels()).toHaveLength(1);
  });

  it('shows the toast for a write that fails during launch', async () => {
    await renderApp({}, ({ storage }) => {
      storage.entries.set('settings', '{');
      storage.failingWriteKeys.add('settings');
    });
    expect(screen.getByText(/^Your changes couldn't be saved/)).toBeOnTheScreen();
  });

  it('loads the results on "Try again" after a rejected read', async () => {
    const app = await renderApp({ results }, ({ storage }) =>
      storage.failingReadKeys.add('results'),
    );
    expect(screen.getByText("Your results couldn't be read")).toBeOnTheScreen();

    app.services.storage.failingReadKeys.clear();
    await pressButton('Try again');
    expect(screen.getByText('47.6')).toBeOnTheScreen();
  });

  it('warns that a result is only in memory when no key can be read', async () => {
    const app = await renderApp({}, ({ storage }) => {
      storage.beforeOperation = () => Promise.reject(new Error('I/O error'));
    });
    await app.runTest(20_000);
    await pressButton('Save');
    expect(screen.getByText(/will be lost if Turnline closes/)).toBeOnTheScreen();
  });

  it('reports corrupt data until the banner is dismissed', async () => {
    await renderApp({}, ({ storage }) => storage.entries.set('results', '{'));
    expect(screen.getByText('Your results had damaged data')).toBeOnTheScreen();

    await pressButton('Dismiss');
    expect(screen.queryByText('Your results had damaged data')).toBeNull();
  });

  it('shows the loading screen, not Onboarding, during a slow read', async () => {
    await renderApp({ results }, ({ storage }) => storage.suspendOperations());
    await actAndSettle(() => jest.advanceTimersByTime(10_000));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('when Android recreates the root view', () => {
  it('returns to the run in progress', async () => {
    const app = await renderApp();
    await app.startRun();
    await app.remountRootView();
    await app.advanceTime(10_000);
    expect(screen.getByText('1-2')).toBeOnTheScreen();
  });

  it('still shows an outstanding failed write', async () => {
    const app = await renderApp({}, ({ storage }) => storage.failingWriteKeys.add('results'));
    await app.runTest(20_000);
    await pressButton('Save');
    await app.remountRootView();
    expect(screen.getByText("Your results couldn't be saved")).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('lets a run in progress be stopped with its score', async () => {
    const app = await renderApp();
    await app.startRun();
    const toFixed = jest.spyOn(Number.prototype, 'toFixed').mockImplementation(() => {
      throw new Error('Render fault');
    });
    await app.advanceTime(20_000);
    toFixed.mockRestore();

    await pressButton('Stop the run');
    expect(screen.getByText('Level 1, shuttle 2')).toBeOnTheScreen();
  });

  it('offers a way back to Home', async () => {
    await renderApp({ results }, (services) => Object.assign(services, { appVersion: {} }));
    await openTab('Settings');
    await pressButton('Back to Home');

    expect(screen.getByText('47.6')).toBeOnTheScreen();
  });
});

describe('a widget tap', () => {
  it('opens Home from a screen of another tab', async () => {
    const app = await renderApp();
    await openTab('Settings');
    await pressButton('Export and restore');
    await actAndSettle(app.services.widget.emitTap);
    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  it('does not interrupt a countdown', async () => {
    const app = await renderApp();
    await pressButton('Start Bleep Test');
    await actAndSettle(app.services.widget.emitTap);
    await app.advanceTime(6000);
    expect(getButton('Stop')).toBeOnTheScreen();
  });

  it('does not interrupt an unsaved result', async () => {
    const app = await renderApp();
    await app.runTest(20_000);
    await actAndSettle(app.services.widget.emitTap);

    expect(getButton('Save')).toBeOnTheScreen();
    expect(screen.queryByText('Discard this result?')).toBeNull();
  });
});
