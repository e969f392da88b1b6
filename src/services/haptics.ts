import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

import type { CueType } from '../domain/schedule';

export type HapticPattern = CueType | 'target';

export interface Haptics {
  playPattern(pattern: HapticPattern): Promise<void>;
}

const IOS_FOREGROUND_EFFECTS: Record<HapticPattern, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  bleep: () => impactAsync(ImpactFeedbackStyle.Heavy),
  levelUp: () => notificationAsync(NotificationFeedbackType.Success),
  finish: () => notificationAsync(NotificationFeedbackType.Warning),
  target: () => notificationAsync(NotificationFeedbackType.Error),
};

/** An iOS vibration lasts a fixed 400 ms; each entry is the delay since the previous one began. */
const IOS_BACKGROUND_DELAYS_MS: Record<HapticPattern, number[]> = {
  tick: [0],
  start: [0],
  bleep: [0],
  levelUp: [0, 600],
  finish: [0, 600, 600, 600],
  target: [0, 600, 600],
};

/** Entries alternate between a pause and a vibration. */
const ANDROID_PATTERNS_MS: Record<HapticPattern, number[]> = {
  tick: [0, 80],
  start: [0, 450],
  bleep: [0, 220],
  levelUp: [0, 220, 100, 220],
  finish: [0, 220, 100, 220, 100, 700],
  target: [0, 90, 70, 90, 70, 90, 70, 400],
};

export function createHaptics(): Haptics {
  return {
    // expo-haptics is too weak on Android to feel while running, and silent on a locked iPhone.
    async playPattern(pattern) {
      if (Platform.OS === 'android') {
        Vibration.vibrate(ANDROID_PATTERNS_MS[pattern]);
      } else if (AppState.currentState === 'active') {
        await IOS_FOREGROUND_EFFECTS[pattern]();
      } else {
        Vibration.vibrate(IOS_BACKGROUND_DELAYS_MS[pattern]);
      }
    },
  };
}
