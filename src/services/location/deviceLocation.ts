import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';

import type {Location, LocationResult} from '.';

const LOCATION_TIMEOUT_MS = 20_000;
const MAX_LOCATION_AGE_MS = 60_000;

/** Android 12 ignores a request for precise location that omits approximate location. */
const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? ['ios.permission.LOCATION_WHEN_IN_USE']
    : [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ];

function readLocation(enableHighAccuracy: boolean): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude}}) =>
        resolve({status: 'located', coordinates: {latitude, longitude}}),
      ({code, PERMISSION_DENIED}) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy,
        timeout: LOCATION_TIMEOUT_MS,
        maximumAge: MAX_LOCATION_AGE_MS,
      },
    ),
  );
}

export function createDeviceLocation(): Location {
  return {
    async getCurrentLocation({canPrompt}) {
      const getStatuses = canPrompt ? requestMultiple : checkMultiple;
      const statuses = Object.values(await getStatuses(LOCATION_PERMISSIONS));
      if (!statuses.includes('granted')) {
        return {status: 'denied'};
      }
      Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        enableBackgroundLocationUpdates: false,
      });
      // On Android, high accuracy means GPS only, which has no fix at an indoor court.
      const result = await readLocation(true);
      return result.status === 'unavailable' ? readLocation(false) : result;
    },
  };
}
