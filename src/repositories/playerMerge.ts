import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import {replaceMatchPlayer, type MergeConflict} from 'features/people';
import {MY_PLAYER_ID} from 'features/players';

import {replacePlayerInEvents} from './events';
import {saveMatchLineup} from './matches';
import {getMatch} from './matchQueries';
import {markRecordChanged} from './revisions';

/** The latest match, or else the latest event, in which both players take part. */
async function findMergeConflict(
  database: SqlExecutor,
  firstId: string,
  secondId: string,
): Promise<MergeConflict | null> {
  const [match] = await database.executeSql<{startedAt: number}>(
    `SELECT started_at AS startedAt FROM matches WHERE id IN (
       SELECT match_id FROM match_players WHERE player_id = ?
       INTERSECT SELECT match_id FROM match_players WHERE player_id = ?)
     ORDER BY started_at DESC LIMIT 1`,
    [firstId, secondId],
  );
  if (match) {
    return {type: 'match', ...match};
  }
  const [event] = await database.executeSql<{name: string}>(
    `SELECT name FROM events WHERE 2 = (
       SELECT count(*) FROM json_each(record_json, '$.roster') WHERE value ->> 'playerId' IN (?, ?))
     ORDER BY created_at DESC LIMIT 1`,
    [firstId, secondId],
  );
  return event ? {type: 'event', ...event} : null;
}

/** Gives the matches and events of `fromId` to `toId` and marks `fromId` as removed. On a conflict, it writes nothing. */
export async function mergePlayerRecords(
  transaction: Transaction,
  fromId: string,
  toId: string,
): Promise<MergeConflict | null> {
  if (fromId === toId || fromId === MY_PLAYER_ID) {
    throw new Error(`Cannot merge fromId ${fromId} into toId ${toId}`);
  }
  const conflict = await findMergeConflict(transaction, fromId, toId);
  if (conflict) {
    return conflict;
  }
  const rows = await transaction.executeSql<{matchId: string}>(
    'SELECT match_id AS matchId FROM match_players WHERE player_id = ?',
    [fromId],
  );
  for (const {matchId} of rows) {
    const match = await getMatch(transaction, matchId);
    if (match) {
      await saveMatchLineup(
        transaction,
        replaceMatchPlayer(match, fromId, toId),
      );
    }
  }
  await replacePlayerInEvents(transaction, fromId, toId);
  // Another device can still deliver a match with `fromId`, which then needs the name.
  await transaction.executeSql(
    'UPDATE players SET is_removed = 1 WHERE id = ?',
    [fromId],
  );
  await markRecordChanged(transaction, 'player', fromId);
  return null;
}
