import { type ReactNode, useEffect, useRef } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { colors, radius, SCREEN_MARGIN, spacing } from '../theme';

interface Props {
  title: string;
  message: string;
  dismissLabel?: string;
  onDismiss: () => void;
  /** The confirming action, shown above the dismiss button. */
  children?: ReactNode;
}

/** Visible for as long as it is mounted. */
export function BottomSheet({
  title,
  message,
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  // On a small phone, the keyboard leaves room only for the field and the buttons.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onDismiss}
          style={[styles.backdrop, { minHeight: insets.top }]}
        />
        <Animated.View entering={FadeInDown.duration(200)} style={styles.sheet}>
          <ScrollView
            ref={scrollViewRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
            {children}
            <Button label={dismissLabel} variant="neutral" onPress={onDismiss} />
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xl },
});
