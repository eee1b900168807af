import {BackHandler} from 'react-native';

import {createDeviceAppLifecycle} from 'services/appLifecycle/deviceAppLifecycle';
import type {HapticPattern} from 'services/haptics';
import {createDataLayerLink} from 'services/watchLink/dataLayerLink';
import NativeWearDataLayer from 'services/watchLink/NativeWearDataLayer';

import NativeWearSystem from '../specs/NativeWearSystem';
import type {Display, WearServices} from '.';
import {createDeviceRecorder} from './deviceRecorder';

/** One pulse for a point, two for a game, and two then a long one for a set. */
const VIBRATION_TIMINGS_MS: Record<HapticPattern, number[]> = {
  point: [0, 70],
  game: [0, 110, 110, 110],
  set: [0, 110, 110, 110, 110, 420],
  undo: [0, 25],
};

function createDeviceDisplay(): Display {
  return {
    isRound: NativeWearSystem.isScreenRound(),
    languageTag: NativeWearSystem.getLanguageTag(),
    isAmbient: () => NativeWearSystem.isAmbient(),
    subscribeToAmbient(listener) {
      const subscription = NativeWearSystem.onAmbientChange(listener);
      return () => subscription.remove();
    },
    subscribeToBack(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}

export function createDeviceServices(): WearServices {
  return {
    appLifecycle: createDeviceAppLifecycle(),
    display: createDeviceDisplay(),
    haptics: {
      playPattern: pattern =>
        NativeWearSystem.vibrate(VIBRATION_TIMINGS_MS[pattern]),
    },
    link: createDataLayerLink(NativeWearDataLayer),
    recorder: createDeviceRecorder(),
    sessionStorage: NativeWearSystem,
    createRandomId: () => NativeWearSystem.createRandomId(),
    subscribeToTicks(listener) {
      const subscription = NativeWearSystem.onTick(listener);
      return () => subscription.remove();
    },
  };
}
