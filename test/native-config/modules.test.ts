import { describe, expect, it } from '@jest/globals';
import path from 'node:path';

import { listLinkedModules, resolveAndroidModules } from './autolinking';
import { findCaptures, listFiles, readFiles } from './sourceFiles';

const LOCAL_MODULES = listFiles('modules', 'index.ts').map((filePath) =>
  path.basename(path.dirname(filePath)),
);

const PLATFORMS = [
  {
    platform: 'apple',
    sourceSuffix: 'Module.swift',
    expectedModules: LOCAL_MODULES,
  },
  {
    platform: 'android',
    sourceSuffix: 'Module.kt',
    expectedModules: LOCAL_MODULES.filter((moduleName) => moduleName !== 'watch-link'),
  },
] as const;

describe.each(PLATFORMS)('$platform modules', ({ platform, sourceSuffix, expectedModules }) => {
  const linkedModules = listLinkedModules(platform);

  it('links the local modules', () => {
    const linkedLocalModules = LOCAL_MODULES.filter((name) => linkedModules.includes(name));

    expect(linkedLocalModules).toEqual(expectedModules);
  });

  it('links no update service', () => {
    expect(linkedModules).not.toContain('expo-updates');
  });

  // JavaScript binds to a module by name at run time, so no compiler checks these strings.
  describe.each(expectedModules)('%s', (moduleName) => {
    const directory = path.join('modules', moduleName);
    const binding = readFiles(directory, 'index.ts');
    const nativeSource = readFiles(directory, sourceSuffix);

    it('declares its class in expo-module.config.json', () => {
      const className = [
        ...findCaptures(nativeSource, /^package (\S+)/gm),
        ...findCaptures(nativeSource, /class (\w+) ?: Module\b/g),
      ].join('.');

      expect(JSON.parse(readFiles(directory, 'expo-module.config.json'))).toMatchObject({
        [platform]: { modules: [className] },
      });
    });

    it('registers the name that index.ts requires', () => {
      const [registeredName] = findCaptures(nativeSource, /\bName\("(\w+)"\)/g);

      expect(binding).toContain(`('${registeredName}')`);
    });

    it('defines the functions that index.ts declares', () => {
      // Members named on… are events.
      const expectedFunctionNames = findCaptures(binding, /^ {2}(?!on[A-Z])(\w+)\(/gm);

      expect(findCaptures(nativeSource, /Function\("(\w+)"\)/g)).toEqual(expectedFunctionNames);
    });
  });
});

describe('expo-audio patch', () => {
  it('sets an id on every MediaSession', () => {
    const source = readFiles('node_modules/expo-audio/android/src/main', '.kt');
    const firstBuilderCalls = findCaptures(source, /MediaSession\.Builder\(.*\)\s*\.(\w+)/g);

    expect(new Set(firstBuilderCalls)).toEqual(new Set(['setId']));
  });

  it('is compiled instead of the prebuilt Android library', () => {
    expect(resolveAndroidModules().configuration.buildFromSource).toContain('expo-audio');
  });
});
