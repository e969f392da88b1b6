const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NO_TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench|scripts)(/|$)',
  message: 'src/ must build with the development directories deleted.',
};
const NO_FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo|shopify)',
  message: 'This layer is plain TypeScript: no React, React Native or Expo.',
};
const SERVICE_TYPES_ONLY = {
  regex: '^(\\.\\./)+(services|modules)(/|$)',
  allowTypeImports: true,
  message: 'Services are passed in; import only their types.',
};

/** Each layer may import only the layers after it. */
const LAYERS = ['screens', 'hooks', 'components', 'store', 'engine', 'services', 'domain'];

function restrictLayerImports(layer, extraPatterns) {
  const upperLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const noUpwardImports = {
    regex: `^(\\.\\./)+(${['App', ...upperLayers].join('|')})(/|$)`,
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_TOOLING_IMPORTS, noUpwardImports, ...extraPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', '.build', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING_IMPORTS] }] },
  },
  restrictLayerImports('screens', [SERVICE_TYPES_ONLY]),
  restrictLayerImports('hooks', [SERVICE_TYPES_ONLY]),
  restrictLayerImports('components', [SERVICE_TYPES_ONLY]),
  restrictLayerImports('store', [SERVICE_TYPES_ONLY, NO_FRAMEWORK_IMPORTS]),
  restrictLayerImports('engine', [SERVICE_TYPES_ONLY, NO_FRAMEWORK_IMPORTS]),
  restrictLayerImports('services', []),
  restrictLayerImports('domain', [NO_FRAMEWORK_IMPORTS]),
]);
