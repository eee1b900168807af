import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import type {Player} from 'features/players';

import {markRecordChanged} from './revisions';

type PlayerRow = {
  id: string;
  name: string;
  is_removed: number;
  created_at: number;
};

/** Includes the user. Removed players come last, so that a search by name finds a merged duplicate only after the kept player. */
export async function listPlayers(database: SqlExecutor): Promise<Player[]> {
  const rows = await database.executeSql<PlayerRow>(
    'SELECT * FROM players ORDER BY is_removed, name COLLATE NOCASE',
  );
  return rows.map(row => ({
    id: row.id,
    name: row.name,
    isRemoved: row.is_removed === 1,
    createdAt: row.created_at,
  }));
}

export async function savePlayer(
  transaction: Transaction,
  player: Player,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO players (id, name, is_removed, created_at) VALUES (?, ?, ?, ?)',
    [player.id, player.name, Number(player.isRemoved), player.createdAt],
  );
  await markRecordChanged(transaction, 'player', player.id);
}
