module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native-config'],
  globalSetup: '<rootDir>/test/native-config/globalSetup.ts',
  globalTeardown: '<rootDir>/test/native-config/globalTeardown.ts',
  // Some tests run the autolinking CLI.
  testTimeout: 60_000,
};
