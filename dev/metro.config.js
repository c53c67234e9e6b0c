const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and packages are one level above this project root.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/]node_modules[\\/]/,
  /[\\/](test-results|playwright-report)[\\/]/,
];

module.exports = config;
