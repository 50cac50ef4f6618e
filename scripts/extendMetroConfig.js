const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

const { buildPage } = require('../viewer/build/buildPage');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const IGNORED_DIRECTORIES = ['server', 'dist', 'dev/dist', 'screenshots', 'test-results'];

function buildDirectoryPattern(directory) {
  const prefix = path.join(REPOSITORY_ROOT, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Adds the settings that both Expo project roots need: the repository, and dev/. */
function extendMetroConfig(config) {
  // The app imports the viewer's page as an asset, so it must be current before Metro starts.
  buildPage();

  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.assetExts.push('html');
  config.resolver.blockList = [
    config.resolver.blockList,
    IGNORED_DIRECTORIES.map(buildDirectoryPattern),
  ].flat();

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    // The default is 14 on the phone, while a browser uses 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { extendMetroConfig };
