import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressSystemBack, renderApp } from '../../test/support/renderApp';

it('counts down in whole seconds', async () => {
  const app = await renderApp();
  await pressButton('Start Bleep Test');
  await app.advanceTime(3000);
  expect(screen.getByRole('timer')).toHaveTextContent('3');
});

it('returns to the previous screen on Cancel', async () => {
  const app = await renderApp();
  await openTab('History');
  await pressButton('Start Bleep Test');
  await app.advanceTime(1000);
  await pressButton('Cancel');
  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

it('releases the player on Back', async () => {
  const app = await renderApp();
  await pressButton('Start Bleep Test');
  await pressSystemBack();
  expect(app.services.audio.players.size).toBe(0);
});

it('ignores the second tap of a double tap on Start that lands on Cancel', async () => {
  const app = await renderApp();
  await pressButton('Start Bleep Test');
  await app.advanceTime(200);
  await pressButton('Cancel');
  expect(screen.getByText('Get to the line')).toBeOnTheScreen();
});

it('labels an NCF test', async () => {
  await renderApp({ settings: { protocolId: 'ncf' } });
  await pressButton('Start Bleep Test');
  expect(screen.getByText('NCF speeds')).toBeOnTheScreen();
});
