import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePulse } from './usePulse';
import { type AccentName, DISPLAY_LINE_HEIGHT_RATIO } from '../../theme';
import { AppText } from '../AppText';

interface Props {
  remainingSec: number;
  accent: AccentName;
}

export function CountdownDigit({ remainingSec, accent }: Props) {
  const { width, height } = useWindowDimensions();
  // The width limit fits the two digits of "10".
  const fontSize = Math.min(height * 0.38, width * 0.8);
  const pulse = usePulse(remainingSec, 260);
  const scaleStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.6 * pulse.get(),
    transform: [{ scale: 1 - 0.25 * pulse.get() }],
  }));

  return (
    <Animated.View style={scaleStyle}>
      <AppText
        role="timer"
        variant="hero"
        color={accent}
        style={{ fontSize, lineHeight: fontSize * DISPLAY_LINE_HEIGHT_RATIO }}
      >
        {remainingSec}
      </AppText>
    </Animated.View>
  );
}
