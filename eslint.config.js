const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Production code must not import from dev/.' };
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-|nativewind|zustand|@tanstack)',
  message: 'services/ and db/ must not import React, React Native or Expo.',
};
const ADAPTER_IMPORTS = {
  regex: '/platform/',
  allowTypeImports: true,
  message: 'Receive platform adapters through Dependencies; import only their types.',
};

/** Imports point one way: components, hooks, services, db. */
function restrictImports(files, upperLayers, ...otherPatterns) {
  const layerPatterns = upperLayers.map((layer) => ({
    regex: `^\\.{1,2}/(.*/)?${layer}/`,
    message: `This layer must not import from ${layer}/.`,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...layerPatterns, ...otherPatterns] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores([
    'ios',
    'android',
    '**/dist',
    '**/.expo',
    '**/.build',
    'dev/public',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An adapter over a synchronous API is `async` so that its errors become rejections.
      '@typescript-eslint/require-await': 'off',
      'no-empty': 'error',
    },
  },
  restrictImports(['index.tsx', '{src,desktop,modules}/**/*.{ts,tsx}'], []),
  restrictImports(['src/components/**'], [], ADAPTER_IMPORTS),
  restrictImports(['src/{hooks,store}/**'], ['components'], ADAPTER_IMPORTS),
  restrictImports(['src/services/**'], ['components', 'hooks', 'store'], ADAPTER_IMPORTS, FRAMEWORK_IMPORTS),
  restrictImports(['src/db/**'], ['components', 'hooks', 'store', 'services', 'platform'], FRAMEWORK_IMPORTS),
  {
    files: ['index.tsx', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }],
    },
  },
]);
