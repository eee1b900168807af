import type {Transaction} from 'data/sqlite/database';

/**
 * The units that sync merges independently. A match has three, so that an edit
 * to its players (`matchLineup`) never replaces its actions (`matchLog`).
 */
export type RecordType =
  | 'player'
  | 'court'
  | 'matchLineup'
  | 'matchLog'
  | 'matchShots'
  | 'event'
  | 'eventGame'
  | 'crew';

async function incrementRevision(
  transaction: Transaction,
  recordType: RecordType,
  recordId: string,
  isDeleted: boolean,
): Promise<void> {
  await transaction.executeSql(
    `INSERT INTO record_revisions VALUES (?, ?, 1, NULL, ?)
     ON CONFLICT DO UPDATE
     SET revision = revision + 1, device_id = NULL, is_deleted = excluded.is_deleted`,
    [recordType, recordId, Number(isDeleted)],
  );
}

/** Every local write of a synced record calls this in the same transaction. */
export function markRecordChanged(
  transaction: Transaction,
  recordType: RecordType,
  recordId: string,
): Promise<void> {
  return incrementRevision(transaction, recordType, recordId, false);
}

export function markRecordDeleted(
  transaction: Transaction,
  recordType: RecordType,
  recordId: string,
): Promise<void> {
  return incrementRevision(transaction, recordType, recordId, true);
}
