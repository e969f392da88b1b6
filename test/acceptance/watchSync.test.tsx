import { screen } from '@testing-library/react-native';

import { buildResult } from '../support/builders';
import { actAndSettle, getResultRowLabels, openTab, renderApp } from '../support/renderApp';

it('shows a test run out of range exactly once, with the watch badge, when back in range', async () => {
  const { watchLink } = (await renderApp()).services;
  await openTab('History');
  watchLink.isDeliveryDuplicated = true;
  watchLink.setInRange(false);
  await actAndSettle(() => watchLink.completeWatchTest(buildResult()));
  expect(getResultRowLabels()).toEqual([]);

  await actAndSettle(() => watchLink.setInRange(true));

  expect(getResultRowLabels()).toHaveLength(1);
  expect(screen.getByText('watch')).toBeOnTheScreen();
});
