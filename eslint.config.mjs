import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', 'test/**'];

/** Each directory of `src`, with the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'styles', 'i18n', 'domain'],
  screens: ['navigation/routes.js', 'stores', 'components', 'styles', 'i18n', 'domain'],
  components: ['styles', 'i18n', 'domain'],
  stores: ['sync', 'reports', 'database', 'api', 'i18n', 'domain'],
  sync: ['database', 'api', 'domain'],
  reports: ['database', 'styles', 'i18n', 'domain'],
  database: ['domain'],
  api: ['domain'],
  styles: [],
  i18n: ['api/ApiError.js', 'domain'],
  domain: [],
  platform: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths].map((path) => `./${path}`),
  })),
  { target: './src/App.js', from: './src/platform' },
  { target: ['./src', './index.js'], from: ['./dev', './test', './server'] },
];

const HERMES_GLOBALS = Object.fromEntries(
  `__DEV__ AbortController Headers Request Response TextDecoder TextEncoder URL URLSearchParams
   cancelAnimationFrame clearInterval clearTimeout console queueMicrotask requestAnimationFrame
   setInterval setTimeout`
    .split(/\s+/)
    .map((name) => [name, 'readonly']),
);

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPER_CALL =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]';

export default [
  { ignores: ['android', 'ios', 'build', 'server', 'dev/.data', '**/*.d.ts'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',

      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    ignores: TEST_FILES,
    languageOptions: { globals: HERMES_GLOBALS },
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: 'Hermes has no iterator helpers.' },
        {
          selector:
            "ClassBody:has(PrivateIdentifier) CallExpression[callee.name='makeAutoObservable']",
          message:
            'Babel compiles #private members to properties that it cannot annotate. Use makeObservable.',
        },
      ],
    },
  },
  {
    files: ['src/platform/**', 'index.js'],
    languageOptions: { globals: { btoa: 'readonly', fetch: 'readonly', process: 'readonly' } },
  },
  {
    files: ['*.config.{js,mjs}', 'scripts/**', 'dev/**', 'benchmarks/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/**', 'test/browser/**', 'benchmarks/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
];
