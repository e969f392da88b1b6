import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

const HOLD_DURATION_MS = 1000;
/** The default of 10 would cancel the hold of an exhausted runner whose hand shakes. */
const MAX_FINGER_TRAVEL = 120;
/** The fill reports progress, so it also runs under Reduce Motion. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface Props {
  onStop: (holdDurationMs: number) => void;
}

export function HoldToStopButton({ onStop }: Props) {
  const fillFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fillFraction.get() }] }));

  const holdGesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('hold-to-stop')
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(MAX_FINGER_TRAVEL)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => fillFraction.set(withTiming(1, FILL_TIMING)))
        .onStart(() => onStop(HOLD_DURATION_MS))
        .onFinalize(() => fillFraction.set(withTiming(0, { duration: 150 }))),
    [fillFraction, onStop],
  );
  const stopWithoutHold = () => onStop(0);

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label="Stop"
        accessibilityActions={[{ name: 'activate', label: 'Stop' }]}
        onAccessibilityAction={stopWithoutHold}
        onAccessibilityTap={stopWithoutHold}
        style={styles.button}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
        <Row>
          <Icon name="stop" color="text" />
          <AppText variant="button">Stop</AppText>
        </Row>
        <AppText variant="caption">Hold for 1 second</AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  fill: { backgroundColor: colors.primaryDim, transformOrigin: 'left' },
});
