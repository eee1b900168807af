const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = {
  ...getDefaultConfig(__dirname),
  // Babel inlines this variable, and Metro's cache does not otherwise depend on it.
  cacheVersion: `server:${process.env.RALLYCALL_SERVER_URL}`,
};

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
