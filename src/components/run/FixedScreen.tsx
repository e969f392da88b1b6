import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LIMITED_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../theme';
import { MaxFontScaleContext } from '../AppText';

interface Props {
  children: ReactNode;
}

/** A screen that never scrolls, so that its controls are always where the runner expects. */
export function FixedScreen({ children }: Props) {
  return (
    <SafeAreaView style={styles.screen}>
      <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});
