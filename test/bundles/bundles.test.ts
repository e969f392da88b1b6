import { PLATFORMS, readBundle } from './readBundle';

describe.each(PLATFORMS)('the %s production bundle', (platform) => {
  const { sourcePaths, fontNames } = readBundle(platform);

  it('contains the native services', () => {
    expect(sourcePaths).toContain('/src/services/createNativeServices.ts');
  });

  it('contains nothing from the development directories', () => {
    const toolingPattern = /^\/(dev|test|e2e|bench|scripts)\//;
    expect(sourcePaths.filter((sourcePath) => toolingPattern.test(sourcePath))).toEqual([]);
  });

  it('contains only the fonts in use', () => {
    expect(fontNames.sort()).toEqual([
      'BarlowCondensed_700Bold',
      'Inter_400Regular',
      'Inter_600SemiBold',
      'Ionicons',
    ]);
  });
});
