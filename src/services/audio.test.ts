import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioOutput } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createPlayers() {
  const nativePlayer = {
    addListener: () => ({ remove: jest.fn() }),
    setActiveForLockScreen: jest.fn(),
    seekTo: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  return { nativePlayer, player: createAudioOutput().createPlayer('file:///track.wav', jest.fn()) };
}

it('configures playback for silent mode, the background and mixing', async () => {
  await createAudioOutput().configureSession();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('starts the foreground service on Android only', () => {
  const { nativePlayer, player } = createPlayers();
  player.enableLockedPlayback();
  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(expectedCallCount);
});

it('seeks in seconds with zero tolerance', () => {
  const { nativePlayer, player } = createPlayers();
  player.seekTo(1500);
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

it('stops, unregisters and frees the native player on release', () => {
  const { nativePlayer, player } = createPlayers();
  player.release();
  expect(nativePlayer.pause).toHaveBeenCalled();
  expect(nativePlayer.remove).toHaveBeenCalled();
  expect(nativePlayer.release).toHaveBeenCalled();
});
