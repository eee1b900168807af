import type {AppContext} from 'data/redux/types';
import {
  getRecordFilePrefix,
  RECORD_FILE_BYTE_COUNT,
  selectFilesToCompact,
  serializeEntry,
  serializeRecordFile,
  type EntryKey,
} from 'features/sync';
import {readEntry} from 'repositories/syncEntries';
import {
  addKnownFile,
  deleteKnownFile,
  listFileUsage,
  listQueuedKeys,
  queueFileCopies,
  setCopyFile,
} from 'repositories/syncFiles';
import {claimLocalChanges} from 'repositories/syncVersions';
import {createRandomId} from 'services/random';

type Batch = {keys: EntryKey[]; serializedEntries: string[]; byteCount: number};

function createBatch(): Batch {
  return {keys: [], serializedEntries: [], byteCount: 0};
}

async function uploadBatch(
  {database, services}: AppContext,
  deviceId: string,
  {keys, serializedEntries}: Batch,
): Promise<void> {
  const name = `${getRecordFilePrefix(deviceId)}${createRandomId()}.json`;
  const text = serializeRecordFile(serializedEntries);
  await services.syncStore.writeFile(name, text);
  await database.runTransaction(async transaction => {
    await addKnownFile(transaction, {
      name,
      byteCount: text.length,
      entryCount: keys.length,
    });
    await setCopyFile(transaction, keys, name);
  });
}

/**
 * Resolves with false when a record stays queued: it is the live match, or changed meanwhile.
 * A record that cannot be read or encoded rejects only after the others are uploaded.
 */
async function uploadQueuedRecords(
  context: AppContext,
  deviceId: string,
): Promise<boolean> {
  const {database, services} = context;
  let isComplete = true;
  const errors: unknown[] = [];
  let batch = createBatch();
  for (const key of await listQueuedKeys(database)) {
    const serializedEntry = await readEntry(
      database,
      services.secureStorage,
      key,
    )
      .then(entry => entry && serializeEntry(entry))
      .catch(error => {
        errors.push(error);
        return null;
      });
    if (serializedEntry === null) {
      isComplete = false;
      continue;
    }
    batch.keys.push(key);
    batch.serializedEntries.push(serializedEntry);
    batch.byteCount += serializedEntry.length;
    if (batch.byteCount >= RECORD_FILE_BYTE_COUNT) {
      await uploadBatch(context, deviceId, batch);
      batch = createBatch();
    }
  }
  if (batch.keys.length > 0) {
    await uploadBatch(context, deviceId, batch);
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  return isComplete;
}

/** Rewrites this device's small files as fewer ones, then deletes those without a current entry. */
async function compactOwnFiles(
  context: AppContext,
  deviceId: string,
): Promise<void> {
  const {database, services} = context;
  const namePrefix = getRecordFilePrefix(deviceId);
  let ownFiles = await listFileUsage(database, namePrefix);
  const smallFileNames = selectFilesToCompact(ownFiles);
  if (smallFileNames.length > 0) {
    await queueFileCopies(database, smallFileNames);
    if (!(await uploadQueuedRecords(context, deviceId))) {
      return;
    }
    ownFiles = await listFileUsage(database, namePrefix);
  }
  for (const {name} of ownFiles.filter(file => file.currentEntryCount === 0)) {
    await services.syncStore.deleteFile(name);
    await deleteKnownFile(database, name);
  }
}

export async function uploadChanges(
  context: AppContext,
  deviceId: string,
): Promise<void> {
  await context.database.runTransaction(transaction =>
    claimLocalChanges(transaction, deviceId),
  );
  // While a record is queued, an old file can hold its only copy in the cloud.
  if (await uploadQueuedRecords(context, deviceId)) {
    await compactOwnFiles(context, deviceId);
  }
}
