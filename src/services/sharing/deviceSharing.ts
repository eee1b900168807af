import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import Share from 'react-native-share';

import type {Sharing} from '.';

/** From this API level on, an app adds images to the gallery without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

async function requestSavePermission(): Promise<boolean> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
      : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  );
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export function createDeviceSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.open({message, failOnCancel: false});
    },
    async shareImage(url) {
      await Share.open({url, type: 'image/png', failOnCancel: false});
    },
    async saveImage(uri) {
      if (!(await requestSavePermission())) {
        return 'denied';
      }
      await CameraRoll.saveAsset(uri, {type: 'photo'});
      return 'saved';
    },
  };
}
