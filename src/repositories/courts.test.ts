import {openTestDatabases, saveRecords} from 'test/builders/database';
import {MATCH_START} from 'test/builders/matches';
import {
  buildCourt,
  buildGame,
  buildResults,
  DAY_MS,
} from 'test/builders/people';

import {listCourtSummaries, saveCourt} from './courts';

test('each court has the record of its ended matches, the most played first', async () => {
  const {database} = await openTestDatabases();
  const unplayedCourt = buildCourt('Arena');
  const playedCourt = buildCourt('Riverside', {latitude: 0, longitude: 0});
  const courtId = playedCourt.id;
  await database.runTransaction(async transaction => {
    await saveCourt(transaction, unplayedCourt);
    await saveCourt(transaction, playedCourt);
    await saveRecords(transaction, {
      matches: [
        ...buildResults('ABA', {courtId}),
        buildGame(3, 'A', {courtId}),
      ],
    });
  });

  expect(await listCourtSummaries(database)).toEqual([
    {
      ...playedCourt,
      matchCount: 3,
      wonCount: 2,
      lostCount: 1,
      lastPlayedAt: MATCH_START + 2 * DAY_MS,
    },
    unplayedCourt,
  ]);
});
