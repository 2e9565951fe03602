const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The browser build inlines app.config.js into a cached module, which would keep an earlier release's version.
config.cacheVersion = version;

module.exports = config;
