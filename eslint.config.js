const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCT = ['./app', './src', './server', './contract'];
// Each layer may import only the layers after it.
const APP_LAYERS = [
  './app',
  './src/components',
  './src/hooks',
  './src/api',
  './src/stores',
  './src/device',
];

const importZones = [
  { target: PRODUCT, from: ['./dev', './test', './bench', './scripts'] },
  { target: ['./app', './src', './contract'], from: './server' },
  { target: ['./server', './contract'], from: ['./app', './src'] },
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: './src/components/ui', from: './src/components', except: ['./ui'] },
  { target: ['./server/db', './server/outside'], from: ['./server/features', './server/http'] },
  { target: './server/features', from: './server/startServer.ts' },
];

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '**/.expo']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These flag the documented default imports of CommonJS packages such as express and pino.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // The rule protects Metro's inlining of EXPO_PUBLIC_* values; these files run in Node.
    files: ['dev/serverProcess.ts', '{test,bench}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright requires a destructuring pattern, even for a fixture with no dependencies.
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{app,src,server,contract,dev,scripts,bench,test/memoryServer}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
]);
