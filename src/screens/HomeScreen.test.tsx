import { screen } from '@testing-library/react-native';

import { buildResult } from '../../test/support/builders';
import { doubleTapButton, pressButton, renderApp } from '../../test/support/renderApp';

const linearResult = buildResult({ level: 9, shuttle: 4, startedAt: '2027-01-02T12:00:00.000Z' });
const ncfResult = buildResult({
  level: 12,
  protocolId: 'ncf',
  startedAt: '2026-12-01T12:00:00.000Z',
});
const linearTarget = { protocolId: 'linear', level: 10, shuttle: 2 };

function muteVolume(services) {
  services.mediaVolume.getVolume = async () => 0;
}

it('shows the latest VO₂max with its date and its change', async () => {
  await renderApp({ results: [linearResult, ncfResult] });
  expect(screen.getByText('47.6')).toBeOnTheScreen();
  expect(screen.getByText('2 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down 12.0')).toBeOnTheScreen();
});

it.each([
  ['linear', '9-4 Personal best'],
  ['ncf', '12-4 NCF best'],
])('shows the personal best of selected protocol %s', async (protocolId, expectedLabel) => {
  await renderApp({ results: [linearResult, ncfResult], settings: { protocolId } });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('counts the shuttles to the target from the best of the same protocol', async () => {
  await renderApp({ results: [linearResult, ncfResult], settings: { target: linearTarget } });
  expect(screen.getByText('8 more shuttles than your best')).toBeOnTheScreen();
});

it('says when the target belongs to the other protocol', async () => {
  await renderApp({ settings: { protocolId: 'ncf', target: linearTarget } });
  expect(screen.getByText('Applies only at Gradual speeds')).toBeOnTheScreen();
});

it('labels NCF when it is selected', async () => {
  await renderApp({ settings: { protocolId: 'ncf' } });
  expect(screen.getByText('NCF')).toBeOnTheScreen();
});

it('starts one run for a double tap', async () => {
  const app = await renderApp();
  await doubleTapButton('Start Bleep Test');
  expect(app.services.trackFiles.writeCount).toBe(1);
});

describe('start warnings', () => {
  it('warns before the countdown when the volume is 0', async () => {
    const app = await renderApp({}, muteVolume);
    await pressButton('Start Bleep Test');
    expect(screen.getByText('Turn your volume up')).toBeOnTheScreen();
    expect(app.services.audio.players.size).toBe(0);
  });

  it('starts after "Start anyway"', async () => {
    await renderApp({}, muteVolume);
    await pressButton('Start Bleep Test');
    await pressButton('Start anyway');
    expect(screen.getByText('Get to the line')).toBeOnTheScreen();
  });

  it('ignores the volume when sound is off', async () => {
    await renderApp({ settings: { soundOn: false } }, muteVolume);
    await pressButton('Start Bleep Test');
    expect(screen.getByText('Get to the line')).toBeOnTheScreen();
  });

  it('warns when sound and haptics are both off', async () => {
    await renderApp({ settings: { soundOn: false, hapticsOn: false } });
    await pressButton('Start Bleep Test');
    expect(screen.getByText('Sound and haptics are off')).toBeOnTheScreen();
  });
});
