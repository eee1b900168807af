import {isErasureMarker} from './cloudFiles';

export type CloudFailure = 'signedOut' | 'full' | 'offline';

/** Nothing is downloaded or uploaded until the user answers. */
export type SyncQuestion = 'otherAccount' | 'cloudErased';

/** The result of the last sync. */
export type SyncStatus =
  | 'synced'
  /** The system has yet to download a listed file. */
  | 'waitingForFiles'
  | 'damagedFile'
  | 'updateRequired'
  | 'turnedOff'
  | 'failed'
  | CloudFailure
  | SyncQuestion;

/** How a device recognises the cloud account that it syncs with. */
export type AccountLink = {
  /** The marker that this device wrote on its first sync. */
  markerFileName: string;
  /** The erasure markers that existed at that time. */
  erasureFileNames: string[];
};

export function findSyncQuestion(
  link: AccountLink | null,
  fileNames: string[],
): SyncQuestion | null {
  if (link === null) {
    return null;
  }
  const hasNewErasure = fileNames.some(
    name => isErasureMarker(name) && !link.erasureFileNames.includes(name),
  );
  if (hasNewErasure) {
    return 'cloudErased';
  }
  return fileNames.includes(link.markerFileName) ? null : 'otherAccount';
}

export function isSyncQuestion(
  status: SyncStatus | null,
): status is SyncQuestion {
  return status === 'otherAccount' || status === 'cloudErased';
}

/** True when nothing reaches the cloud until the user acts. */
export function isSyncOff(status: SyncStatus | null): boolean {
  return (
    status === 'turnedOff' ||
    status === 'signedOut' ||
    status === 'full' ||
    isSyncQuestion(status)
  );
}
