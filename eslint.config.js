const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** An import only ever points down this list. */
const LAYERS = [
  'app',
  'src/entry',
  'src/components',
  'src/runtime',
  'src/stores',
  'src/services',
  'src/db',
  'src/device',
  'src/i18n',
  'src/theme',
  'src/lib',
  'src/types',
];
const TOOLING = ['dev', 'scripts', 'bench', 'test', 'e2e'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const zones = [
  ...LAYERS.map((target, depth) => ({ target, from: [...LAYERS.slice(0, depth), 'server', ...TOOLING] })),
  { target: 'src/components/ui', from: 'src/components', except: ['./ui'] },
  { target: 'server', from: 'src', except: ['./types', './lib'] },
  { target: 'server', from: ['app', ...TOOLING] },
];

const trapsASwitch = {
  name: 'react-native',
  importNames: ['Alert', 'Modal', 'Button', 'Switch', 'Pressable', 'TouchableOpacity', 'TouchableHighlight'],
  message: 'A switch user cannot reach this or cannot leave it. Use components/ui.',
};
const wholeLibrary = { name: 'date-fns', message: 'Import the one function, as in date-fns/subDays.' };

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // TypeScript checks these.
    rules: { 'import/namespace': 'off', 'import/default': 'off', 'import/no-named-as-default-member': 'off' },
  },
  { files: ['scripts/web/offline.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['scripts/web/updateLanguages.js'],
    languageOptions: { globals: { ...globals.serviceworker, LANGUAGE_FILES: 'readonly' } },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'no-restricted-syntax': ['error', { selector: 'ClassDeclaration', message: 'Use plain functions.' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'max-lines': ['error', 240],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      // Whatever is logged could hold a user's words.
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [trapsASwitch, wholeLibrary] }],
      'no-restricted-properties': [
        'error',
        ...[
          ...['Segmenter', 'DisplayNames', 'Locale', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
            object: 'Intl',
            property,
          })),
          { property: 'toSorted' },
          { property: 'groupBy' },
          { property: 'fromAsync' },
        ].map((missing) => ({ ...missing, message: 'Hermes does not have it.' })),
      ],
    },
  },
  {
    files: ['src/{services,db,stores,lib,types}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [wholeLibrary],
          patterns: [
            { regex: '^(react|@?expo)', message: 'This layer is plain TypeScript: hand the device in.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|detail|body|hint|cue|placeholder|aria-label)$/] > Literal',
          message: 'Text on a screen comes from i18next.',
        },
      ],
    },
  },
]);
