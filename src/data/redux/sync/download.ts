import type {AppContext} from 'data/redux/types';
import {
  findFormatVersion,
  parseEntry,
  parseRecordFile,
  SYNC_FORMAT_VERSION,
  type Entry,
  type SyncStatus,
} from 'features/sync';
import {deleteMatchHealth} from 'repositories/matchHealth';
import {
  addKnownFile,
  deleteKnownFile,
  listKnownFileNames,
  queueMissingCopies,
} from 'repositories/syncFiles';
import {mergeEntry} from 'repositories/syncMerge';
import {claimLocalChanges} from 'repositories/syncVersions';

/** A tap's write waits for at most one transaction of this many entries. */
const ENTRIES_PER_TRANSACTION = 5;

type DownloadStatus = Extract<
  SyncStatus,
  'synced' | 'waitingForFiles' | 'damagedFile' | 'updateRequired'
>;

export type DownloadListener = {
  /** `ratio` is from 0 to 1. It is called only when there are files to read. */
  onProgress(ratio: number): void;
  onRecordChange(entry: Entry): void;
};

/** Resolves with false when an entry was deferred. */
async function mergeEntries(
  {database, healthDatabase, services}: AppContext,
  {deviceId, fileName}: {deviceId: string; fileName: string},
  entries: Entry[],
  listener: DownloadListener,
): Promise<boolean> {
  const changedEntries: Entry[] = [];
  let isComplete = true;
  await database.runTransaction(async transaction => {
    await claimLocalChanges(transaction, deviceId);
    for (const entry of entries) {
      const outcome = await mergeEntry(
        transaction,
        services.secureStorage,
        entry,
        fileName,
      );
      isComplete &&= outcome !== 'deferred';
      if (outcome === 'changed') {
        changedEntries.push(entry);
      }
    }
  });
  for (const entry of changedEntries) {
    listener.onRecordChange(entry);
    if (entry.type === 'match' && entry.value === null) {
      await deleteMatchHealth(healthDatabase, entry.id);
    }
  }
  return isComplete;
}

/** A file becomes known only once all of it is merged. */
async function downloadFile(
  context: AppContext,
  source: {deviceId: string; fileName: string},
  listener: DownloadListener,
): Promise<DownloadStatus> {
  const text = await context.services.syncStore.readFile(source.fileName);
  if (text === null) {
    return 'waitingForFiles';
  }
  const entryJsons = parseRecordFile(text);
  if (entryJsons === null) {
    return 'damagedFile';
  }
  const entryCount = entryJsons.length;
  let isDamaged = false;
  let isComplete = true;
  for (let start = 0; start < entryCount; start += ENTRIES_PER_TRANSACTION) {
    const batch = entryJsons.slice(start, start + ENTRIES_PER_TRANSACTION);
    const entries = batch.flatMap(json => parseEntry(json) ?? []);
    isDamaged ||= entries.length < batch.length;
    if (!(await mergeEntries(context, source, entries, listener))) {
      isComplete = false;
    }
    listener.onProgress((start + batch.length) / entryCount);
  }
  if (isComplete && !isDamaged) {
    await addKnownFile(context.database, {
      name: source.fileName,
      byteCount: text.length,
      entryCount,
    });
  }
  return isDamaged ? 'damagedFile' : 'synced';
}

/**
 * Merges the record files among `fileNames` that this device has not read. It
 * skips those in `damagedFileNames`, and adds to it the ones that it finds damaged.
 */
export async function downloadChanges(
  context: AppContext,
  deviceId: string,
  fileNames: string[],
  listener: DownloadListener,
  damagedFileNames: Set<string>,
): Promise<DownloadStatus> {
  const {database} = context;
  const knownNames = await listKnownFileNames(database);
  for (const name of knownNames.filter(known => !fileNames.includes(known))) {
    await deleteKnownFile(database, name);
  }
  const unreadNames = fileNames.filter(
    name =>
      findFormatVersion(name) === SYNC_FORMAT_VERSION &&
      !knownNames.includes(name) &&
      !damagedFileNames.has(name),
  );
  let isWaiting = false;
  for (const [index, fileName] of unreadNames.entries()) {
    const onProgress = (ratio: number): void =>
      listener.onProgress((index + ratio) / unreadNames.length);
    onProgress(0);
    const status = await downloadFile(
      context,
      {deviceId, fileName},
      {...listener, onProgress},
    );
    isWaiting ||= status === 'waitingForFiles';
    if (status === 'damagedFile') {
      damagedFileNames.add(fileName);
    }
  }

  // The records of a missing file may have been compacted into a file that cannot be read yet.
  if (
    fileNames.some(name => (findFormatVersion(name) ?? 0) > SYNC_FORMAT_VERSION)
  ) {
    return 'updateRequired';
  }
  if (isWaiting) {
    return 'waitingForFiles';
  }
  await queueMissingCopies(database);
  return fileNames.some(name => damagedFileNames.has(name))
    ? 'damagedFile'
    : 'synced';
}
