import { screen } from '@testing-library/react-native';

import { buildResult } from '../support/builders';
import { getChartValues } from '../support/chartHelpers';
import {
  getResultRowLabels,
  openTab,
  pressButton,
  renderApp,
  renderFreshInstall,
} from '../support/renderApp';

const november = buildResult({ level: 6, startedAt: '2026-11-01T12:00:00.000Z' });
const december = buildResult({ level: 8, startedAt: '2026-12-01T12:00:00.000Z' });
const january = buildResult({ level: 9, startedAt: '2027-01-02T12:00:00.000Z' });

let app;

describe('empty start', () => {
  beforeEach(async () => {
    app = await renderFreshInstall();
    await pressButton('Skip for now');
  });

  it('shows "No results yet" on Home', () => {
    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  it('shows the empty state in History', async () => {
    await openTab('History');
    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  });

  it('gives the widget an empty snapshot', () => {
    const expectedSnapshot = { latestVo2: null, latestDate: null, deltaVo2: null };
    expect(app.services.widget.snapshot).toEqual(expectedSnapshot);
  });
});

describe('trend chart', () => {
  beforeEach(async () => {
    app = await renderApp({ results: [december] });
    await app.runTest(513_000);
    await pressButton('Save');
  });

  it('draws two points for two results', async () => {
    expect(await getChartValues()).toEqual([44.6, 47.6]);
  });

  it('gives the widget the newer value and the delta', () => {
    expect(app.services.widget.snapshot).toMatchObject({ latestVo2: 47.6, deltaVo2: 3 });
  });
});

describe('delete', () => {
  beforeEach(async () => {
    app = await renderApp({ results: [november, december, january] });
    await openTab('History');
    await pressButton(/^2 Jan 2027/);
    await pressButton('Delete result');
    await pressButton('Delete');
  });

  it('drops the result from the list', () => {
    expect(getResultRowLabels()).toEqual([
      expect.stringContaining('1 Dec 2026'),
      expect.stringContaining('1 Nov 2026'),
    ]);
  });

  it('drops the result from the chart', async () => {
    expect(await getChartValues()).toEqual([38.6, 44.6]);
  });

  it('updates the widget', () => {
    expect(app.services.widget.snapshot).toMatchObject({ latestVo2: 44.6, deltaVo2: 6 });
  });
});
