const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// The app's source is in the parent directory.
config.watchFolders = [path.dirname(__dirname)];
// The browser builds of SQLite and Skia are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
