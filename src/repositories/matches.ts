import type {Transaction} from 'data/sqlite/database';
import {getMatchOverview, type Match} from 'features/matches';
import {isPlaceholderId} from 'features/players';
import {TEAMS} from 'features/scoring';

import {deleteMatchStatistics, writeMatchStatistics} from './matchStatistics';
import {markRecordChanged, markRecordDeleted} from './revisions';

async function writeLogRows(
  transaction: Transaction,
  match: Match,
): Promise<void> {
  const {winner, sets} = getMatchOverview(match);
  await transaction.executeSql(
    `INSERT OR REPLACE INTO matches
       (id, sport, setup_json, court_id, started_at, ended_at, status, source, writer, winner, sets_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      match.id,
      match.setup.rules.sport,
      JSON.stringify(match.setup),
      match.courtId,
      match.startedAt,
      match.endedAt,
      match.status,
      match.source,
      match.writer,
      winner,
      JSON.stringify(sets),
    ],
  );
  await transaction.executeSql(
    'INSERT OR REPLACE INTO match_logs (match_id, actions_json) VALUES (?, ?)',
    [match.id, JSON.stringify(match.actions)],
  );
  await (match.status === 'live'
    ? deleteMatchStatistics(transaction, match.id)
    : writeMatchStatistics(transaction, match));
}

async function writePlayerRows(
  transaction: Transaction,
  {id, setup}: Match,
): Promise<void> {
  await transaction.executeSql('DELETE FROM match_players WHERE match_id = ?', [
    id,
  ]);
  for (const team of TEAMS) {
    const playerIds = setup[`team${team}`].filter(
      playerId => !isPlaceholderId(playerId),
    );
    for (const playerId of playerIds) {
      await transaction.executeSql(
        'INSERT OR IGNORE INTO match_players (match_id, player_id, team) VALUES (?, ?, ?)',
        [id, playerId, team],
      );
    }
  }
}

/** Writes `match` and everything derived from it, without a new revision. */
export async function writeMatchRows(
  transaction: Transaction,
  match: Match,
): Promise<void> {
  await writeLogRows(transaction, match);
  await writePlayerRows(transaction, match);
}

export async function createMatchRecord(
  transaction: Transaction,
  match: Match,
): Promise<void> {
  await writeMatchRows(transaction, match);
  await markRecordChanged(transaction, 'matchLineup', match.id);
  await markRecordChanged(transaction, 'matchLog', match.id);
}

/** Stores the whole log, so one successful call repairs any earlier failed one. */
export async function saveMatchLog(
  transaction: Transaction,
  match: Match,
): Promise<void> {
  await writeLogRows(transaction, match);
  await markRecordChanged(transaction, 'matchLog', match.id);
}

/** Stores a change to the players or the court of `match`. */
export async function saveMatchLineup(
  transaction: Transaction,
  match: Match,
): Promise<void> {
  await writeMatchRows(transaction, match);
  await markRecordChanged(transaction, 'matchLineup', match.id);
}

/** Deletes a match and everything derived from it, without a deletion marker. */
export async function deleteMatchRows(
  transaction: Transaction,
  matchId: string,
): Promise<void> {
  await transaction.executeSql('DELETE FROM matches WHERE id = ?', [matchId]);
  for (const table of ['match_logs', 'match_players', 'match_shots']) {
    await transaction.executeSql(`DELETE FROM ${table} WHERE match_id = ?`, [
      matchId,
    ]);
  }
  await deleteMatchStatistics(transaction, matchId);
}

export async function deleteMatchRecord(
  transaction: Transaction,
  matchId: string,
): Promise<void> {
  await deleteMatchRows(transaction, matchId);
  for (const recordType of ['matchLineup', 'matchLog', 'matchShots'] as const) {
    await markRecordDeleted(transaction, recordType, matchId);
  }
}
