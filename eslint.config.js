const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

/** A directory of src/ imports only from the directories after it. */
const LAYERS = [
  'navigation',
  'features',
  'components',
  'hooks',
  'providers',
  'theme',
  'operations',
  'reports',
  'database',
  'services',
  'domain',
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: './src/features', from: './src/features/*/screens/**' },
  { target: './src/!(services)/**', from: './modules' },
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'screenshots/'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc makes these checks, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/{domain,reports,database,operations}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: [...TEST_FILES, 'e2e/**/*.spec.ts'],
    plugins: { jest: jestPlugin },
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect.*', 'captureScreen'] },
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
  {
    files: ['e2e/**/*.spec.ts'],
    settings: { jest: { globalPackage: '@playwright/test' } },
  },
]);
