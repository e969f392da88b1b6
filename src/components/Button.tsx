import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, colors, radius, spacing } from '../theme';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'secondary', foreground: 'onPrimary' },
  neutral: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'textMuted' },
} as const;

interface Props {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  iconColor?: ColorName;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, iconColor, disabled }: Props) {
  const { background, foreground } = VARIANTS[variant];
  const isFilled = variant !== 'text';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isFilled && styles.filled, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} color={iconColor ?? foreground} />}
      <AppText
        variant={isFilled ? 'button' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxs,
    borderRadius: radius.button,
  },
  filled: { minHeight: 58 },
  label: { flexShrink: 1 },
});
