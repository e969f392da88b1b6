import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from './AppText';
import { colors, LIMITED_FONT_SCALE, SCREEN_MARGIN, spacing } from '../theme';

/** Keeps the message or counter under a focused field above the footer. */
const FIELD_CLEARANCE = 64;

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** The main actions, which stay at the bottom and rise with the keyboard. */
  footer?: ReactNode;
  /** Reveals content that appears at the end, such as the error under the last field. */
  shouldScrollToEnd?: boolean;
}

export function Screen({ children, header, footer, shouldScrollToEnd }: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => shouldScrollToEnd && scrollViewRef.current?.scrollToEnd()}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, !footer && { marginBottom: bottomInset }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
});
