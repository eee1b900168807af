const phoneConfig = require('../babel.config');

// NativeWind's preset would import Reanimated, which the watch does not link.
module.exports = {
  ...phoneConfig,
  presets: ['module:@react-native/babel-preset'],
};
