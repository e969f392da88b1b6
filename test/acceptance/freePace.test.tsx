import { screen } from '@testing-library/react-native';

import { moveIntervalSlider, pressButton, renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Free Pace');
});

it('shows 18.0 km/h for a 20 m leg at 4.0 s', async () => {
  await moveIntervalSlider(4);
  expect(screen.getByText('18.0')).toBeOnTheScreen();
});

it.each([
  [2, '3.5 seconds'],
  [20, '15.0 seconds'],
])('clamps a slider value of %d to %s', async (sliderValue, expectedLabel) => {
  await moveIntervalSlider(sliderValue);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
