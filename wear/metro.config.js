const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('path');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  projectRoot: __dirname,
  watchFolders: ['src', 'node_modules'].map(name =>
    path.join(__dirname, '..', name),
  ),
});
