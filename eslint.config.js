const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = [
  '**/__tests__/**',
  '**/*.test.ts',
  'dev/testing/**',
  'server/test/**',
  'e2e/**',
];

/** Import direction: each layer may import only from the layers after it. */
const LAYERS = [
  ['dev'],
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores'],
  ['src/storage'],
  ['src/services'],
  ['src/catalog', 'src/text'],
  ['src/engines', 'src/theme'],
  ['src/types'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

/** The app shares the legal documents and the modules of `src/common` with the server. */
const serverZone = { target: ['app', 'src'], from: 'server', except: ['legal', 'src/common'] };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'scripts/media/out', 'src/services/api/schema.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/internal-regex': '^@(assets|dev)?/',
      // dev/ has its own package.json but uses the root's packages.
      'import/external-module-folders': ['node_modules', `${__dirname}/node_modules`],
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, which is slow, and tsc already checks them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Apostrophes are ordinary characters in React Native text.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, serverZone, { target: ['index.tsx', 'src'], from: 'dev' }] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['src/engines/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@/theme'] }],
    },
  },
  {
    // An import here would pull server code or a Node module into the app's bundle.
    files: ['server/src/common/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['*'] }] },
  },
  {
    // jest.mock factories run before imports, so they have to use require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
