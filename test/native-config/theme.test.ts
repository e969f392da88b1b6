import { expect, it } from '@jest/globals';
import { readFileSync } from 'node:fs';

import { colors } from '../../src/theme/colors';

/** Each pattern captures a colour's name, then its hexadecimal digits. */
const NATIVE_THEMES = [
  { filePath: 'targets/watch/Theme.swift', pattern: /let (\w+) = Color\(hex: 0x(\w+)\)/g },
  {
    filePath: 'targets/widget/Theme.swift',
    pattern: /let (\w+) = Color\(red: 0x(\w+).+green: 0x(\w+).+blue: 0x(\w+)/g,
  },
  {
    filePath: 'modules/home-widget/android/src/main/res/values/colors.xml',
    pattern: /"home_widget_(\w+)">#(\w{6})</g,
  },
];

function convertToCamelCase(name: string): string {
  return name.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

it.each(NATIVE_THEMES)(
  "matches the phone's colour tokens in $filePath",
  ({ filePath, pattern }) => {
    const declarations = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
    const nativeColors = Object.fromEntries(
      declarations.map(([, name = '', ...digits]) => [
        convertToCamelCase(name),
        `#${digits.join('')}`,
      ]),
    );

    expect(nativeColors).toHaveProperty('textMuted');
    expect(colors).toMatchObject(nativeColors);
  },
);
