import type {SqlExecutor} from 'data/sqlite/database';
import type {PhoneRecord} from 'features/watch';

import {getLiveMatch, getMatch} from './matchQueries';

type ReceiptRow = {revision: number; is_closed: number};

export async function getPhoneRecord(
  database: SqlExecutor,
  matchId: string,
): Promise<PhoneRecord> {
  const [receipt]: (ReceiptRow | undefined)[] =
    await database.executeSql<ReceiptRow>(
      'SELECT revision, is_closed FROM watch_receipts WHERE match_id = ?',
      [matchId],
    );
  const deletionMarkers = await database.executeSql(
    `SELECT 1 FROM record_revisions
     WHERE record_type = 'matchLog' AND record_id = ? AND is_deleted = 1`,
    [matchId],
  );
  const match = await getMatch(database, matchId);
  return {
    match,
    revision: receipt?.revision ?? 0,
    isClosed: receipt?.is_closed === 1 || deletionMarkers.length > 0,
    isOtherMatchLive:
      match?.status !== 'live' && (await getLiveMatch(database)) !== null,
  };
}

export async function saveWatchReceipt(
  database: SqlExecutor,
  matchId: string,
  {revision, isClosed}: Pick<PhoneRecord, 'revision' | 'isClosed'>,
): Promise<void> {
  await database.executeSql(
    'INSERT OR REPLACE INTO watch_receipts (match_id, revision, is_closed) VALUES (?, ?, ?)',
    [matchId, revision, Number(isClosed)],
  );
}
