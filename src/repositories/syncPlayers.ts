import type {Database} from 'data/sqlite/database';

import {markRecordChanged} from './revisions';

/**
 * Completes the player deletions that have arrived. A player whom a match or an
 * event still uses is kept instead: this device used them while another merged
 * them away. Resolves with the number of players deleted.
 */
export function applyPlayerDeletions(database: Database): Promise<number> {
  return database.runTransaction(async transaction => {
    const players = await transaction.executeSql<{id: string; isUsed: number}>(
      `SELECT id,
         EXISTS (SELECT 1 FROM match_players WHERE player_id = players.id) OR
         EXISTS (SELECT 1 FROM events, json_each(record_json, '$.roster')
                 WHERE value ->> 'playerId' = players.id) AS isUsed
       FROM players JOIN record_revisions ON record_type = 'player' AND record_id = id
       WHERE is_deleted`,
    );
    for (const {id, isUsed} of players) {
      await (isUsed
        ? markRecordChanged(transaction, 'player', id)
        : transaction.executeSql('DELETE FROM players WHERE id = ?', [id]));
    }
    return players.filter(player => !player.isUsed).length;
  });
}
