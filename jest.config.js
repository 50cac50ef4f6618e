const SCREEN_TESTS = '\\.screen\\.test\\.js$';
const ADAPTER_TESTS = 'src/services/.*\\.test\\.js$';
const SERVER_TESTS = '\\.server\\.test\\.js$';

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/viewer'];

// Jest starts it once, however many of the selected projects name it.
const testServer = {
  globalSetup: '<rootDir>/dev/testing/startTestServer.js',
  globalTeardown: '<rootDir>/dev/testing/stopTestServer.js',
};

const nodeProject = {
  roots,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!(numfmt|saxen|uuid)/)'],
};

function buildPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformedPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

  return {
    ...testServer,
    roots,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.screen.test.js', '**/src/services/**/*.test.js'],
    testEnvironment: '<rootDir>/dev/testing/PhoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/dev/testing/setUpNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTestingLibrary.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', '(?!(@shopify/flash-list|lucide-react-native|uuid|'),
      ...otherIgnorePatterns,
    ],
    moduleNameMapper: {
      '\\.(css|html)$': '<rootDir>/dev/testing/emptyModule.js',
      // The compiled copy would load a second instance of the gesture handler.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: [SCREEN_TESTS, ADAPTER_TESTS, SERVER_TESTS],
    },
    { ...nodeProject, ...testServer, displayName: 'server', testRegex: SERVER_TESTS },
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
  ],
};
