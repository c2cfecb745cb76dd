import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Top to bottom. A layer imports only from those below it.
const APP_LAYERS = [
  'navigators',
  'screens',
  'components',
  'hooks',
  'sync',
  'api',
  'libs',
  'redux',
  'helpers',
  'assets',
];

const appZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `app/src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((above) => `app/src/${above}`),
  message: 'A layer imports only from the layers below it.',
}));

const zones = [
  ...appZones,
  {
    target: ['app/src/screens', 'app/src/components'],
    from: 'app/src/api',
    message: 'Reach the server through a hook.',
  },
  { target: 'server/src/platform', from: 'server/src/modules', message: 'The platform knows no area.' },
  { target: 'rules/src', from: ['app', 'server', 'viewer'], message: 'Rules depend on nothing else here.' },
  { target: ['app/src', 'viewer/src'], from: 'server', message: 'Share code through rules/.' },
];

const NOT_ON_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property })),
].map((member) => ({ ...member, message: 'A phone runs Hermes, which may lack this.' }));

export default [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'app/android/', 'app/ios/', '*data/', 'test-results/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals['shared-node-browser'] },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.web.js', '.json'] })],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['*.js', '{server,scripts,bench,e2e}/**', '{rules,viewer}/test/**', '{app,viewer}/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['viewer/src/page/**', 'viewer/test/**', 'e2e/**', 'bench/**', '**/*.web.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    rules: {
      'no-console': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['app/src/**/*.js'],
    ignores: ['app/src/assets/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    // The tests and the web build run on V8, so nothing else would notice these.
    files: ['app/src/**/*.js', 'rules/src/**/*.js'],
    ignores: ['**/*.web.js'],
    rules: { 'no-restricted-properties': ['error', ...NOT_ON_HERMES] },
  },
  { files: ['app/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];
