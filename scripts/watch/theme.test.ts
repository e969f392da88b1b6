import { expect, it } from '@jest/globals';
import { readFileSync } from 'node:fs';

import { colors } from '../../src/theme/colors';

it("gives each colour in the watch's Theme.swift the value of the phone's token", () => {
  const source = readFileSync('targets/watch/Theme.swift', 'utf8');
  const declarations = [...source.matchAll(/let (\w+) = Color\(hex: 0x(\w+)\)/g)];
  const watchColors = Object.fromEntries(declarations.map(([, name, hex]) => [name, `#${hex}`]));

  expect(watchColors).toHaveProperty('primary');
  expect(colors).toMatchObject(watchColors);
});
