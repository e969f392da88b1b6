import { useEffect } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** Jumps to 1 and decays to 0 whenever `trigger` changes. It stays at 0 under Reduce Motion. */
export function usePulse(trigger: number, durationMs: number): SharedValue<number> {
  const intensity = useSharedValue(0);
  useEffect(() => {
    intensity.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: durationMs })),
    );
  }, [trigger, durationMs, intensity]);
  return intensity;
}
