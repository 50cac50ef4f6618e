const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['index.js', 'app/**/*.js', 'src/**/*.js'];
const TEST_FILES = ['**/*.test.js'];

// From the top down. A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['app'],
  ['src/features'],
  ['src/components'],
  ['src/navigation', 'src/settings'],
  ['src/sync'],
  ['src/api', 'src/services', 'src/lib', 'src/theme', 'src/locales'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way. See LAYERS in eslint.config.js.',
}));

const toolingZone = {
  target: ['index.js', 'app', 'src'],
  from: ['dev', 'e2e', 'benchmarks', 'scripts'],
  message: 'The app must build without its development tools.',
};

// Node and Chromium have these, so no test would notice that they fail on a phone.
const MISSING_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const missingHermesApis = [
  ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

const restrictedSyntax = [
  {
    selector: "BinaryExpression[left.property.name=/^(EXPO_)?OS$/][right.value='web']",
    message: 'The app has no browser code. Pass a stand-in from dev/preview.',
  },
  {
    selector:
      "MemberExpression[object.callee.property.name='NumberFormat'][property.name='formatToParts']",
    message: 'Hermes does not implement NumberFormat.formatToParts on iOS.',
  },
];

const lucideBarrel = {
  name: 'lucide-react-native',
  message: "Import 'lucide-react-native/icons/<name>'. The barrel adds 2,200 modules.",
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    // Parsing packages for their exports takes most of the run time, and finds nothing of ours.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: [lucideBarrel] }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, toolingZone] },
      ],
      'no-restricted-properties': ['error', ...missingHermesApis],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,e2e,plugins,scripts,viewer}/**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even if it has none.
    files: ['e2e/**/*.js'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['dev/{fakes,testing}/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
    },
  },
]);
