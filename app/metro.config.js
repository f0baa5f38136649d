const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's default is the workspace, but both native projects ask for `index` from this folder.
config.server.unstable_serverRoot = __dirname;

module.exports = config;
