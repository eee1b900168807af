import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import type {CloudFailure} from 'features/sync';

import {SyncStoreError, type SyncStore} from '.';
import {loadInstallationId} from './installationId';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
/** The library's default of 3 seconds is too short for a record file on a mobile network. */
const REQUEST_TIMEOUT_MS = 60_000;
/** `CommonStatusCodes.NETWORK_ERROR` of Google Play services. */
const SIGN_IN_NETWORK_ERROR_CODE = '7';

/** The fields of the errors of `fetch`, the Drive client, its wrapper and Google Sign-In. */
type DriveError = {
  name?: string;
  code?: string;
  status?: number;
  json?: {error?: {errors?: {reason?: string}[]}} | null;
  details?: DriveError;
};

function findFailure(error: DriveError): CloudFailure | null {
  const reason = error.json?.error?.errors?.[0]?.reason;
  if (
    error.code === CloudStorageErrorCode.AUTHENTICATION_FAILED ||
    error.status === 401 ||
    reason === 'insufficientPermissions'
  ) {
    return 'signedOut';
  }
  if (reason === 'storageQuotaExceeded') {
    return 'full';
  }
  if (
    error.name === 'TypeError' ||
    error.name === 'AbortError' ||
    error.code === SIGN_IN_NETWORK_ERROR_CODE
  ) {
    return 'offline';
  }
  return error.details ? findFailure(error.details) : null;
}

function ignoreMissingFile(error: DriveError): null {
  if (
    error.code === CloudStorageErrorCode.FILE_NOT_FOUND ||
    error.status === 404
  ) {
    return null;
  }
  throw error;
}

export function createDeviceSyncStore(): SyncStore {
  GoogleSignin.configure({scopes: [DRIVE_SCOPE]});
  const cloud = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    timeout: REQUEST_TIMEOUT_MS,
  });
  let accessToken = '';

  async function loadAccessToken(): Promise<void> {
    if (
      !GoogleSignin.hasPreviousSignIn() ||
      (await GoogleSignin.signInSilently()).type !== 'success'
    ) {
      throw new SyncStoreError('signedOut');
    }
    ({accessToken} = await GoogleSignin.getTokens());
    cloud.setProviderOptions({accessToken});
  }

  /** Retries once with a new token, because a cached one can have expired. */
  function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return request()
      .catch(async (error: DriveError) => {
        if (findFailure(error) !== 'signedOut') {
          throw error;
        }
        await GoogleSignin.clearCachedAccessToken(accessToken);
        await loadAccessToken();
        return request();
      })
      .catch((error: DriveError) => {
        const failure = findFailure(error);
        throw failure ? new SyncStoreError(failure) : error;
      });
  }

  return {
    provider: 'googleDrive',
    // `Context.getNoBackupFilesDir()`, a sibling of the files directory.
    getInstallationId: () =>
      loadInstallationId(`${DocumentDirectoryPath}/../no_backup`),
    async signIn() {
      await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
      // While an account is signed in, Google shows no account chooser.
      await GoogleSignin.signOut();
      await GoogleSignin.signIn();
    },
    listFiles: () =>
      runRequest(async () => {
        await loadAccessToken();
        return cloud.readdir('/');
      }),
    readFile: name =>
      runRequest(() => cloud.readFile(`/${name}`).catch(ignoreMissingFile)),
    writeFile: (name, text) =>
      runRequest(() => cloud.writeFile(`/${name}`, text)),
    async deleteFile(name) {
      await runRequest(() => cloud.unlink(`/${name}`).catch(ignoreMissingFile));
    },
  };
}
