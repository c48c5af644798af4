const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's sources and node_modules are in the parent of this Expo root.
config.watchFolders = [path.dirname(__dirname)];
// Maven and Playwright replace these directories while Metro runs.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]((core|keyboard-host)[\\/]target|test-results)([\\/]|$)/,
].flat();

module.exports = config;
