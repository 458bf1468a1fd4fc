import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const SCREENS = ['apps/mobile/{app,components}/**'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const upward = (...names) => ({
  group: names.flatMap((name) => [`@alumni/${name}`, `@alumni/${name}/*`]),
  message: 'Imports point from apps to the contract to the checker, never back or sideways.',
});
const APPS = ['mobile', 'console', 'server'];
const serverOnly = {
  group: ['@alumni/text-check/server', 'node:*'],
  message: 'This code also runs on a phone or in a browser.',
};
const consoleOnly = { group: ['@alumni/contract/console'], message: 'The app has no moderator routes.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'data-demo', 'test-results', 'playwright-report']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.strict.slice(1)] },
  {
    rules: {
      // The compiler checks these, and the import plugin takes minutes to do it again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['apps/server/**'], rules: forbid(upward('mobile', 'console')) },
  {
    files: ['apps/server/src/platform/**'],
    ignores: TESTS,
    rules: forbid(upward('mobile', 'console'), {
      group: ['**/features/**'],
      message: 'The platform knows nothing of features.',
    }),
  },
  { files: ['apps/console/src/**'], ignores: TESTS, rules: forbid(upward(...APPS), serverOnly) },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbid(upward(...APPS), serverOnly, consoleOnly),
  },
  { files: ['packages/contract/src/**'], ignores: TESTS, rules: forbid(upward(...APPS), serverOnly) },
  { files: ['packages/{text-check,palette}/**'], rules: forbid(upward(...APPS, 'contract')) },
  {
    files: SCREENS,
    ignores: TESTS,
    rules: {
      ...forbid(upward(...APPS), serverOnly, consoleOnly, {
        group: ['axios', '@/services/api', '@/services/http'],
        message: 'Screens reach the server through hooks.',
      }),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Take colours from the palette.',
        },
      ],
    },
  },
);
