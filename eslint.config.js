import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/tests/**', '**/__tests__/**', '**/*.test.{ts,tsx}', 'e2e/**'];

/** Matches an import that climbs out, or starts from `@/`, and goes into one of the folders or files. */
const into = (names, message) => ({ regex: `^(@/|(\\.\\./)+(src/)?)(${names.join('|')})(/|$)`, message });
const packages = (names, message) => ({ regex: `^(${names.join('|')})(/|$)`, message });

/** A later entry replaces an earlier one for its files, so each lists all that it bars. */
const bar = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const otherParts = into(
  ['backend', 'frontend', 'core', 'scripts', 'e2e'],
  'Frontend and backend share only @lotkeeper/core.',
);

// Each may import only those before it. A folder that is missing here would be held to nothing.
const SUBJECTS =
  'mail dealers lots vehicles ledger assignments requests accounts statements reports exports imports site'.split(' ');
const unlisted = readdirSync(new URL('backend/src/services', import.meta.url), { withFileTypes: true }).find(
  (entry) => entry.isDirectory() && !SUBJECTS.includes(entry.name),
);
if (unlisted) throw new Error(`Give services/${unlisted.name} its place in SUBJECTS.`);

const aboveInServer = (...layers) =>
  into(['app', 'server', 'cli', 'jobs', 'commands', ...layers], 'Imports run one way: routes → services → db → core.');
const inServices = [otherParts, aboveInServer('routes', 'http')];
const subjectOrder = `Subjects import one way: ${SUBJECTS.toReversed().join(' → ')}.`;
const serverImports = [
  bar(['backend/src/**'], otherParts),
  bar(['backend/src/routes/**'], otherParts, aboveInServer('db')),
  bar(['backend/src/http/**'], otherParts, aboveInServer('routes')),
  bar(['backend/src/services/**'], ...inServices),
  bar(['backend/src/services/*.ts'], ...inServices, {
    regex: `^\\./(${SUBJECTS.join('|')})/`,
    message: 'What all subjects share imports none of them.',
  }),
  ...SUBJECTS.slice(0, -1).map((subject, place) =>
    bar([`backend/src/services/${subject}/**`], ...inServices, into(SUBJECTS.slice(place + 1), subjectOrder)),
  ),
  bar(['backend/src/db/**'], otherParts, aboveInServer('routes', 'http', 'services')),
];

const aboveInApp = (...layers) => into(layers, 'Imports run one way: app → components and hooks → api → core.');
const otherRoles = (...roles) => into(roles, 'Screens import one way: admin → manager → common, and dealer → common.');
const viaAlias = { regex: '^(\\.\\./)+src/', message: 'Write @/ for frontend/src.' };
const inApp = [otherParts, viaAlias, packages(['axios'], 'Requests go through the client in src/api.')];
const appImports = [
  bar(['frontend/{app,src}/**'], ...inApp),
  bar(['frontend/app/{auth,common,routes}/**'], ...inApp, otherRoles('admin', 'manager', 'dealer')),
  bar(['frontend/app/dealer/**'], ...inApp, otherRoles('admin', 'manager')),
  bar(['frontend/app/manager/**'], ...inApp, otherRoles('admin', 'dealer')),
  bar(['frontend/app/admin/**'], ...inApp, otherRoles('dealer')),
  bar(['frontend/src/{components,hooks}/**'], ...inApp, aboveInApp('app')),
  bar(['frontend/src/api/**'], otherParts, aboveInApp('app', 'components', 'hooks')),
  bar(['frontend/src/{store,services,utils}/**'], ...inApp, aboveInApp('app', 'components', 'hooks')),
  bar(['frontend/src/theme.ts'], { regex: '^(\\.|@/)', message: 'The theme depends on nothing else in the app.' }),
];

const coreImports = bar(['core/src/**'], otherParts, {
  regex: '^(?!zod$|\\.)',
  message: 'The core is pure: it imports only zod.',
});

const onlyWhatHermesHas = {
  files: ['core/src/**', 'frontend/{app,src}/**'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
      ].map((missing) => ({ ...missing, message: "Hermes, the phone app's engine, lacks it." })),
    ],
  },
};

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
  coreImports,
  serverImports,
  appImports,
  onlyWhatHermesHas,
  coloursFromTheme,
);
