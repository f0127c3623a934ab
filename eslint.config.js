const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers after it. */
const APP_LAYERS = [
  ['shell'],
  ['screens'],
  ['components'],
  ['sync'],
  ['session', 'catalog'],
  ['api'],
  ['services'],
  ['theme', 'i18n', 'routes.ts'],
];
const SERVER_LAYERS = [['handlers'], ['services'], ['integrations']];
const TEST_FILES = ['**/test/**', 'e2e/**', 'bench/**'];

function createLayerZones(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: layer.map((name) => `${root}/${name}`),
    from: layers.slice(0, index + 1).flatMap((names) => names.map((name) => `${root}/${name}`)),
  }));
}

const importZones = [
  ...createLayerZones('app/src', APP_LAYERS),
  ...createLayerZones('functions/src', SERVER_LAYERS),
  { target: APP_LAYERS.flat().map((name) => `app/src/${name}`), from: 'app/src/native' },
  { target: 'app/src/native', from: ['app/src/shell', 'app/src/screens'] },
  { target: ['app/src', 'app/index.ts', 'functions/src', 'domain/src', 'scripts'], from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', '.local/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // These rules parse every imported package; tsc and the test runners report the same mistakes.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME; the root adds 4 MB.',
        },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*'] }] },
  },
]);
