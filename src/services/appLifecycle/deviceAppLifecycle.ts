import {AppState} from 'react-native';

import type {AppLifecycle} from '.';

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => {
        // iOS is `inactive` under system prompts, with the app still visible.
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
