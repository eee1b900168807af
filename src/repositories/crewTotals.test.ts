import fc from 'fast-check';

import {listCredits, rankMembers, sumCredits} from 'features/crews';
import {buildSharedMatch} from 'test/builders/crews';
import {openTestDatabases} from 'test/builders/database';

import {deletePostRows, insertPost} from './crewPosts';
import {insertCrew} from './crews';
import {listAllTimeTotals, listTotalsSince} from './crewTotals';

const MEMBERS = ['ana', 'ben', 'cai'];
const HOUR_MS = 3_600_000;

function buildPost(crewId, id, authorRef, result) {
  const content = {kind: 'result', text: '', result};
  const clientId = String(id);
  return {
    crewId,
    id,
    clientId,
    authorRef,
    content,
    mediaId: null,
    createdAt: 0,
  };
}

const resultArbitrary = fc
  .record({
    authorRef: fc.constantFrom(...MEMBERS),
    players: fc.shuffledSubarray(MEMBERS, {minLength: 2, maxLength: 2}),
    id: fc.constantFrom('a', 'b'),
    week: fc.nat(1),
    hour: fc.constantFrom(0, 1, 2, 20, 30),
    durationHours: fc.nat(2),
    isDeleted: fc.boolean(),
  })
  .map(({authorRef, players, id, week, hour, durationHours, isDeleted}) => {
    const startedAt = (week * 7 * 24 + hour) * HOUR_MS;
    const result = buildSharedMatch({
      id: `${id} ${startedAt}`,
      A: [players[0]],
      B: [players[1]],
      startedAt,
      endedAt: startedAt + durationHours * HOUR_MS,
    });
    return {authorRef, result, isDeleted};
  });

test('stored totals equal a full count after repeated inserts and deletions, newest first', async () => {
  const {database} = await openTestDatabases();
  let crewCount = 0;
  const historyArbitrary = fc.array(resultArbitrary, {minLength: 8});

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async history => {
      const crewId = `crew-${crewCount++}`;
      await database.runTransaction(async transaction => {
        await insertCrew(transaction, {id: crewId, key: ''});
        const entries = [...history.entries()].reverse();
        for (const [id, {authorRef, result}] of [...entries, ...entries]) {
          await insertPost(
            transaction,
            buildPost(crewId, id, authorRef, result),
          );
        }
        for (const [id, {isDeleted}] of [...entries, ...entries]) {
          if (isDeleted) {
            await deletePostRows(transaction, crewId, id);
          }
        }
      });

      const credits = listCredits(history.filter(post => !post.isDeleted));
      expect(
        rankMembers(MEMBERS, await listAllTimeTotals(database, crewId)),
      ).toEqual(rankMembers(MEMBERS, sumCredits(credits)));
    }),
    {seed: 1, numRuns: 40},
  );
});

test('a result from before the period is left out', async () => {
  const {database} = await openTestDatabases();
  await database.runTransaction(async transaction => {
    await insertCrew(transaction, {id: 'crew', key: ''});
    for (const [index, authorRef] of ['ana', 'ben'].entries()) {
      const result = buildSharedMatch({
        A: [authorRef],
        B: [null],
        startedAt: index,
      });
      await insertPost(
        transaction,
        buildPost('crew', index, authorRef, result),
      );
    }
  });

  expect(await listTotalsSince(database, 'crew', 1)).toEqual([
    {authorRef: 'ben', points: 3, playedCount: 1, wonCount: 1},
  ]);
});
