import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**', '**/vitest.config.ts'];
const SOURCE = [
  '{apps,packages}/*/src/**/*.{ts,tsx}',
  'apps/mobile/{App.tsx,index.ts}',
  '{bench,checks}/**/*.ts',
];

const forbidImports = (...group) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ group, message: 'See docs/architecture.md.' }] },
  ],
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/']),
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      // TypeScript checks these faster, and with the real resolution rules.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@vena,@}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...Object.assign(
        {},
        ...typescript.configs.recommendedTypeChecked.map(config => config.rules)
      ),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-console': 'error',
    },
  },
  { files: ['{bench,checks}/**'], rules: { 'no-console': 'off' } },
  { files: ['packages/core/**'], rules: forbidImports('@vena/*') },
  { files: ['packages/{reader,coach}/**'], rules: forbidImports('@vena/*', '!@vena/core') },
  { files: ['apps/mobile/**'], rules: forbidImports('@vena/*', '!@vena/core') },
  {
    files: ['apps/mobile/**/__tests__/**', 'apps/mobile/jest*'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/{constants,theme}/**', ...TESTS],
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
  prettier,
]);
