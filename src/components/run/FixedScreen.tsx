import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LIMITED_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../theme';
import { MaxFontScaleContext } from '../AppText';
import { useIsCompactWindow } from '../useIsCompactWindow';

interface Props {
  children: ReactNode;
}

/** A screen that never scrolls, so that its controls are always where the runner expects. */
export function FixedScreen({ children }: Props) {
  const maxFontScale = useIsCompactWindow() ? 1 : LIMITED_FONT_SCALE;
  return (
    <SafeAreaView style={styles.screen}>
      <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>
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
