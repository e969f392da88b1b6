import { useEffect, useEffectEvent, useRef } from 'react';
import { Easing, StyleSheet } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePulse } from './usePulse';
import type { RunProgress } from '../../domain/progress';
import { type AccentName, colors } from '../../theme';

const STROKE_WIDTH_RATIO = 0.055;

export interface RunTimingProps {
  progress: RunProgress;
  elapsedMs: number;
  isInBackground: boolean;
}

interface Props extends RunTimingProps {
  size: number;
  accent: AccentName;
}

/** The library renders every frame in JavaScript, so the ring has no children to re-render. */
export function SweepingRing({ size, accent, progress, elapsedMs, isInBackground }: Props) {
  const { currentLeg, currentLegStartMs, currentLegEndMs } = progress;
  const ringRef = useRef<AnimatedCircularProgress>(null);

  const startSweep = useEffectEvent(() => {
    const percent = (100 * (elapsedMs - currentLegStartMs)) / (currentLegEndMs - currentLegStartMs);
    // On a locked iPhone, animation frames become zero-delay timers that occupy the processor.
    if (isInBackground) ringRef.current?.reAnimate(percent, percent, 1);
    else ringRef.current?.reAnimate(percent, 100, currentLegEndMs - elapsedMs, Easing.linear);
  });
  useEffect(() => startSweep(), [currentLeg, isInBackground]);

  const pulse = usePulse(currentLeg, 350);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.04 * pulse.get() }] }));

  return (
    <Animated.View aria-hidden style={[styles.ring, pulseStyle]}>
      <AnimatedCircularProgress
        ref={ringRef}
        size={size}
        width={size * STROKE_WIDTH_RATIO}
        fill={0}
        rotation={0}
        lineCap="round"
        tintColor={colors[accent]}
        backgroundColor={colors.surfaceRaised}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute' },
});
