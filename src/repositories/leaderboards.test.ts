import {openTestDatabases, saveRecords} from 'test/builders/database';
import {buildGame, buildResult, buildResults} from 'test/builders/people';

import {getLeaderboardScores} from './leaderboards';

test('the scores count only finished matches that were scored live', async () => {
  const {database} = await openTestDatabases();
  await database.runTransaction(transaction =>
    saveRecords(transaction, {
      matches: [
        ...buildResults('ABA'),
        {...buildResult(3, 'A'), source: 'manual'},
        buildGame(4, 'AAA'),
      ],
    }),
  );

  expect(await getLeaderboardScores(database)).toEqual({
    padelWins: 0,
    pickleballWins: 2,
    matchesPlayed: 3,
  });
});
