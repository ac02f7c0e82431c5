const { readdirSync } = require('node:fs');
const path = require('node:path');

// A layer may import only the layers that follow it. Directories in one layer may import each other.
const layers = [
  ['src/App.tsx'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/libs/hooks'],
  ['src/stores'],
  ['src/services'],
  ['src/api', 'src/libs/utils', 'src/types'],
];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer,
  from: layers.slice(0, index + 1).flat(),
  message:
    'Imports run one way: navigation, screens, components and hooks, stores, services, then api, utils and types.',
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map(
  directory => ({
    target: `src/screens/${directory}`,
    from: 'src/screens',
    except: [`./${directory}`],
    message: 'Move code that two screens share to components/ or libs/.',
  }),
);

const entryPointZones = [
  {
    target: ['index.js', 'src', 'web'],
    from: ['dev', '__tests__'],
    message: 'Release code must not import development or test code.',
  },
  {
    target: [...layers.flat(), 'src/libs'],
    from: 'src/adapters',
    message: 'Only entry points import adapters. Use the adapters context.',
  },
];

const hermesMessage = 'Hermes does not implement this API.';
const colorPattern = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;
const testFiles = ['**/*.test.{ts,tsx}', '__tests__/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import'],
  ignorePatterns: ['/android/', '/ios/', '/server/', '/src/api/', 'dist/'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    // A hint is for controls whose label does not explain the result, not for every label.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.config.js', '.*.js', 'scripts/**', 'e2e/**', '__tests__/**'],
      env: { node: true },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    {
      files: ['index.js', 'src/**', 'web/**'],
      excludedFiles: testFiles,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [...layerZones, ...screenZones, ...entryPointZones],
          },
        ],
      },
    },
    {
      // Node and Chromium implement these APIs, so no test would catch their use.
      files: ['src/**'],
      excludedFiles: testFiles,
      rules: {
        'no-restricted-globals': [
          'error',
          ...['crypto', 'document', 'localStorage', 'sessionStorage'].map(
            name => ({ name, message: hermesMessage }),
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'DurationFormat',
            'ListFormat',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: hermesMessage,
          })),
          { property: 'toSorted', message: hermesMessage },
        ],
      },
    },
    {
      files: ['src/**', 'web/**'],
      excludedFiles: [...testFiles, 'src/libs/theme/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${colorPattern}]`,
            message: 'Define colors in src/libs/theme.',
          },
        ],
      },
    },
    {
      files: ['src/services/**'],
      rules: { 'no-restricted-imports': ['error', 'react'] },
    },
    {
      files: testFiles,
      env: { jest: true },
    },
  ],
};
