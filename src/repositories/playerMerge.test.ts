import type {Match} from 'features/matches';
import {
  buildPlayer,
  openTestDatabases,
  saveRecords,
} from 'test/builders/database';
import {MATCH_START} from 'test/builders/matches';
import {buildResult, saveNight} from 'test/builders/people';

import {getEvent} from './eventQueries';
import {getMatch, listEndedMatches} from './matchQueries';
import {mergePlayerRecords} from './playerMerge';
import {listPlayers} from './players';

const SEPARATE_MATCHES = [
  buildResult(0, 'A', {teamA: ['me', 'ana']}),
  buildResult(1, 'B', {teamB: ['tom', 'duplicate']}),
];

async function mergeDuplicate(
  matches: Match[],
  night?: Parameters<typeof saveNight>[1],
) {
  const {database} = await openTestDatabases();
  const players = [buildPlayer('ana'), buildPlayer('duplicate')];
  const conflict = await database.runTransaction(async transaction => {
    await saveRecords(transaction, {players, matches});
    if (night) {
      await saveNight(transaction, night);
    }
    return mergePlayerRecords(transaction, 'duplicate', 'ana');
  });
  return {database, conflict};
}

test('merging two players keeps all their matches', async () => {
  const {database} = await mergeDuplicate(SEPARATE_MATCHES);

  const matches = await listEndedMatches(database, {playerId: 'ana', limit: 9});

  expect(matches.map(({id}) => id)).toEqual(['match-1', 'match-0']);
});

test('the kept player takes the slot of the duplicate, and the log is unchanged', async () => {
  const {database} = await mergeDuplicate(SEPARATE_MATCHES);

  expect(await getMatch(database, 'match-1')).toEqual(
    buildResult(1, 'B', {teamB: ['tom', 'ana']}),
  );
});

test('a merge revises only the changed lineup and the duplicate', async () => {
  const {database} = await mergeDuplicate(SEPARATE_MATCHES);

  expect(
    await database.executeSql(
      'SELECT record_type, record_id, is_deleted FROM record_revisions WHERE revision > 1',
    ),
  ).toEqual([
    {record_type: 'matchLineup', record_id: 'match-1', is_deleted: 0},
    {record_type: 'player', record_id: 'duplicate', is_deleted: 0},
  ]);
});

test('the duplicate keeps their name, for a match that arrives after the merge', async () => {
  const {database} = await mergeDuplicate(SEPARATE_MATCHES);

  expect(await listPlayers(database)).toContainEqual({
    ...buildPlayer('duplicate'),
    isRemoved: true,
  });
});

test('a merge moves the games of a night', async () => {
  const {database} = await mergeDuplicate([], {pairB: ['duplicate', 'tom']});

  const night = await getEvent(database, 'night-1');

  expect(night?.games[0].pairB).toEqual(['ana', 'tom']);
});

test('players who share a match are not merged', async () => {
  const {database, conflict} = await mergeDuplicate([
    buildResult(0, 'A', {teamA: ['me', 'ana'], teamB: ['duplicate', 'tom']}),
  ]);

  expect(conflict).toEqual({type: 'match', startedAt: MATCH_START});
  expect(await listPlayers(database)).toContainEqual(buildPlayer('duplicate'));
});

test('players who share a running night are not merged', async () => {
  const {conflict} = await mergeDuplicate([], {
    pairB: ['duplicate', 'ana'],
    status: 'running',
  });

  expect(conflict).toEqual({type: 'event', name: 'Friday Americano'});
});

test('the user cannot be merged into another player', async () => {
  const {database} = await openTestDatabases();

  await expect(
    database.runTransaction(transaction =>
      mergePlayerRecords(transaction, 'me', 'ana'),
    ),
  ).rejects.toThrow('Cannot merge fromId me into toId ana');
});
