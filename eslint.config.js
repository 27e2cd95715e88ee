const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const hermesRules = require('./eslint.hermes.config');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'context', 'stores', 'services', 'domain'];
const PRODUCT_PATHS = [...LAYERS, 'config', 'App.jsx'];

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: PRODUCT_PATHS, from: 'platform', message: 'Adapters come from the entry point.' },
  { target: [...PRODUCT_PATHS, 'platform', 'index.js'], from: ['dev', 'test', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'server/.venv', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedZones }],
      // Parses every imported package, and `import/named` already finds missing exports.
      'import/namespace': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [...LAYERS, 'config', 'platform']
      .map((directory) => `${directory}/**`)
      .concat('App.jsx', 'index.js'),
    rules: hermesRules,
  },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'axios'] }] },
  },
  {
    files: ['app/**', 'components/**'],
    rules: { 'no-restricted-imports': ['error', 'axios', 'expo-sqlite'] },
  },
  {
    files: ['*.config.js', 'dev/**', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
