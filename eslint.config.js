import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const forbid = (regex, message) => ({ regex, message });

const TOOLING = forbid(
  '(^|/)\\.\\./(dev|test|bench)/',
  'The product must work without dev/, test/ and bench/.',
);
const OTHER_WORKSPACES = forbid(
  '^@downstage/(mobile|web|server)|(^|/)\\.\\./(apps|packages)/|(^|/)\\.\\./(mobile|web|server|core|client)/src/',
  'Imports run one way, by package name: apps, then client, then core.',
);
const ADAPTERS = forbid('^\\.\\.?/(.*/)?services(/|$)', 'Only the native entry imports src/services/.');
const NATIVE_LIBRARIES = forbid(
  '^(react-native-(nitro|keychain|keyevent|pdf|blob-util|share|track-player|webview)|@dr\\.pogodin/|@sayem314/|' +
    '@react-native-(async-storage|clipboard|documents)/|@react-native-community/netinfo)',
  'Only src/services/ imports this library. Screens take it from useDevice().',
);
const ICON_BARREL = forbid(
  '^lucide-react-native$',
  'Import lucide-react-native/icons/<name>: the barrel adds 1.8 MB.',
);

const boundary = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, OTHER_WORKSPACES, ...patterns] }] },
});

const NOT_ON_HERMES = 'Hermes lacks this, or has only part of it.';
const HERMES_GAPS = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'crypto', 'structuredClone', 'Worker', 'URL', 'URLSearchParams', 'Buffer']
      .concat('window', 'document', 'localStorage', 'MessageChannel')
      .map((name) => ({ name, message: NOT_ON_HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: NOT_ON_HERMES },
    { property: 'groupBy', message: NOT_ON_HERMES },
    { property: 'throwIfAborted', message: NOT_ON_HERMES },
    { object: 'AbortSignal', message: NOT_ON_HERMES },
    { property: 'localeCompare', message: 'It can stall Android for seconds. Compare folded text.' },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist/', '.data/', 'test-results/', 'playwright-report/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['apps/{mobile,web}/src/**', 'packages/client/src/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  boundary(
    'packages/core/src',
    forbid('^(?!\\.|zod$|papaparse$|fast-deep-equal$|@exodus/bytes/)', 'Core has no UI and no I/O.'),
  ),
  boundary(
    'packages/client/src',
    forbid('^(node:|react-native|react-dom)', 'Client runs on the phone and the website.'),
  ),
  boundary('apps/server/src', forbid('^@downstage/client', 'The server uses only core.')),
  boundary('apps/web/src'),
  boundary('apps/mobile/src', ADAPTERS, NATIVE_LIBRARIES, { ...ICON_BARREL, allowTypeImports: true }),
  boundary('apps/mobile/src/services'),
  {
    files: ['packages/*/src/**', 'apps/mobile/src/**', 'apps/mobile/index.js'],
    ignores: TESTS,
    rules: HERMES_GAPS,
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Core takes its clock and ids as arguments.',
        },
      ],
    },
  },
);
