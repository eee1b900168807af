import {Linking} from 'react-native';

import type {Links} from '.';

export function createDeviceLinks(): Links {
  return {
    subscribe(listener) {
      Linking.getInitialURL().then(url => url && listener(url));
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
