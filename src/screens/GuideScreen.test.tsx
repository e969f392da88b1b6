import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, selectOption } from '../../test/support/renderApp';

let app;
beforeEach(async () => {
  app = await renderApp();
  await pressButton('How the test works');
});

it('plays the selected sound', async () => {
  await pressButton(/^Level up/);
  await app.advanceTime(1000);
  expect(app.getToneTypes()).toEqual(['levelUp']);
});

it('says why a sound cannot be heard at volume 0', async () => {
  app.services.mediaVolume.getVolume = async () => 0;
  await pressButton(/^Bleep/);
  expect(screen.getByText('Turn your volume up to hear it.')).toBeOnTheScreen();
});

it('shows the level table of either protocol', async () => {
  await selectOption('NCF');
  expect(
    screen.getByLabelText('Level 21, km/h 18.5, Shuttles 16, Total m 4,940'),
  ).toBeOnTheScreen();
});
