import type {AppContext} from 'data/redux/types';
import {
  createMarkerFileName,
  findSyncQuestion,
  isAppFile,
  isErasureMarker,
  MARKER_FILE_TEXT,
  type SyncStatus,
} from 'features/sync';
import {
  getOrCreateDeviceId,
  getSyncState,
  updateSyncState,
} from 'repositories/syncState';
import {createRandomId} from 'services/random';
import {SyncStoreError, type SyncStore} from 'services/syncStore';

import {downloadChanges, type DownloadListener} from './download';
import {uploadChanges} from './upload';

function isFullAccountError(error: unknown): boolean {
  return error instanceof SyncStoreError && error.failure === 'full';
}

/** Marks the account as this device's, which iCloud offers no other way to recognise. */
async function linkAccount(
  {database, services}: AppContext,
  fileNames: string[],
): Promise<void> {
  const markerFileName = createMarkerFileName('joined', createRandomId());
  await services.syncStore.writeFile(markerFileName, MARKER_FILE_TEXT);
  await updateSyncState(database, {
    accountLink: {
      markerFileName,
      erasureFileNames: fileNames.filter(isErasureMarker),
    },
  });
}

async function exchangeChanges(
  context: AppContext,
  listener: DownloadListener,
  damagedFileNames: Set<string>,
): Promise<SyncStatus> {
  const {database, services} = context;
  const {isEnabled, accountLink} = await getSyncState(database);
  if (!isEnabled) {
    return 'turnedOff';
  }
  const fileNames = await services.syncStore.listFiles();
  const question = findSyncQuestion(accountLink, fileNames);
  if (question) {
    return question;
  }
  const deviceId = await getOrCreateDeviceId(database, services.syncStore);
  const downloadFiles = (): Promise<SyncStatus> =>
    downloadChanges(context, deviceId, fileNames, listener, damagedFileNames);
  // The link comes first, or an interrupted restore could upload its records to another account.
  if (accountLink === null) {
    await linkAccount(context, fileNames).catch(async error => {
      // A full account refuses the marker, but can still be restored.
      if (isFullAccountError(error)) {
        await downloadFiles();
      }
      throw error;
    });
  }
  const status = await downloadFiles();
  await uploadChanges(context, deviceId);
  if (status !== 'waitingForFiles') {
    await updateSyncState(database, {lastSyncedAt: Date.now()});
  }
  return status;
}

/** One whole sync. It can stop at any step without loss. Only a local failure or an unknown one rejects. */
export async function syncWithCloud(
  context: AppContext,
  listener: DownloadListener,
  damagedFileNames = new Set<string>(),
): Promise<SyncStatus> {
  try {
    return await exchangeChanges(context, listener, damagedFileNames);
  } catch (error) {
    if (error instanceof SyncStoreError) {
      return error.failure;
    }
    throw error;
  }
}

/** Deletes every device's files. The marker makes the other devices ask before they upload again. */
export async function eraseCloud(syncStore: SyncStore): Promise<void> {
  const fileNames = (await syncStore.listFiles()).filter(isAppFile);
  const writeMarker = (): Promise<void> =>
    syncStore.writeFile(
      createMarkerFileName('erased', createRandomId()),
      MARKER_FILE_TEXT,
    );
  let isAccountFull = false;
  try {
    await writeMarker();
  } catch (error) {
    isAccountFull = isFullAccountError(error);
    if (!isAccountFull) {
      throw error;
    }
  }
  for (const name of fileNames) {
    await syncStore.deleteFile(name);
  }
  if (isAccountFull) {
    // Without the marker, the other devices still ask: their own markers are gone.
    await writeMarker().catch(() => undefined);
  }
}
