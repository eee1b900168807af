import type {Transaction} from 'data/sqlite/database';
import {abandonMatch, type Match} from 'features/matches';
import {
  buildPlayer,
  openTestDatabases,
  saveRecords,
} from 'test/builders/database';
import {MATCH_START} from 'test/builders/matches';
import {
  buildGame,
  buildResult,
  buildResults,
  saveNight,
} from 'test/builders/people';

import {listPlayerRecords} from './playerRecords';
import {savePlayer} from './players';

const PLAYERS = ['ben', 'ines', 'leo', 'tom'].map(id => buildPlayer(id));

async function loadRecords(
  matches: Match[],
  write?: (transaction: Transaction) => Promise<void>,
) {
  const {database} = await openTestDatabases();
  await database.runTransaction(async transaction => {
    await saveRecords(transaction, {players: PLAYERS, matches});
    await write?.(transaction);
  });
  const records = await listPlayerRecords(database);
  return Object.fromEntries(records.map(record => [record.playerId, record]));
}

test('matches with and against a player are counted apart', async () => {
  const {leo} = await loadRecords([
    ...buildResults('AAB'),
    buildResult(3, 'B', {teamA: ['me'], teamB: ['leo']}),
  ]);

  expect([leo.together.matches, leo.against.matches]).toEqual([
    {wonCount: 2, lostCount: 1, playedCount: 3},
    {wonCount: 0, lostCount: 1, playedCount: 1},
  ]);
});

test('an unfinished match is played but neither won nor lost', async () => {
  const {leo} = await loadRecords([
    abandonMatch(buildGame(0, 'AA'), MATCH_START),
  ]);

  expect(leo.together.matches).toEqual({
    wonCount: 0,
    lostCount: 0,
    playedCount: 1,
  });
});

test('a live match is not counted', async () => {
  const {leo} = await loadRecords([buildGame(0, 'AA')]);

  expect(leo.together.matches.playedCount).toBe(0);
});

test('night games count for the partner and both opponents, and a draw is no win', async () => {
  const {leo, ines, tom} = await loadRecords([], transaction =>
    saveNight(transaction, {
      pairA: ['ines', 'tom'],
      pairB: ['leo', 'me'],
      scoresA: [4, 8, 12, 20],
    }),
  );

  expect([
    leo.together.nightGames,
    ines.against.nightGames,
    tom.against.nightGames,
  ]).toEqual(Array(3).fill({wonCount: 2, lostCount: 1, playedCount: 4}));
});

test('a night game without the user is not counted', async () => {
  const {leo} = await loadRecords([], transaction =>
    saveNight(transaction, {pairA: ['ben', 'leo']}),
  );

  expect(leo.lastPlayedAt).toBeNull();
});

test('the most recently played come first, and a removed player is left out', async () => {
  const records = await loadRecords(
    [buildResult(0, 'A'), buildResult(1, 'A', {teamA: ['me'], teamB: ['tom']})],
    transaction =>
      savePlayer(transaction, {...buildPlayer('ines'), isRemoved: true}),
  );

  expect(Object.keys(records)).toEqual(['tom', 'leo', 'ben']);
});
