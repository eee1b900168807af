import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {ScreenWakeLock} from '.';

/** The library has no reference count, and two scenes overlap during a transition. */
export function createDeviceScreenWakeLock(): ScreenWakeLock {
  let holderCount = 0;
  return {
    acquireLock() {
      holderCount += 1;
      activateKeepAwake();
      return () => {
        holderCount -= 1;
        if (holderCount === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
