// Each package's root module would bundle every weight.
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { BarlowCondensed_700Bold, Inter_400Regular, Inter_600SemiBold };

export interface TextVariant {
  style: TextStyle;
  /** The limit on the system's text size setting. */
  maxFontScale: number;
}

export const DISPLAY_LINE_HEIGHT_RATIO = 1.1;
/** For text that is already large, or that is in a layout that cannot scroll. */
export const LIMITED_FONT_SCALE = 1.2;

/** Barlow has no subscript two, so "VO₂max" must not use these variants. */
function createDisplayVariant(fontSize: number, maxFontScale = LIMITED_FONT_SCALE): TextVariant {
  return {
    style: {
      fontFamily: 'BarlowCondensed_700Bold',
      fontVariant: ['tabular-nums'],
      fontSize,
      lineHeight: Math.round(fontSize * DISPLAY_LINE_HEIGHT_RATIO),
    },
    maxFontScale,
  };
}

function createBodyVariant(
  fontFamily: 'Inter_400Regular' | 'Inter_600SemiBold',
  fontSize: number,
  lineHeight: number,
): TextVariant {
  return { style: { fontFamily, fontSize, lineHeight }, maxFontScale: 2 };
}

export const typography = {
  hero: createDisplayVariant(112, 1),
  display: createDisplayVariant(88, 1),
  figureLarge: createDisplayVariant(52),
  headline: createDisplayVariant(46),
  title: createDisplayVariant(40),
  heading: createDisplayVariant(32),
  figure: createDisplayVariant(26),
  button: createBodyVariant('Inter_600SemiBold', 18, 24),
  body: createBodyVariant('Inter_400Regular', 16, 23),
  bodyStrong: createBodyVariant('Inter_600SemiBold', 16, 22),
  caption: createBodyVariant('Inter_400Regular', 14, 20),
  captionStrong: createBodyVariant('Inter_600SemiBold', 14, 20),
  small: createBodyVariant('Inter_400Regular', 12, 16),
  smallStrong: createBodyVariant('Inter_600SemiBold', 12, 16),
};

export type TextVariantName = keyof typeof typography;
