import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, type TextVariantName, typography } from '../theme';

/** Lowers the text size limit inside a layout that cannot scroll. */
export const MaxFontScaleContext = createContext(Infinity);

interface Props extends TextProps {
  variant?: TextVariantName;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  const { style: variantStyle, maxFontScale } = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, useContext(MaxFontScaleContext))}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
