import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/tests/**', '**/__tests__/**', '**/*.test.{ts,tsx}', 'e2e/**'];

/** Matches a relative import that climbs out and into one of the folders or files. */
const relative = (names, message) => ({ regex: `^(\\.\\./)+(src/)?(${names.join('|')})(/|$)`, message });
const packages = (names, message) => ({ regex: `^(${names.join('|')})(/|$)`, message });

/** A later entry replaces an earlier one for its files, so each lists all that it bars. */
const bar = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const otherParts = relative(
  ['backend', 'frontend', 'core', 'scripts', 'e2e'],
  'Frontend and backend share only @lotkeeper/core.',
);
const aboveInApp = (...layers) => relative(layers, 'Imports run one way: app → components and hooks → api → core.');
const aboveInServer = (...layers) => relative(layers, 'Imports run one way: routes → services → db → core.');
const axios = packages(['axios'], 'Requests go through the client in src/api.');

const oneWayImports = [
  bar(['core/src/**'], otherParts, { regex: '^(?!zod$|\\.)', message: 'The core is pure: it imports only zod.' }),
  bar(['backend/src/**'], otherParts),
  bar(['backend/src/routes/**'], otherParts, aboveInServer('app', 'server', 'cli', 'db')),
  bar(['backend/src/http/**'], otherParts, aboveInServer('app', 'server', 'cli', 'routes')),
  bar(['backend/src/services/**'], otherParts, aboveInServer('app', 'server', 'cli', 'routes', 'http')),
  bar(['backend/src/db/**'], otherParts, aboveInServer('app', 'server', 'cli', 'routes', 'http', 'services')),
  bar(['frontend/{app,src}/**'], otherParts, axios),
  bar(['frontend/src/{components,hooks}/**'], otherParts, axios, aboveInApp('app')),
  bar(['frontend/src/api/**'], otherParts, aboveInApp('app', 'components', 'hooks')),
  bar(['frontend/src/{store,services,utils}/**'], otherParts, axios, aboveInApp('app', 'components', 'hooks')),
  bar(['frontend/src/theme.ts'], { regex: '^\\.', message: 'The theme depends on nothing else in the app.' }),
];

const COLOUR = '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(/i';
const COLOUR_SETTING = '/([cC]olor|^fill|^stroke)$/';
const NAMED_COLOUR = '/^(white|black|red|green|blue|yellow|orange|purple|gray|grey)$/';

const coloursFromTheme = {
  files: ['frontend/{app,src}/**'],
  ignores: ['frontend/src/theme.ts', ...TESTS],
  rules: {
    'no-restricted-syntax': [
      'error',
      ...[
        `Literal[value=${COLOUR}]`,
        `TemplateElement[value.raw=${COLOUR}]`,
        `Property[key.name=${COLOUR_SETTING}] > Literal[value=${NAMED_COLOUR}]`,
        `JSXAttribute[name.name=${COLOUR_SETTING}] > Literal[value=${NAMED_COLOUR}]`,
      ].map((selector) => ({ selector, message: 'Take colours from src/theme.ts.' })),
    ],
  },
};

export default defineConfig(
  globalIgnores(['**/{dist,.cache,.expo,coverage,test-results,playwright-report}/', 'frontend/{android,ios}/']),
  js.configs.recommended,
  { files: ['frontend/**/*.{js,ts,tsx}'], extends: [expo] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['frontend/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // TypeScript checks these, and knows the .web.ts twins.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // A write that nobody waits for is a write that can be lost.
    files: ['{backend,core}/src/**/*.ts', 'scripts/**/*.ts'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' },
  },
  // Jest's mock factories are hoisted above the imports, so they can only require.
  {
    files: ['frontend/**/*.{ts,tsx}'].flatMap((app) => TESTS.map((tests) => [app, tests])),
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  oneWayImports,
  coloursFromTheme,
);
