const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app bundles the seed pictures under server/; the rest of that directory holds no modules.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/](\.\w+|data)([\\/]|$)/,
  /[\\/](dev[\\/]data|screenshots|test-results)[\\/]/,
];

module.exports = config;
