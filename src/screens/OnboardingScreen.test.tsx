import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  renderFreshInstall,
  selectOption,
} from '../../test/support/renderApp';
import { readStoredValue } from '../../test/support/storeHelpers';

it('accepts an age with surrounding spaces', async () => {
  const app = await renderFreshInstall();
  await enterText('Age', ' 25 ');
  await selectOption('Male');
  await pressButton('Save');
  expect(readStoredValue(app.services, 'profile')).toMatchObject({ ageYears: 25, sex: 'male' });
});

it.each(['7', '100', '25.5', 'abc'])(
  'gives the range for age %s and keeps the text',
  async (text) => {
    await renderFreshInstall();
    await enterText('Age', text);
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 8 to 99.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Age')).toHaveDisplayValue(text);
  },
);

it('does not appear again after a skip', async () => {
  const app = await renderFreshInstall();
  await pressButton('Skip for now');
  await app.killAndRelaunch();
  expect(screen.getByText('No results yet')).toBeOnTheScreen();
});
