import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, radius, spacing } from '../theme';

interface Props {
  message: string;
}

export function ToastMessage({ message }: Props) {
  return (
    <View role="alert" style={styles.toast}>
      <Icon name="alert-circle" color="highlight" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '90%',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1 },
});
