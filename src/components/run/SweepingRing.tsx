import { useEffect, useEffectEvent, useRef } from 'react';
import { Easing, StyleSheet } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePulse } from './usePulse';
import type { RunProgress } from '../../domain/progress';
import { type AccentName, colors } from '../../theme';

const STROKE_WIDTH_RATIO = 0.055;

interface Props {
  size: number;
  accent: AccentName;
  progress: RunProgress;
  elapsedMs: number;
}

/** The library renders every frame in JavaScript, so the ring has no children to re-render. */
export function SweepingRing({ size, accent, progress, elapsedMs }: Props) {
  const { currentLeg, currentLegStartMs, currentLegEndMs } = progress;
  const ringRef = useRef<AnimatedCircularProgress>(null);

  const startSweep = useEffectEvent(() => {
    const fraction = (elapsedMs - currentLegStartMs) / (currentLegEndMs - currentLegStartMs);
    ringRef.current?.reAnimate(fraction * 100, 100, currentLegEndMs - elapsedMs, Easing.linear);
  });
  useEffect(() => startSweep(), [currentLeg]);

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
