import {LibraryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';
import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import {SyncStoreError, type SyncStore} from '.';
import {loadInstallationId} from './installationId';

/** iCloud lists a file that it has not downloaded as `.<name>.icloud`. */
const PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

/** The container is missing when the user is signed out, or has turned iCloud Drive off for the app. */
async function runInContainer<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const {code} = error as {code?: string};
    throw code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND
      ? new SyncStoreError('signedOut')
      : error;
  }
}

/** One unreadable file must not stop the other downloads, or the uploads. */
function ignoreUnavailableFile(error: {code?: string}): null {
  if (
    error.code === CloudStorageErrorCode.FILE_NOT_FOUND ||
    error.code === CloudStorageErrorCode.READ_ERROR
  ) {
    return null;
  }
  throw error;
}

/** The system uploads written files later, so being offline or out of space is not detectable. */
export function createDeviceSyncStore(): SyncStore {
  const cloud = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });
  return {
    provider: 'icloud',
    getInstallationId: () =>
      loadInstallationId(`${LibraryDirectoryPath}/installation`),
    signIn: () => Linking.openSettings(),
    listFiles: () =>
      runInContainer(async () => {
        if (!(await cloud.isCloudAvailable())) {
          throw new SyncStoreError('signedOut');
        }
        const names = await cloud.readdir('/');
        return [
          ...new Set(names.map(name => name.replace(PLACEHOLDER_NAME, '$1'))),
        ];
      }),
    readFile: name =>
      runInContainer(async () => {
        const text = await cloud
          .readFile(`/${name}`)
          .catch(ignoreUnavailableFile);
        if (text === null) {
          // It rejects for a file that another device has deleted since the listing.
          await cloud.triggerSync(`/${name}`).catch(() => undefined);
        }
        return text;
      }),
    writeFile: (name, text) =>
      runInContainer(() => cloud.writeFile(`/${name}`, text)),
    deleteFile: name =>
      runInContainer(async () => {
        for (const path of [`/${name}`, `/.${name}.icloud`]) {
          if (await cloud.exists(path)) {
            await cloud.unlink(path);
          }
        }
      }),
  };
}
