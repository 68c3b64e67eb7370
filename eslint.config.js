const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'expo-application',
    'expo-localization',
    'expo-splash-screen',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-pdf-renderer',
    'react-native-permissions',
    'react-native-share',
    'react-native-uuid',
    'react-native-vision-camera',
    'react-native-zip-archive',
  ],
  message: 'Only app/services/native/ imports a device library.',
};
const DEVICE_APIS = {
  regex: '^react-native$',
  importNames: ['Alert', 'Linking', 'Share'],
  message: 'Use the injected services.',
};
const BROWSER_AND_NODE_LIBRARIES = {
  regex: '^(react-dom|react-native-web|node:)',
  message: 'Phone code imports no browser or Node library.',
};
const UI_LIBRARIES = {
  regex: '^(@?react|@?redux|@?expo)',
  message: 'data/ imports no React, React Native or Redux.',
};

const HERMES_MESSAGE = 'Hermes lacks this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
];
const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'Worker',
  'crypto',
  'structuredClone',
];
const BROWSER_GLOBALS = ['document', 'localStorage', 'navigator', 'window'];
const NETWORK_GLOBALS = ['WebSocket', 'XMLHttpRequest', 'fetch'];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

function restrictGlobals(names, message) {
  return names.map(name => ({ name, message }));
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'coverage', '**/.expo']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^react\\u0000?$', '^react-native\\u0000?$', '^@?\\w'],
            ['^@(app|data|test)/'],
            ['^\\.'],
          ],
        },
      ],
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**', 'data/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./app', './data'],
              from: ['./bench', './dev', './scripts', './test'],
            },
            { target: './data', from: './app' },
            {
              target: ['components', 'hooks', 'redux', 'services', 'theme'].map(
                directory => `./app/${directory}`,
              ),
              from: './app/features',
            },
            {
              target: './app/features',
              from: './app/features/*/screens/**',
              message: 'Only app/navigation/ imports a screen.',
            },
            {
              target: ['./app/*', './app/!(services)/**', './app/services/*'],
              from: './app/services/native',
              message: 'Only index.js imports app/services/native/.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(restriction => ({
          ...restriction,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(MISSING_HERMES_GLOBALS, HERMES_MESSAGE),
        ...restrictGlobals(BROWSER_GLOBALS, 'Browser code belongs in dev/.'),
        ...restrictGlobals(NETWORK_GLOBALS, 'The app uses no network.'),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Browser code belongs in dev/.',
        },
      ],
      ...restrictImports(
        BROWSER_AND_NODE_LIBRARIES,
        DEVICE_LIBRARIES,
        DEVICE_APIS,
      ),
    },
  },
  {
    // An inline `require` is React Native's way to defer a module's evaluation.
    files: ['app/features/spreadsheets/loadFileReader.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/services/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(BROWSER_AND_NODE_LIBRARIES),
  },
  {
    files: ['data/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      BROWSER_AND_NODE_LIBRARIES,
      DEVICE_LIBRARIES,
      UI_LIBRARIES,
    ),
  },
]);
