// Reads the source maps of an `expo export` and fails if a bundle holds development code.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

const [outputDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
  if (!sources.includes('/App.jsx')) {
    throw new Error(`The ${platform} source maps in ${bundleDirectory} do not list /App.jsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
