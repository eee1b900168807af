import {CachesDirectoryPath, copyFile} from '@dr.pogodin/react-native-fs';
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

/** On Android, a capture can be in the external cache, which react-native-share's file provider does not serve. */
async function copyToInternalCache(uri: string): Promise<string> {
  const cacheUri = `file://${CachesDirectoryPath}/${uri.split('/').at(-1)}`;
  if (cacheUri !== uri) {
    await copyFile(uri, cacheUri);
  }
  return cacheUri;
}

export function createDeviceSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.open({message, failOnCancel: false});
    },
    async shareImage(uri) {
      const url =
        Platform.OS === 'android' ? await copyToInternalCache(uri) : uri;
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
