/** Tracks which cloud file holds the current version of each record. */
import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import type {EntryKey, FileUsage} from 'features/sync';

export async function listKnownFileNames(
  database: SqlExecutor,
): Promise<string[]> {
  const rows = await database.executeSql<{name: string}>(
    'SELECT name FROM sync_files',
  );
  return rows.map(row => row.name);
}

export function listFileUsage(
  database: SqlExecutor,
  namePrefix: string,
): Promise<FileUsage[]> {
  return database.executeSql(
    `SELECT name, byte_count AS byteCount, entry_count AS entryCount,
       (SELECT count(*) FROM sync_copies WHERE file_name = name) AS currentEntryCount
     FROM sync_files WHERE instr(name, ?) = 1`,
    [namePrefix],
  );
}

export async function addKnownFile(
  database: SqlExecutor,
  {name, byteCount, entryCount}: Omit<FileUsage, 'currentEntryCount'>,
): Promise<void> {
  await database.executeSql(
    'INSERT OR REPLACE INTO sync_files VALUES (?, ?, ?)',
    [name, byteCount, entryCount],
  );
}

export async function deleteKnownFile(
  database: SqlExecutor,
  name: string,
): Promise<void> {
  await database.executeSql('DELETE FROM sync_files WHERE name = ?', [name]);
}

/** Makes the next sync read the files with `crew` entries again. */
export async function markCrewFilesUnread(
  database: SqlExecutor,
): Promise<void> {
  await database.executeSql(
    "DELETE FROM sync_files WHERE name IN (SELECT file_name FROM sync_copies WHERE entry_type = 'crew')",
  );
}

/** A null `fileName` queues the records for upload. */
export async function setCopyFile(
  transaction: Transaction,
  keys: EntryKey[],
  fileName: string | null,
): Promise<void> {
  await transaction.executeSql(
    `INSERT OR REPLACE INTO sync_copies
     SELECT value ->> 0, value ->> 1, ? FROM json_each(?)`,
    [fileName, JSON.stringify(keys.map(({type, id}) => [type, id]))],
  );
}

/**
 * Notes a second copy only when the first is gone. If two devices each relied
 * on the other's file, both would delete their own.
 */
export async function replaceMissingCopy(
  transaction: Transaction,
  {type, id}: EntryKey,
  fileName: string,
): Promise<void> {
  await transaction.executeSql(
    `UPDATE sync_copies SET file_name = ? WHERE entry_type = ? AND entry_id = ?
     AND NOT EXISTS (SELECT 1 FROM sync_files WHERE name = file_name)`,
    [fileName, type, id],
  );
}

/** Queues the records whose file has left the cloud. */
export async function queueMissingCopies(database: SqlExecutor): Promise<void> {
  await database.executeSql(
    `UPDATE sync_copies SET file_name = NULL
     WHERE file_name IS NOT NULL AND file_name NOT IN (SELECT name FROM sync_files)`,
  );
}

export async function queueFileCopies(
  database: SqlExecutor,
  fileNames: string[],
): Promise<void> {
  await database.executeSql(
    'UPDATE sync_copies SET file_name = NULL WHERE file_name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileNames)],
  );
}

/** The keys of one match are adjacent, as are those of one event. */
export function listQueuedKeys(database: SqlExecutor): Promise<EntryKey[]> {
  return database.executeSql(
    `SELECT entry_type AS type, entry_id AS id FROM sync_copies
     WHERE file_name IS NULL ORDER BY entry_id, entry_type`,
  );
}

export function listAllKeys(database: SqlExecutor): Promise<EntryKey[]> {
  return database.executeSql(
    'SELECT entry_type AS type, entry_id AS id FROM sync_copies',
  );
}
