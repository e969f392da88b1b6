import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, radius, spacing } from '../theme';

const VARIANTS = {
  neutral: { background: 'surfaceRaised', foreground: 'textMuted' },
  positive: { background: 'secondaryTint', foreground: 'secondary' },
  highlight: { background: 'highlightTint', foreground: 'highlight' },
  highlightFilled: { background: 'highlight', foreground: 'onPrimary' },
} as const;

interface Props {
  text: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  accessibilityLabel?: string;
}

export function Badge({ text, variant = 'neutral', icon, isSmall, accessibilityLabel }: Props) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <View
      style={[styles.badge, isSmall && styles.smallBadge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <AppText
        variant={isSmall ? 'smallStrong' : 'captionStrong'}
        color={foreground}
        aria-label={accessibilityLabel}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.button,
  },
  smallBadge: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
  text: { flexShrink: 1 },
});
