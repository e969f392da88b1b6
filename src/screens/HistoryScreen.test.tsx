import { screen } from '@testing-library/react-native';

import { buildResult } from '../../test/support/builders';
import { getChartPoints, getChartValues } from '../../test/support/chartHelpers';
import { getResultRowLabels, openTab, renderApp, selectOption } from '../../test/support/renderApp';

// Today is 9 January 2027. The gaps between these are 180 and 60 days.
const may = buildResult({ level: 8, shuttle: 1, startedAt: '2026-05-07T12:00:00.000Z' });
const november = buildResult({ level: 8, shuttle: 10, startedAt: '2026-11-03T12:00:00.000Z' });
const january = buildResult({ level: 9, shuttle: 4, startedAt: '2027-01-02T12:00:00.000Z' });

async function openHistory(results = [november, january, may]) {
  await renderApp({ results });
  await openTab('History');
}

it('lists results by startedAt, newest first', async () => {
  await openHistory();
  const dates = getResultRowLabels().map((label) => label.split(',')[0]);
  expect(dates).toEqual(['2 Jan 2027', '3 Nov 2026', '7 May 2026']);
});

it('labels an NCF result', async () => {
  await openHistory([buildResult({ protocolId: 'ncf' })]);
  expect(screen.getByText('NCF')).toBeOnTheScreen();
});

it('shows a hint instead of the chart for one result', async () => {
  await openHistory([january]);
  expect(screen.getByText('Run two tests to see a trend')).toBeOnTheScreen();
});

it('spaces the points in proportion to time', async () => {
  await openHistory();
  const [first, second, third] = await getChartPoints();
  expect((second.x - first.x) / (third.x - second.x)).toBeCloseTo(3);
});

it('filters the chart by range, but not the list', async () => {
  await openHistory();
  await selectOption('6 months');
  expect(await getChartValues()).toEqual([44.6, 47.6]);
  expect(getResultRowLabels()).toHaveLength(3);
});

it('keeps the range control when a range has fewer than two results', async () => {
  await openHistory();
  await selectOption('1 month');
  expect(screen.getByText('Fewer than two tests in this period')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All' })).toBeOnTheScreen();
});

it('switches the chart to distance', async () => {
  await openHistory();
  await selectOption('Distance');
  expect(await getChartValues()).toEqual([1140, 1320, 1400]);
});

it('summarises the chart for screen readers', async () => {
  await openHistory();
  const expectedSummary =
    'VO₂max over 3 tests, from 44.6 ml/kg/min on 7 May 2026 to 47.6 ml/kg/min on 2 Jan 2027';
  expect(screen.getByRole('img', { name: expectedSummary })).toBeOnTheScreen();
});
