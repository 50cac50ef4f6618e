const SCREEN_TESTS = '\\.screen\\.test\\.js$';
const ADAPTER_TESTS = 'src/services/.*\\.test\\.js$';
const SERVER_TESTS = '\\.server\\.test\\.js$';

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/viewer'];

const nodeProject = {
  roots,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: [SCREEN_TESTS, ADAPTER_TESTS, SERVER_TESTS],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testRegex: SERVER_TESTS,
      globalSetup: '<rootDir>/dev/testing/startTestServer.js',
      globalTeardown: '<rootDir>/dev/testing/stopTestServer.js',
    },
    ...['ios', 'android'].map((platform) => ({
      roots,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.screen.test.js', '**/src/services/**/*.test.js'],
    })),
  ],
};
