const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'services', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports run one way: ${LAYERS.join(' > ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/types/api.ts', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      // These parse every imported package, and tsc reports the same faults.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject a service from dev/index.tsx instead.' },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: ['./dev', './e2e', './test'] }] },
      ],
    },
  },
  // Playwright requires a destructuring pattern even in a fixture without dependencies.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
