import js from '@eslint/js';
import globals from 'globals';

function forbidImports(files, group, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const TEST_CODE = ['**/test/**', '**/dev/**'];

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: { eqeqeq: 'error', 'no-shadow': 'error', 'no-var': 'error', 'prefer-const': 'error' },
  },
  forbidImports(['src/**'], TEST_CODE, 'Production code must not import test or development code.'),
  forbidImports(
    ['src/services/**', 'src/sync/**'],
    [...TEST_CODE, '**/routes/**', '**/middleware/**'],
    'Services must not depend on the HTTP layer.',
  ),
  forbidImports(
    ['src/repositories/**'],
    [...TEST_CODE, '**/routes/**', '**/middleware/**', '**/services/**'],
    'Repositories must not depend on services or the HTTP layer.',
  ),
];
