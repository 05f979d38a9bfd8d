import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

// In both lists, a directory imports only from the directories after it.
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'].map(name => `src/${name}`);
const FEATURES = [
  'backup',
  'report',
  'insights',
  'journal',
  'reminders',
  'prescriptions',
  'doses',
  'medications',
  'schedules',
  'heartRate',
  'notes',
  'labelLookup',
  'profile',
].map(name => `src/features/${name}`);

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const buildOrderZones = directories =>
  directories.slice(1).map((target, index) => ({
    target,
    from: directories.slice(0, index + 1),
    message: `${target} imports only the directories listed after it in eslint.config.mjs.`,
  }));

const DIRECTION_ZONES = [
  ...buildOrderZones(LAYERS),
  ...buildOrderZones(FEATURES),
  { target: [...LAYERS, 'dev'], from: 'src/native', message: 'Only index.js imports src/native.' },
  {
    target: 'src/native',
    from: ['src/app', 'src/screens', 'src/widgets'],
    message: 'src/native imports only src/features and src/shared.',
  },
  {
    target: ['src', 'index.js'],
    from: ['benchmarks', 'dev', 'test'],
    message: 'The app must not import development code.',
  },
];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'vendor',
    '**/build',
    'coverage',
    'playwright-report',
    'test-results',
  ]),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.js', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: DIRECTION_ZONES },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>. Metro evaluates every module of the index.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use services.clock.getNow.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
    },
  },
);
