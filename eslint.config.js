import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Ordered from top to bottom. A directory may import from its own layer and from the layers below.
const LAYERS = [
  ['dev', 'scripts', 'benchmarks', '__tests__', 'functions'],
  ['adapters'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['contexts'],
  ['services'],
  ['api'],
  ['domain'],
  ['utils', 'constants', 'data', 'locales'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run downwards through LAYERS in eslint.config.js.',
}));

const entryZones = [
  { target: 'index.js', from: LAYERS[0], message: 'Production code never imports dev tooling.' },
  {
    target: 'App.js',
    from: [...LAYERS[0], 'adapters'],
    message: 'App receives adapters as a prop.',
  },
  {
    target: 'functions',
    from: LAYERS.slice(1).flat(),
    message: 'functions/ is deployed without the rest of the repository.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Iterator', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    { property: 'localeCompare', message: 'Hermes constructs a collator for every call.' },
  ],
};

export default defineConfig([
  globalIgnores(['**/build/', 'android/', 'ios/', '**/.expo/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      curly: ['error', 'all'],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      // These rules parse every imported package, which multiplies the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'App.js', `{${LAYERS.slice(1).flat().join(',')}}/**`],
    rules: hermesRules,
  },
  {
    files: ['*.config.{js,cjs}', `{${LAYERS[0].join(',')}}/**`],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);
