import { screen } from '@testing-library/react-native';

import { buildResult } from '../../test/support/builders';
import {
  doubleTapButton,
  enterText,
  getButton,
  getResultRowLabels,
  openTab,
  pressButton,
  pressSystemBack,
  renderApp,
} from '../../test/support/renderApp';

const DURING_7_4_MS = 390_000;
const DURING_9_1_MS = 490_000;
const DURING_9_2_MS = 496_000;

async function openResult(elapsedMs, options = {}) {
  const app = await renderApp(options);
  await app.runTest(elapsedMs);
  return app;
}

it('scores a stop during 9-1 as 8-10 at 11.5 km/h', async () => {
  await openResult(DURING_9_1_MS);
  expect(screen.getByText('8-10')).toBeOnTheScreen();
  expect(screen.getByLabelText('11.5 km/h')).toBeOnTheScreen();
});

it('saves the note, and keeps it across a restart', async () => {
  const app = await openResult(DURING_7_4_MS);
  await enterText('Note', 'Wet track');
  await pressButton('Save');
  await app.killAndRelaunch();
  await openTab('History');
  expect(screen.getByText('1,000 m · Wet track')).toBeOnTheScreen();
});

it('saves once for a double tap', async () => {
  await openResult(DURING_7_4_MS);
  await doubleTapButton('Save');
  expect(getResultRowLabels()).toHaveLength(1);
});

describe('discarding', () => {
  it('asks for confirmation on Back', async () => {
    await openResult(DURING_7_4_MS);
    await pressSystemBack();
    expect(screen.getByText('Discard this result?')).toBeOnTheScreen();
  });

  it('leaves nothing on Home, or for the next launch', async () => {
    const app = await openResult(DURING_7_4_MS);
    await pressButton('Discard');
    await pressButton('Discard result');
    expect(screen.getByText('No results yet')).toBeOnTheScreen();

    await app.killAndRelaunch();
    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });
});

describe('the profile', () => {
  it('is named by the age used', async () => {
    await openResult(DURING_7_4_MS);
    expect(getButton('Estimated for age 25')).toBeOnTheScreen();
  });

  it('updates the unsaved estimate when completed from the hint', async () => {
    await openResult(DURING_9_2_MS, { ageYears: null });
    await pressButton(/^Profile incomplete/);
    await enterText('Age', '14');
    await pressButton('Save profile');
    expect(screen.getByText('50.2')).toBeOnTheScreen();
  });
});

describe('adjusting the score', () => {
  it('steps 9-1 down to 8-10 with every derived value', async () => {
    await openResult(DURING_9_2_MS);
    await pressButton('Stopped earlier?');
    await pressButton('Decrease shuttle');

    expect(screen.getByText('8-10')).toBeOnTheScreen();
    expect(screen.getByLabelText('1,320 metres')).toBeOnTheScreen();
    expect(screen.getByLabelText('11.5 km/h')).toBeOnTheScreen();
    expect(screen.getByText('44.6')).toBeOnTheScreen();
  });

  it('steps back up only as far as the measured score', async () => {
    await openResult(DURING_9_2_MS);
    await pressButton('Stopped earlier?');
    await pressButton('Decrease shuttle');
    await pressButton('Increase level');

    expect(screen.getByText('9-1')).toBeOnTheScreen();
    expect(getButton('Increase shuttle')).toBeDisabled();
  });

  it('is collapsed after an ordinary stop', async () => {
    await openResult(DURING_7_4_MS);
    expect(getButton('Stopped earlier?')).toBeCollapsed();
  });

  it('is expanded when the phone was locked', async () => {
    const app = await renderApp();
    await app.startRun();
    await app.lockPhone(30_000);
    await app.holdStop();
    expect(getButton('Stopped earlier?')).toBeExpanded();
  });

  it('is expanded when the test ran to its end', async () => {
    const app = await renderApp();
    await app.startRun();
    await app.advanceTime(1_270_000);
    expect(getButton('Stopped earlier?')).toBeExpanded();
  });
});

describe('comparisons', () => {
  it.each([
    [3, 'Target 7-3 met'],
    [4, '1 shuttle short of target 7-4'],
  ])('compares 7-3 with target 7-%d', async (shuttle, expectedText) => {
    const target = { protocolId: 'linear', level: 7, shuttle };
    await openResult(DURING_7_4_MS, { settings: { target } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores a target of the other protocol', async () => {
    const target = { protocolId: 'ncf', level: 2, shuttle: 1 };
    await openResult(DURING_7_4_MS, { settings: { target } });
    expect(screen.queryByText(/target/i)).toBeNull();
  });

  it('celebrates a personal best despite a higher score in the other protocol', async () => {
    const results = [buildResult({ level: 6 }), buildResult({ level: 12, protocolId: 'ncf' })];
    await openResult(DURING_7_4_MS, { results });
    expect(screen.getByText('New personal best')).toBeOnTheScreen();
  });

  it('does not celebrate a tie', async () => {
    await openResult(DURING_7_4_MS, { results: [buildResult({ level: 7, shuttle: 3 })] });
    expect(screen.queryByText('New personal best')).toBeNull();
  });
});

describe('after a kill at 7-4', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await app.startRun();
    await app.advanceTime(DURING_7_4_MS);
    await app.killAndRelaunch();
  });

  it('offers 7-3 and says why', () => {
    expect(screen.getByText('7-3')).toBeOnTheScreen();
    expect(screen.getByText(/closed during your test/)).toBeOnTheScreen();
  });

  it('still offers 7-3 after a second kill', async () => {
    await app.killAndRelaunch();
    expect(screen.getByText('7-3')).toBeOnTheScreen();
  });

  it('holds the result once after it is saved', async () => {
    await pressButton('Save');
    await app.killAndRelaunch();
    await openTab('History');
    expect(getResultRowLabels()).toEqual([expect.stringContaining('Level 7, shuttle 3')]);
  });
});

it('recovers the note after a kill on Result', async () => {
  const app = await openResult(DURING_7_4_MS);
  await enterText('Note', 'Wet track');
  await app.killAndRelaunch();

  expect(screen.getByText(/closed before you saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wet track');
});
