import js from '@eslint/js';
import nx from '@nx/eslint-plugin';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { hermesRules } from './tools/eslint/hermesRules.mjs';
import { depConstraints } from './tools/eslint/moduleBoundaries.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const APP_FILES = ['apps/mobile/src/**/*.{ts,tsx}', 'libs/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['dist', 'coverage', '.nx', 'test-results', 'playwright-report', '**/.expo']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended, reactHooks.configs.flat.recommended],
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { '@nx': nx },
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.app.json', './tsconfig.dev.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@nx/enforce-module-boundaries': ['error', { depConstraints }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An implementation of an asynchronous interface uses `async` to reject instead of throwing.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro does not tree-shake. Import the single module.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error', 'jest/no-disabled-tests': 'error' },
  },
);
