import { screen } from '@testing-library/react-native';

import { buildResult } from '../../test/support/builders';
import { pressButton, renderApp, selectOption } from '../../test/support/renderApp';
import { readStoredValue } from '../../test/support/storeHelpers';

async function openTarget(target = null) {
  const app = await renderApp({ results: [buildResult()], settings: { target } });
  await pressButton(/target/i);
  return () => readStoredValue(app.services, 'settings');
}

it('suggests one level above the personal best', async () => {
  await openTarget();
  expect(screen.getByText('10-4')).toBeOnTheScreen();
});

it('steps from the last shuttle of a level into the next level', async () => {
  await openTarget({ protocolId: 'linear', level: 8, shuttle: 10 });
  await pressButton('Increase shuttle');
  expect(screen.getByText('9-1')).toBeOnTheScreen();
});

it('keeps the score valid when the protocol changes', async () => {
  await openTarget({ protocolId: 'ncf', level: 8, shuttle: 11 });
  await selectOption('Gradual');
  expect(screen.getByText('8-10')).toBeOnTheScreen();
});

it('saves protocolId together with the target', async () => {
  const readSettings = await openTarget();
  await selectOption('NCF');
  await pressButton('Save');
  expect(readSettings()).toMatchObject({
    protocolId: 'ncf',
    target: { protocolId: 'ncf', level: 10, shuttle: 4 },
  });
});

it('removes the target', async () => {
  const readSettings = await openTarget({ protocolId: 'linear', level: 8, shuttle: 10 });
  await pressButton('Remove');
  expect(readSettings().target).toBeNull();
});
