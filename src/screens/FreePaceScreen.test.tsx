import { screen } from '@testing-library/react-native';

import {
  enterText,
  moveIntervalSlider,
  openTab,
  pressButton,
  renderApp,
} from '../../test/support/renderApp';

let app;
beforeEach(async () => {
  app = await renderApp();
  await pressButton('Free Pace');
});

async function runCountedSession(legCount) {
  await enterText('Legs', String(legCount));
  await app.startRun('Start');
  await app.advanceTime(legCount * 15_000);
}

it('steps the interval in exact tenths', async () => {
  for (let step = 0; step < 3; step += 1) await pressButton('Decrease interval');
  expect(screen.getByLabelText('Interval')).toHaveProp('value', 5.7);
});

it('updates the speed as the distance is typed', async () => {
  await enterText('Leg distance', ' 25 ');
  expect(screen.getByText('15.0')).toBeOnTheScreen();
});

it.each([
  ['Leg distance', '4', 'from 5 to 400'],
  ['Leg distance', '401', 'from 5 to 400'],
  ['Legs', '0', 'from 1 to 9,999'],
])('gives the range for %s %s and keeps the text', async (label, text, expectedRange) => {
  await enterText(label, text);
  await pressButton('Start');

  expect(screen.getByText(`Enter a whole number ${expectedRange}.`)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('ends a counted session by itself on the finish tone', async () => {
  await runCountedSession(3);
  expect(app.getToneTypes().slice(-3)).toEqual(['bleep', 'bleep', 'finish']);
  expect(screen.getByText('Session complete')).toBeOnTheScreen();
});

it('summarises the legs, distance and time of a stopped session', async () => {
  await app.startRun('Start');
  await app.advanceTime(86_000);
  await app.holdStop();

  expect(screen.getByRole('heading', { name: '14' })).toBeOnTheScreen();
  expect(screen.getByLabelText('280 metres')).toBeOnTheScreen();
  expect(screen.getByLabelText('1:26 duration')).toBeOnTheScreen();
});

it('adds nothing to History', async () => {
  await runCountedSession(3);
  await pressButton('Done');
  await openTab('History');
  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

it('opens with the last used settings after a restart', async () => {
  await moveIntervalSlider(7.5);
  await enterText('Leg distance', '30');
  await runCountedSession(2);
  await app.killAndRelaunch();
  await pressButton('Free Pace');

  expect(screen.getByLabelText('7.5 seconds')).toBeOnTheScreen();
  expect(screen.getByLabelText('Leg distance')).toHaveDisplayValue('30');
  expect(screen.getByLabelText('Legs')).toHaveDisplayValue('2');
});

it('uses 5.5 s for every leg after a session at 6.0 s', async () => {
  await runCountedSession(4);
  await pressButton('Done');
  await pressButton('Free Pace');
  await moveIntervalSlider(5.5);
  await runCountedSession(4);

  const tones = app.services.audio.getPlayedTones().slice(-5);
  const legDurationsSec = tones
    .slice(1)
    .map((tone, index) => (tone.timeMs - tones[index].timeMs) / 1000);
  expect(legDurationsSec).toEqual(Array(4).fill(expect.closeTo(5.5)));
});
