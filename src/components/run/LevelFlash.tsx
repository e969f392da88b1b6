import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePulse } from './usePulse';
import { colors } from '../../theme';

interface Props {
  level: number;
}

export function LevelFlash({ level }: Props) {
  const pulse = usePulse(level, 700);
  const flashStyle = useAnimatedStyle(() => ({ opacity: 0.35 * pulse.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />;
}

const styles = StyleSheet.create({
  flash: { backgroundColor: colors.primary, pointerEvents: 'none' },
});
