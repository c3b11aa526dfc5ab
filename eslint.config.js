import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const IMPORT_ZONES = [
  {
    target: ['./index.js', './app', './src', './server/src'],
    from: ['./dev', './test', './scripts', './server/test'],
    message: 'Shipped code must not import development or test code.',
  },
  { target: './src', from: './app', message: 'Only the router imports routes.' },
  {
    target: './src/components',
    from: ['./src/features', './src/services'],
    message: 'Components receive feature data through props.',
  },
  { target: './src/features', from: './src/components', message: 'Features contain no UI.' },
  {
    target: './src/services',
    from: ['./src/components', './src/features'],
    message: 'Device adapters must not depend on features or UI.',
  },
  {
    target: './src/lib',
    from: ['components', 'features', 'hooks', 'providers', 'services'].map(
      (directory) => `./src/${directory}`,
    ),
    message: 'lib/ is the bottom layer.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 2025, parserOptions: { ecmaVersion: 2025 } },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    // Any log line on the device could contain a secret.
    files: ['index.js', 'app/**', 'src/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/lib/detection/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@/|@?expo|react)', message: 'Detection must run in Node.' }] },
      ],
    },
  },
  {
    files: ['*.config.js', '{dev,scripts,server,test}/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/**', 'server/test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);
