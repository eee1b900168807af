import type {Database} from 'data/sqlite/database';
import {
  addGamePoint,
  finishEvent,
  setGameScore,
  type EventRecords,
} from 'features/events';
import {openTestDatabases} from 'test/builders/database';
import {buildEvent, scoreRound} from 'test/builders/events';

import {countEvents, getEvent, listFinishedEvents} from './eventQueries';
import {
  deleteEventRecords,
  replacePlayerInEvents,
  saveEventRecords,
  writeEventGameRows,
  writeEventRows,
} from './events';

const FIRST_GAME = {roundIndex: 0, courtIndex: 0};
const finished = finishEvent(
  scoreRound(buildEvent({playerCount: 8})),
  'total',
  1,
);
const [winnerId] = finished.games[0].pairA;

let database: Database;
beforeEach(async () => ({database} = await openTestDatabases()));

function saveRecords(records: EventRecords) {
  return database.runTransaction(transaction =>
    saveEventRecords(transaction, records),
  );
}

async function listRevisions() {
  const rows = await database.executeSql<{text: string}>(
    "SELECT record_id || ' r' || revision || iif(is_deleted, ' deleted', '') AS text FROM record_revisions ORDER BY record_id",
  );
  return rows.map(row => row.text);
}

async function getStoredRank(playerId: string) {
  const [{standings}] = await listFinishedEvents(database, {limit: 1});
  return standings.find(row => row.playerId === playerId)?.rank;
}

test('an event is read back as it was stored', async () => {
  const state = addGamePoint(buildEvent(), FIRST_GAME, 'B');
  await saveRecords(state);
  expect(await getEvent(database, 'event-1')).toEqual(state);
});

test('a score revises only the record of its game', async () => {
  await saveRecords(finished);
  await saveRecords({games: [finished.games[1]]});
  expect(await listRevisions()).toEqual([
    'event-1 r1',
    'event-1:0:0 r1',
    'event-1:0:1 r2',
  ]);
});

test('a correction updates the final ranks', async () => {
  await saveRecords(finished);
  await saveRecords({
    games: setGameScore(finished, FIRST_GAME, {A: 0, B: 24}).games,
  });
  expect(await getStoredRank(winnerId)).toBe(7);
});

test('games that arrive before their event count, and get no revision', async () => {
  await database.runTransaction(async transaction => {
    await writeEventGameRows(transaction, finished.games[0]);
    await writeEventRows(transaction, finished.event);
  });
  expect(await getStoredRank(winnerId)).toBe(1);
  expect(await listRevisions()).toEqual([]);
});

test('event_player_games has the partner and points of each final game', async () => {
  await saveRecords(finished);
  const [playerId, partnerId] = finished.games[0].pairB;
  expect(
    await database.executeSql(
      'SELECT partner_id, points_for, points_against FROM event_player_games WHERE player_id = ?',
      [playerId],
    ),
  ).toEqual([{partner_id: partnerId, points_for: 9, points_against: 15}]);
});

test('pages continue across events with the same start time', async () => {
  for (const id of ['a', 'b', 'c']) {
    await saveRecords(finishEvent(buildEvent({id}), 'total', 1));
  }
  const firstPage = await listFinishedEvents(database, {limit: 2});
  const secondPage = await listFinishedEvents(database, {
    limit: 2,
    after: firstPage[1].event,
  });
  expect([...firstPage, ...secondPage].map(({event}) => event.id)).toEqual([
    'c',
    'b',
    'a',
  ]);
});

test('deletion marks the event and each of its games', async () => {
  await saveRecords(finished);
  await database.runTransaction(transaction =>
    deleteEventRecords(transaction, 'event-1'),
  );
  expect(await countEvents(database)).toBe(0);
  expect(await listRevisions()).toEqual([
    'event-1 r2 deleted',
    'event-1:0:0 r2 deleted',
    'event-1:0:1 r2 deleted',
  ]);
});

test('a replaced player keeps their results, and other games keep their revision', async () => {
  await saveRecords(finished);
  await database.runTransaction(transaction =>
    replacePlayerInEvents(transaction, winnerId, 'me'),
  );
  expect(await getStoredRank('me')).toBe(1);
  expect(await listRevisions()).toEqual([
    'event-1 r2',
    'event-1:0:0 r2',
    'event-1:0:1 r1',
  ]);
});
