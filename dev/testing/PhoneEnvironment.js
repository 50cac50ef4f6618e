const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's Jest environment, with real HTTP and a directory for the fake file services. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Not in setup(), which runs after the setup files that read it.
    this.global.nodeFetch = fetch;
  }

  async setup() {
    await super.setup();
    this.fileDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'cartera-test-'));
    this.global.process.env.TEST_FILE_DIRECTORY = this.fileDirectory;
  }

  async teardown() {
    await fs.rm(this.fileDirectory, { recursive: true, force: true, maxRetries: 3 });
    await super.teardown();
  }
};
