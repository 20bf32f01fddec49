const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['shared'],
  ['store', 'theme'],
  ['db', 'services'],
  ['domain'],
  ['content'],
];

const getSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
  message: 'A layer must not import a higher layer.',
}));

const featureNames = readdirSync('./src/features');
const featureZones = featureNames.map((featureName) => ({
  target: [
    './src/App.tsx',
    './src/navigation',
    ...featureNames
      .filter((name) => name !== featureName)
      .map((name) => `./src/features/${name}`),
  ],
  from: `./src/features/${featureName}`,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './e2e', './benchmarks'],
              message: 'Phone code must not import development code.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'window', 'document', 'localStorage'].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((restriction) => ({
          ...restriction,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'domain/ must not import React or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
