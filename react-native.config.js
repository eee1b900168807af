const iosOnly = {platforms: {android: null}};
const androidOnly = {platforms: {ios: null}};

module.exports = {
  dependencies: {
    '@maplibre/maplibre-react-native': androidOnly,
    '@react-native-google-signin/google-signin': androidOnly,
    'react-native-maps': iosOnly,
    'react-native-watch-connectivity': iosOnly,
  },
};
