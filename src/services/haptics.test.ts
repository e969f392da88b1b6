import { impactAsync } from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

import { createHaptics } from './haptics';

jest.mock('expo-haptics');

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
afterEach(() => jest.clearAllMocks());

it('uses expo-haptics on an active iPhone, and Vibration on Android', async () => {
  AppState.currentState = 'active';
  await createHaptics().playPattern('bleep');
  expect(Platform.OS === 'ios' ? impactAsync : vibrate).toHaveBeenCalledTimes(1);
});

it('uses Vibration on a locked phone', async () => {
  AppState.currentState = 'background';
  await createHaptics().playPattern('bleep');
  expect(vibrate).toHaveBeenCalledTimes(1);
});
