import {openTestDatabases, saveRecords} from 'test/builders/database';
import {
  buildMatch,
  buildPickleballSetup,
  expandLoveGames,
} from 'test/builders/matches';

import {deleteMatchRecord, saveMatchLineup} from './matches';
import {
  countEndedMatches,
  getLiveMatch,
  getMatch,
  listEndedMatches,
} from './matchQueries';

const PADEL_WIN = buildMatch({
  id: 'padel',
  winners: expandLoveGames('A'.repeat(12)),
});
const PICKLEBALL_LOSS = buildMatch({
  id: 'pickleball',
  setup: buildPickleballSetup(),
  winners: 'B'.repeat(12),
});
const LIVE_MATCH = buildMatch({id: 'live', winners: 'AB'});

async function openWithMatches() {
  const {database} = await openTestDatabases();
  await database.runTransaction(transaction =>
    saveRecords(transaction, {
      matches: [PADEL_WIN, PICKLEBALL_LOSS, LIVE_MATCH],
    }),
  );
  return database;
}

const listIds = matches => matches.map(match => match.id);

const listRevisions = database =>
  database.executeSql(
    "SELECT record_type, revision, is_deleted FROM record_revisions WHERE record_id = 'padel'",
  );

test('reads the live match back unchanged', async () => {
  expect(await getLiveMatch(await openWithMatches())).toEqual(LIVE_MATCH);
});

test('pages through matches that started at the same time', async () => {
  const database = await openWithMatches();
  const firstPage = await listEndedMatches(database, {limit: 1});
  const rest = await listEndedMatches(database, {
    limit: 5,
    after: firstPage[0],
  });
  expect(listIds([...firstPage, ...rest])).toEqual(['pickleball', 'padel']);
});

test.each([
  [{sport: 'pickleball'}, ['pickleball']],
  [{playerId: 'me'}, ['padel']],
  [{courtId: 'unused'}, []],
])('filters by %j', async (filter, expectedIds) => {
  expect(
    listIds(
      await listEndedMatches(await openWithMatches(), {...filter, limit: 5}),
    ),
  ).toEqual(expectedIds);
});

test('counts ended matches and wins', async () => {
  expect(await countEndedMatches(await openWithMatches())).toEqual({
    matchCount: 2,
    wonCount: 1,
  });
});

test('an edit to the players leaves the revision of the log', async () => {
  const database = await openWithMatches();
  await database.runTransaction(transaction =>
    saveMatchLineup(transaction, PADEL_WIN),
  );
  expect(await listRevisions(database)).toEqual([
    {record_type: 'matchLineup', revision: 2, is_deleted: 0},
    {record_type: 'matchLog', revision: 1, is_deleted: 0},
  ]);
});

test('a deleted match leaves only deletion markers', async () => {
  const database = await openWithMatches();
  await database.runTransaction(transaction =>
    deleteMatchRecord(transaction, 'padel'),
  );
  expect(await getMatch(database, 'padel')).toBeNull();
  expect((await listRevisions(database)).map(row => row.is_deleted)).toEqual([
    1, 1, 1,
  ]);
});
