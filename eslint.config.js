import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const forbidImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const importsUpward = (layers, index) => ({
  regex: `^(@/|(\\.\\./)+)(${layers.slice(0, index).flat().join('|')})(/|$)`,
  message: `Imports run one way: ${layers.map((layer) => layer.join(', ')).join(' → ')}.`,
});

/** Each layer may import from its own folders and the layers after it, never from one before. */
const layered = (root, layers, everywhere, byFolder = {}) =>
  layers.map((folders, index) =>
    forbidImports(
      folders.map((folder) => `${root}/${folder}/**`),
      [
        ...(index > 0 ? [importsUpward(layers, index)] : []),
        ...everywhere,
        ...(byFolder[folders[0]] ?? []),
      ],
    ),
  );

const appsStayApart = {
  regex: '^@crew-meetup/(server|mobile)|^(\\.\\./)+(apps/)?(server|mobile)/',
  message: 'The apps share code through @crew-meetup/shared only.',
};
const heavyBarrels = {
  regex: '^(date-fns|@expo-google-fonts/[^/]+)$',
  message: 'Import by subpath: Metro bundles the whole package otherwise.',
};

const noReact = { regex: '^react$', message: 'sync/ starts and stops without React.' };
const onlyThroughHooks = [
  { regex: '^@/services/(api|socket)$', message: 'Components call hooks, never the API.' },
  {
    regex: '^@/hooks/account$',
    importNames: ['useAccount'],
    message: 'Components call a resource’s hooks.',
  },
];

const serverLayers = [
  ['commands'],
  ['demo'],
  ['http'],
  ['realtime'],
  ['jobs'],
  ['features'],
  ['adapters'],
  ['db'],
];
/** What spans subjects comes before them, so no two folders import each other. */
const featureOrder = [
  'own-data',
  'sessions',
  'me',
  'safety',
  'home',
  'verification',
  'withdrawal',
  'thread',
  'hangs',
  'community',
  'membership',
  'notices',
  'presence',
  'shown',
  'staff-log',
  'accounts',
  'service',
];
const featureFolders = readdirSync(new URL('apps/server/src/features', import.meta.url), {
  withFileTypes: true,
}).filter((entry) => entry.isDirectory());
for (const { name } of featureFolders) {
  if (!featureOrder.includes(name))
    throw new Error(`Give features/${name} a place in featureOrder.`);
}
const belowEntryPoints = importsUpward(serverLayers, serverLayers.flat().indexOf('features'));

const NOT_ON_HERMES = 'The phone’s JavaScript engine lacks it, though Node and browsers have it.';
const OUTSIDE_TEXT = 'JSXElement[openingElement.name.name!="Text"]';
const phonesLack = {
  'no-restricted-properties': [
    'error',
    ...[
      ['toSorted'],
      ['groupBy'],
      ['fromAsync', 'Array'],
      ['try', 'Promise'],
      ['escape', 'RegExp'],
    ].map(([property, object]) => ({ object, property, message: NOT_ON_HERMES })),
  ],
  'no-restricted-globals': [
    'error',
    ...['Intl', 'Iterator', 'FinalizationRegistry', 'crypto', 'document', 'localStorage'].map(
      (name) => ({ name, message: NOT_ON_HERMES }),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Literal[regex.flags=/v/]',
      // Iterator helpers, as in `map.values().filter(…)`.
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
    ].map((selector) => ({ selector, message: NOT_ON_HERMES })),
    {
      selector: `${OUTSIDE_TEXT} > JSXText[value=/\\S|^ +$/], ${OUTSIDE_TEXT} > JSXExpressionContainer > Literal[value=type(string)]`,
      message: 'A phone draws text only inside <Text>.',
    },
  ],
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.*',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['packages/shared/src/**', 'apps/server/src/**', 'apps/mobile/**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/**/*.js', 'bench/app/bare/*.js', '**/*.cjs', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/shared/src/**', 'apps/mobile/**/*.{ts,tsx}'],
    ignores: ['**/test/**', '**/*.web.*'],
    rules: phonesLack,
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  forbidImports(
    ['packages/shared/src/**'],
    [appsStayApart, { regex: '^node:', message: 'The shared package does no I/O.' }],
  ),
  layered('apps/server/src', serverLayers, [appsStayApart]),
  layered(
    'apps/server/src/features',
    featureOrder.map((folder) => [folder]),
    [appsStayApart, belowEntryPoints],
  ),
  {
    ...forbidImports(
      ['apps/server/src/features/*.ts'],
      [
        appsStayApart,
        belowEntryPoints,
        {
          regex: '^\\./[^/]+/',
          message: 'Every subject imports these files, so they import none.',
        },
      ],
    ),
    ignores: ['**/{handlers,create-context}.ts'],
  },
  {
    files: ['apps/mobile/sync/**'],
    rules: {
      'no-restricted-syntax': [
        ...phonesLack['no-restricted-syntax'],
        ...[
          'VariableDeclaration[kind="let"]',
          'VariableDeclaration > VariableDeclarator > :matches(NewExpression, CallExpression)',
        ].map((state) => ({
          selector: `:matches(Program, ExportNamedDeclaration) > ${state}`,
          message:
            'State in sync/ belongs to the function that starts it, so that it goes with the account.',
        })),
      ],
    },
  },
  layered(
    'apps/mobile',
    [
      ['demo'],
      ['app'],
      ['components'],
      ['hooks'],
      ['sync'],
      ['stores'],
      ['services'],
      ['lib', 'theme', 'locales', 'constants', 'types'],
    ],
    [appsStayApart, heavyBarrels],
    { components: onlyThroughHooks, sync: [noReact] },
  ),
);
