import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import {
  DELETION_REVISION_STEP,
  NO_VERSION,
  type EntryKey,
  type LocalVersions,
  type Version,
} from 'features/sync';

import type {RecordType} from './revisions';

type RevisionRow = {
  record_type: RecordType;
  revision: number;
  device_id: string | null;
  is_deleted: number;
};

export function getRecordType({type}: EntryKey): RecordType {
  return type === 'match' ? 'matchLog' : type;
}

/** Makes `deviceId` the author of the local changes, and queues their records for upload. */
export async function claimLocalChanges(
  transaction: Transaction,
  deviceId: string,
): Promise<void> {
  await transaction.executeSql(
    `INSERT OR REPLACE INTO sync_copies
     SELECT iif(record_type IN ('matchLog', 'matchLineup'), 'match', record_type), record_id, NULL
     FROM record_revisions WHERE device_id IS NULL`,
  );
  await transaction.executeSql(
    `UPDATE record_revisions SET device_id = ?, revision = revision + is_deleted * ?
     WHERE device_id IS NULL`,
    [deviceId, DELETION_REVISION_STEP],
  );
}

function parseVersion(row: RevisionRow | undefined): Version {
  return row
    ? {revision: row.revision, deviceId: row.device_id ?? ''}
    : NO_VERSION;
}

/** `isClaimed` is false when the record has changed since `claimLocalChanges`. */
export async function getLocalVersions(
  database: SqlExecutor,
  key: EntryKey,
): Promise<LocalVersions & {isClaimed: boolean}> {
  const recordType = getRecordType(key);
  const rows = await database.executeSql<RevisionRow>(
    'SELECT * FROM record_revisions WHERE record_type IN (?, ?) AND record_id = ?',
    [recordType, key.type === 'match' ? 'matchLineup' : null, key.id],
  );
  const valueRow = rows.find(row => row.record_type === recordType);
  const lineupRow = rows.find(row => row !== valueRow);
  const presentState = valueRow?.is_deleted ? 'deleted' : 'stored';
  return {
    version: parseVersion(valueRow),
    lineupVersion: parseVersion(lineupRow),
    state: valueRow ? presentState : 'absent',
    isClaimed: rows.every(row => row.device_id !== null),
  };
}

export async function saveVersion(
  transaction: Transaction,
  record: {recordType: RecordType; id: string; isDeleted: boolean},
  {revision, deviceId}: Version,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO record_revisions VALUES (?, ?, ?, ?, ?)',
    [
      record.recordType,
      record.id,
      revision,
      deviceId,
      Number(record.isDeleted),
    ],
  );
}

/** Makes the local value of a record a local change that wins over `version`. */
export async function supersedeVersion(
  transaction: Transaction,
  recordType: RecordType,
  id: string,
  version: Version,
): Promise<void> {
  await transaction.executeSql(
    `UPDATE record_revisions SET revision = max(revision, ?) + 1, device_id = NULL
     WHERE record_type = ? AND record_id = ?`,
    [version.revision, recordType, id],
  );
}
