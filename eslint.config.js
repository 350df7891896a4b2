const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Directories of src/, highest layer first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['runtime'],
  ['recording', 'sync', 'account', 'exports'],
  ['logbook'],
  ['db', 'api', 'services', 'i18n', 'constants'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) => ({
    target: `src/${directory}`,
    from: ['adapters', ...LAYERS.slice(0, layerIndex).flat()].map((higherDirectory) => `src/${higherDirectory}`),
  })),
);

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'server', '**/*.gen.ts', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e'] }] },
      ],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes has no Array.toSorted.' }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', 'lodash', '@expo/vector-icons'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import one module: Metro bundles and evaluates everything that an index exports.',
        })),
      ],
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
