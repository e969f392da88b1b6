// Dates on screen are local, so every machine must test in one time zone.
process.env.TZ = 'Europe/London';

const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

/** Screens and device adapters run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/setup.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first screen test of a cold run transforms React Native itself.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: [
        '<rootDir>/src/services/',
        '<rootDir>/test/(bundles|native-config)/',
      ],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
