import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Logo } from '../components/Logo';
import { colors } from '../theme';

/** Continues the splash screen. The spinner appears only when storage is slow. */
export function LoadingScreen() {
  return (
    <View style={styles.screen}>
      <Logo size={96} />
      <Animated.View entering={FadeIn.delay(800)} style={styles.spinner}>
        <ActivityIndicator color={colors.textMuted} aria-label="Loading" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute', bottom: '25%' },
});
