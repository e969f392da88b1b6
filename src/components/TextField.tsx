import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import {
  type AccentName,
  colors,
  radius,
  spacing,
  type TextVariantName,
  TOUCH_TARGET_SIZE,
  typography,
} from '../theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  variant?: TextVariantName;
  accent?: AccentName;
  /** A unit or counter shown inside the field. */
  suffix?: string;
  error?: string;
}

export function TextField({
  label,
  variant = 'body',
  accent = 'primary',
  suffix,
  error,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? accent : 'border';
  // A placeholder takes the input's font, so an empty field uses the body variant.
  const { style: textStyle, maxFontScale } = typography[inputProps.value ? variant : 'body'];

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          inputProps.multiline ? styles.multilineField : styles.singleLineField,
          { borderColor: colors[error ? 'danger' : restingBorderColor] },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance="dark"
          returnKeyType="done"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors[accent]}
          maxFontSizeMultiplier={maxFontScale}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline ? styles.multilineInput : styles.singleLineInput,
            { fontFamily: textStyle.fontFamily, fontSize: textStyle.fontSize },
          ]}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="caption" color="textMuted" align="right">
            {suffix}
          </AppText>
        )}
      </View>
      {error && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" color="danger" size={18} />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  singleLineField: { flexDirection: 'row', alignItems: 'center' },
  multilineField: { paddingBottom: spacing.xs },
  input: { padding: 0, color: colors.text },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 56 },
  multilineInput: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingTop: spacing.sm,
    textAlignVertical: 'top',
  },
  error: { flexDirection: 'row', gap: spacing.xxs },
  errorText: { flex: 1 },
});
