const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(path.join(__dirname, '..'));

config.resolver.platforms = ['web'];
// Without this, fonts and images outside dev/ are not found.
config.transformer.publicPath = '/assets/?unstable_path=.';

// React Native itself becomes its web twin. No module of ours and no device library is replaced:
// index.ts hands the stand-ins in.
config.resolver.resolveRequest = (context, name, platform) => {
  // Only expo-font's server half uses it.
  if (name === 'node:async_hooks') return { type: 'empty' };
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    name === 'react-native' ? 'react-native-web' : name,
    platform,
  );
};

module.exports = config;
