import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import {getTopSmashSpeed, type Shot} from 'features/shots';

import {markRecordChanged} from './revisions';

export async function listMatchShots(
  database: SqlExecutor,
  matchId: string,
): Promise<Shot[]> {
  const [row] = await database.executeSql<{shots_json: string}>(
    'SELECT shots_json FROM match_shots WHERE match_id = ?',
    [matchId],
  );
  return row ? JSON.parse(row.shots_json) : [];
}

export async function saveMatchShots(
  transaction: Transaction,
  matchId: string,
  shots: Shot[],
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO match_shots (match_id, top_smash_kmh, shots_json) VALUES (?, ?, ?)',
    [matchId, getTopSmashSpeed(shots), JSON.stringify(shots)],
  );
  await markRecordChanged(transaction, 'matchShots', matchId);
}
