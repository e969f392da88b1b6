import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { colors, radius, spacing } from '../theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, action }: Props) {
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name={icon} color="highlight" />
      <View style={styles.content}>
        <AppText variant="captionStrong" color="highlight">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color="highlight">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.highlightTint,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.xs },
});
