// Fails if a phone bundle that was exported with source maps holds development code.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|benchmarks)\/|^\/(app|src)\/.*\.test\.js$/;

function readSourcePaths(exportDirectory, platform) {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(process.argv[2], platform);
  // If Metro changed the form of these paths, the pattern would silently match nothing.
  if (!sourcePaths.includes('/src/App.js')) {
    throw new Error(`The ${platform} source map does not list /src/App.js`);
  }

  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentPaths.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from development directories`);
}
