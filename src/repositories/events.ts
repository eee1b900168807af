import type {Transaction} from 'data/sqlite/database';
import {
  computeStandings,
  getEventGameId,
  listGamePlayerIds,
  replaceEventPlayer,
  type EventGame,
  type EventRecord,
  type EventRecords,
  type GameKey,
} from 'features/events';

import {getEvent, listEventGames} from './eventQueries';
import {markRecordChanged, markRecordDeleted} from './revisions';

/** Derives `event_standings` again. Only a finished event has rows. */
async function refreshStandings(
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM event_standings WHERE event_id = ?',
    [eventId],
  );
  const doneRows = await transaction.executeSql(
    "SELECT 1 FROM events WHERE id = ? AND status = 'done'",
    [eventId],
  );
  const state = doneRows.length > 0 && (await getEvent(transaction, eventId));
  if (state) {
    await transaction.executeSql(
      `INSERT INTO event_standings
       SELECT ?, value ->> 'playerId', value ->> 'rank', value ->> 'points',
         value ->> 'playedCount', value ->> 'wonCount'
       FROM json_each(?)`,
      [eventId, JSON.stringify(computeStandings(state))],
    );
  }
}

/** Writes `event` and its standings, without a new revision. */
export async function writeEventRows(
  transaction: Transaction,
  event: EventRecord,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO events VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [
      event.id,
      event.name,
      event.sport,
      event.type,
      event.pointsPerGame,
      event.status,
      event.createdAt,
      event.endedAt,
      JSON.stringify(event),
    ],
  );
  await refreshStandings(transaction, event.id);
}

/** Writes `game` and its event's standings, without a new revision. The event may arrive later. */
export async function writeEventGameRows(
  transaction: Transaction,
  game: EventGame,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO event_games VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [
      game.eventId,
      game.roundIndex,
      game.courtIndex,
      ...listGamePlayerIds(game),
      game.score.A,
      game.score.B,
      JSON.stringify(game.rallyWinners),
    ],
  );
  await refreshStandings(transaction, game.eventId);
}

/** Stores each given record with a new revision. */
export async function saveEventRecords(
  transaction: Transaction,
  {event, games}: EventRecords,
): Promise<void> {
  for (const game of games) {
    await writeEventGameRows(transaction, game);
    await markRecordChanged(transaction, 'eventGame', getEventGameId(game));
  }
  if (event) {
    await writeEventRows(transaction, event);
    await markRecordChanged(transaction, 'event', event.id);
  }
}

/** Deletes an event and its standings, without a deletion marker. Its games are separate records. */
export async function deleteEventRows(
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  await transaction.executeSql('DELETE FROM events WHERE id = ?', [eventId]);
  await refreshStandings(transaction, eventId);
}

/** Deletes a game, without a deletion marker. */
export async function deleteEventGameRows(
  transaction: Transaction,
  {eventId, roundIndex, courtIndex}: GameKey,
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM event_games WHERE event_id = ? AND round_index = ? AND court_index = ?',
    [eventId, roundIndex, courtIndex],
  );
  await refreshStandings(transaction, eventId);
}

/** Deletes an event and its games, each with a deletion marker. */
export async function deleteEventRecords(
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  await deleteEventRows(transaction, eventId);
  await markRecordDeleted(transaction, 'event', eventId);
  for (const game of await listEventGames(transaction, eventId)) {
    await deleteEventGameRows(transaction, game);
    await markRecordDeleted(transaction, 'eventGame', getEventGameId(game));
  }
}

/** Moves the events and games of `fromId` to `toId`, with a new revision of each changed record. */
export async function replacePlayerInEvents(
  transaction: Transaction,
  fromId: string,
  toId: string,
): Promise<void> {
  const rows = await transaction.executeSql<{id: string}>(
    `SELECT id FROM events WHERE EXISTS (
       SELECT 1 FROM json_each(record_json, '$.roster') WHERE value ->> 'playerId' = ?)`,
    [fromId],
  );
  for (const {id} of rows) {
    const state = await getEvent(transaction, id);
    if (state) {
      const {event, games} = replaceEventPlayer(state, fromId, toId);
      await saveEventRecords(transaction, {
        event,
        games: games.filter((_game, index) =>
          listGamePlayerIds(state.games[index]).includes(fromId),
        ),
      });
    }
  }
}
