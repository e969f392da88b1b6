import { fireEvent, screen } from '@testing-library/react-native';

import { actAndSettle, getButton, pressSystemBack, renderApp } from '../../test/support/renderApp';

let app;
beforeEach(async () => {
  app = await renderApp({ settings: { target: { protocolId: 'linear', level: 2, shuttle: 1 } } });
  await app.startRun();
});

it('shows the shuttle in progress, and the distance of the completed ones', async () => {
  await app.advanceTime(390_000);
  expect(screen.getByText('7-4')).toBeOnTheScreen();
  expect(screen.getByText('Completed 7-3')).toBeOnTheScreen();
  expect(screen.getByLabelText('1,000 metres')).toBeOnTheScreen();
});

it('changes no count when the date changes', async () => {
  await app.advanceTime(10_000);
  app.services.clock.setDate(new Date('2020-06-01T03:00:00Z'));
  await app.advanceTime(10_000);
  expect(screen.getByText('1-3')).toBeOnTheScreen();
  expect(screen.getByLabelText('0:20 elapsed')).toBeOnTheScreen();
});

it('keeps counting through a 40 s call', async () => {
  app.services.audio.startCall(40_000);
  await app.advanceTime(46_000);
  expect(screen.getByText('1-6')).toBeOnTheScreen();
});

it('shows a banner when the audio fails', async () => {
  app.services.audio.failPlayback();
  await app.advanceTime(100);
  expect(screen.getByText("Sound isn't playing")).toBeOnTheScreen();
});

it('requests no animation frames in the background', async () => {
  await actAndSettle(() => app.services.appState.setVisibility('background'));
  await actAndSettle(() => jest.advanceTimersByTime(2000));
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');
  await actAndSettle(() => jest.advanceTimersByTime(1000));
  expect(requestFrame).not.toHaveBeenCalled();
});

it('ignores Back', async () => {
  await pressSystemBack();
  expect(getButton('Stop')).toBeOnTheScreen();
});

describe('Stop', () => {
  it('does not count a bleep that sounds during the hold', async () => {
    await app.advanceTime(17_500);
    await app.holdStop();
    expect(screen.getByText('Level 1, shuttle 1')).toBeOnTheScreen();
  });

  it('leaves nothing to save when the first bleep sounds during the hold', async () => {
    await app.advanceTime(8500);
    await app.holdStop();
    expect(screen.getByText('Stopped too early')).toBeOnTheScreen();
  });

  it('needs no hold from a screen reader', async () => {
    await app.advanceTime(9100);
    const event = { nativeEvent: { actionName: 'activate' } };
    await actAndSettle(() => fireEvent(getButton('Stop'), 'accessibilityAction', event));
    expect(screen.getByText('Level 1, shuttle 1')).toBeOnTheScreen();
  });

  it('releases the player', async () => {
    await app.holdStop();
    expect(app.services.audio.players.size).toBe(0);
  });
});

describe('the target', () => {
  it('is counted down in shuttles', async () => {
    await app.advanceTime(19_000);
    expect(screen.getByText('6 shuttles to 2-1')).toBeOnTheScreen();
  });

  it('is marked on screen and by a haptic when reached', async () => {
    await app.advanceTime(72_000);
    expect(screen.getByText('Target 2-1 reached')).toBeOnTheScreen();
    expect(app.getHapticTypes().at(-1)).toBe('target');
  });
});
