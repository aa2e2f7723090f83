const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Forbids relative imports that pass through one of `directories`. */
function forbidDirectories(directories, message) {
  return { regex: `^\\.{1,2}/(.*/)?(${directories.join('|')})(/|$)`, message };
}

const NO_DEV_CODE = forbidDirectories(
  ['dev', 'test'],
  'Production code cannot import dev tooling.',
);
const NO_SERVER_CODE = {
  regex: '^(firebase-admin|firebase-functions|node:)|^(\\.\\./)+functions/',
  message: 'This code runs on the phone.',
};
const NO_FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only src/services imports firebase.' };
const NO_ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': the index adds 2.7 MB to the bundle.",
};
const APP_PATTERNS = [NO_DEV_CODE, NO_SERVER_CODE, NO_ICON_INDEX];
const DIRECTION = 'Imports point one way: screens, stores, services, domain.';

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const NO_PREVIEW_BRANCHES = [
  { selector: "Identifier[name='__DEV__']", message: 'Pass a stand-in from dev/index.ts instead.' },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'What the browser preview needs lives in dev/.',
  },
];
const NO_HEX_COLOUR = {
  selector: 'Literal[value=/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/i]',
  message: 'Take colours from src/theme.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.dev-data/', 'test-results/', 'ios/', 'android/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      // TypeScript and the test runners report undefined names.
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|mp4|ttf)$'] }],
    },
  },
  {
    // A jest.mock factory cannot use imports.
    files: ['**/*.js', '**/*.test.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },

  // For a given file, a later entry replaces the patterns of an earlier one.
  restrictImports(['index.ts', 'src/**'], [...APP_PATTERNS, NO_FIREBASE]),
  restrictImports(
    ['src/components/**'],
    [
      ...APP_PATTERNS,
      NO_FIREBASE,
      forbidDirectories(['screens', 'stores', 'services'], 'Components take props.'),
    ],
  ),
  restrictImports(
    ['src/stores/**'],
    [
      ...APP_PATTERNS,
      NO_FIREBASE,
      forbidDirectories(['screens', 'navigation', 'components'], DIRECTION),
    ],
  ),
  restrictImports(
    ['src/services/**'],
    [...APP_PATTERNS, forbidDirectories(['screens', 'navigation', 'stores'], DIRECTION)],
  ),
  restrictImports(
    ['packages/**'],
    [
      NO_DEV_CODE,
      NO_SERVER_CODE,
      NO_FIREBASE,
      { regex: '^(react|expo)|^(\\.\\./)+src/', message: 'The domain package is pure TypeScript.' },
    ],
  ),
  restrictImports(['functions/src/**'], [NO_DEV_CODE, NO_FIREBASE]),

  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...NO_PREVIEW_BRANCHES, NO_HEX_COLOUR] },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...NO_PREVIEW_BRANCHES] },
  },
);
