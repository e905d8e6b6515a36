const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
// Metro serves stale files from any directory that it does not watch.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
