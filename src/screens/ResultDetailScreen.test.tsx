import { screen } from '@testing-library/react-native';

import { buildResult } from '../../test/support/builders';
import {
  actAndSettle,
  enterText,
  getResultRowLabels,
  openTab,
  pressButton,
  renderApp,
} from '../../test/support/renderApp';
import { readStoredValue } from '../../test/support/storeHelpers';

const best = buildResult({ level: 9, startedAt: '2027-01-02T12:00:00.000Z' });
const secondBest = buildResult({ level: 8, startedAt: '2026-12-01T12:00:00.000Z' });

let app;
beforeEach(async () => {
  app = await renderApp({ ageYears: 14, results: [best, secondBest] });
  await openTab('History');
  await pressButton(/^2 Jan 2027/);
});

it('shows the age at the test, not the age in the profile', () => {
  expect(screen.getByText('Estimated for age 25')).toBeOnTheScreen();
});

it.each([
  ['typing pauses', () => actAndSettle(() => jest.advanceTimersByTime(500))],
  ['the screen closes', () => pressButton('Back')],
  ['the phone is locked', () => app.lockPhone(0)],
])('stores an edited note when %s', async (_name, trigger) => {
  await enterText('Note', 'New shoes');
  await trigger();
  const { resultsById } = readStoredValue(app.services, 'results');
  expect(resultsById[best.id]).toEqual({ ...best, note: 'New shoes' });
});

it('keeps the result when the deletion is cancelled', async () => {
  await pressButton('Delete result');
  await pressButton('Cancel');
  await pressButton('Back');
  expect(getResultRowLabels()).toHaveLength(2);
});

it('promotes the next result when the personal best is deleted', async () => {
  await pressButton('Delete result');
  await pressButton('Delete');
  expect(getResultRowLabels()).toEqual([expect.stringMatching(/^1 Dec 2026.*personal best$/)]);
});
