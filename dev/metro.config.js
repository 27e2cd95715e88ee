const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = appConfig.resolver.blockList;
// expo-sqlite runs SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// The transform cache holds the inlined server address, which differs with TIDEMARK_DEV_PORT.
config.cacheVersion = `${config.cacheVersion}-${process.env.TIDEMARK_SERVER_URL}`;

module.exports = config;
