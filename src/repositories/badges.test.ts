import type {Transaction} from 'data/sqlite/database';
import {isBadgeUnlocked, type BadgeKey} from 'features/badges';
import {abandonMatch, undoLastAction, type Match} from 'features/matches';
import type {PadelRules} from 'features/scoring';
import {openTestDatabases, saveRecords} from 'test/builders/database';
import {
  buildMatch,
  buildPadelSetup,
  expandLoveGames,
  MATCH_START,
} from 'test/builders/matches';
import {
  buildGame,
  buildResult,
  buildResults,
  DAY_MS,
  saveNight,
} from 'test/builders/people';

import {listBadges} from './badges';
import {deleteMatchRecord, saveMatchLog} from './matches';
import {saveMatchShots} from './shots';

type Write = (transaction: Transaction) => Promise<unknown>;

async function loadBadges(matches: Match[], write?: Write) {
  const {database} = await openTestDatabases();
  await database.runTransaction(async transaction => {
    await saveRecords(transaction, {matches});
    await write?.(transaction);
  });
  return listBadges(database);
}

async function loadBadge(key: BadgeKey, matches: Match[], write?: Write) {
  return (await loadBadges(matches, write)).find(badge => badge.key === key)!;
}

function buildPadelMatch(winners: string, rules: Partial<PadelRules> = {}) {
  return buildMatch({setup: buildPadelSetup(rules), winners});
}

function buildPadelSets(gameWinners: string) {
  return buildPadelMatch(expandLoveGames(gameWinners), {setsToWin: 2});
}

function saveSmash(speedKmh: number): Write {
  return transaction =>
    saveMatchShots(transaction, 'match-0', [
      {type: 'smash', timestampMs: 0, speedKmh},
    ]);
}

const abandon = (match: Match) => abandonMatch(match, MATCH_START);

test('without records, every badge has no progress', async () => {
  const badges = await loadBadges([]);

  expect(badges.map(badge => badge.progress)).toEqual(Array(16).fill(0));
});

test('a badge is dated by the first match that earned it', async () => {
  expect(await loadBadge('firstWin', buildResults('BAA'))).toMatchObject({
    unlockedAt: MATCH_START + DAY_MS,
    matchId: 'match-1',
  });
});

test.each([
  ['a 6-0 set in a lost match', 1, buildPadelSets('AAAAAA BBBBBB BBBBBB')],
  ['an 11-0 pickleball game', 1, buildGame(0, 'A'.repeat(11))],
  ['a 6-0 set in an unfinished match', 1, abandon(buildPadelSets('AAAAAA B'))],
  ['a 5-0 lead in an unfinished match', 0, abandon(buildPadelSets('AAAAA'))],
  ['a 6-0 set in a live match', 0, buildPadelSets('AAAAAA B')],
  ['two 6-1 sets', 0, buildPadelSets('BAAAAAA BAAAAAA')],
  ['two 0-6 sets', 0, buildPadelSets('BBBBBB BBBBBB')],
])('Bagel after %s has progress %i', async (_name, progress, match) => {
  expect(await loadBadge('bagel', [match])).toMatchObject({progress});
});

test.each([
  ['a lost first set', 1, buildPadelSets('BBBBBB BAAAAAA BAAAAAA AAA')],
  ['a lost second set', 0, buildPadelSets('BAAAAAA BBBBBB BAAAAAA AAA')],
  ['0-5 in pickleball', 1, buildGame(0, 'BBBBB' + 'A'.repeat(11))],
  ['0-4 in pickleball', 0, buildGame(0, 'BBBB' + 'A'.repeat(11))],
])(
  'a win after %s gives Comeback progress %i',
  async (_name, progress, match) => {
    expect(await loadBadge('comeback', [match])).toMatchObject({progress});
  },
);

test.each([
  [99.9, {progress: 99, matchId: null}],
  [100, {progress: 100, matchId: 'match-0'}],
])('a smash of %f km/h gives Rocket %o', async (speedKmh, expected) => {
  expect(
    await loadBadge('rocket', buildResults('B'), saveSmash(speedKmh)),
  ).toMatchObject(expected);
});

test.each<[string, Parameters<typeof saveNight>[1], BadgeKey[]]>([
  ['first in an Americano', {}, ['americanoChampion']],
  ['first in a Mexicano', {type: 'mexicano'}, ['mexicanoChampion']],
  ['third in an Americano', {scoresA: [8]}, []],
  ['leading a running Americano', {status: 'running'}, []],
])(
  '%s unlocks the matching champion badge only',
  async (_name, night, keys) => {
    const badges = await loadBadges([], transaction =>
      saveNight(transaction, night),
    );

    expect(badges.filter(isBadgeUnlocked).map(({key}) => key)).toEqual(keys);
  },
);

test.each([
  ['AAAABAA', {progress: 2, matchId: null}],
  ['BAAAAAAB', {progress: 5, matchId: 'match-5'}],
])('the results %s give On fire %o', async (winners, expected) => {
  expect(await loadBadge('onFire', buildResults(winners))).toMatchObject(
    expected,
  );
});

test('Lightning shows the best run of one match, not a sum', async () => {
  expect(await loadBadge('lightning', buildResults('AA'))).toMatchObject({
    progress: 6,
  });
});

test('Marathon shows the most rallies of one match', async () => {
  expect(await loadBadge('marathon', buildResults('AB'))).toMatchObject({
    progress: 13,
  });
});

test('Ice cold counts the golden points won', async () => {
  const match = buildPadelMatch('AAABBBA AAABBBB AAABBBA', {
    deuceMode: 'golden',
  });

  expect(await loadBadge('iceCold', [abandon(match)])).toMatchObject({
    progress: 2,
  });
});

test('Breaker counts the games won on return', async () => {
  expect(
    await loadBadge('breaker', [abandon(buildPadelSets('AAAAAB'))]),
  ).toMatchObject({progress: 2});
});

test('All-rounder needs a win in each sport', async () => {
  const matches = [buildPadelSets('A'.repeat(12)), buildResult(3, 'A')];

  expect(await loadBadge('allRounder', matches)).toMatchObject({
    matchId: 'match-3',
  });
});

test('Explorer counts each court once', async () => {
  const matches = ['north', 'south', 'north', undefined].map((courtId, index) =>
    buildResult(index, 'B', {courtId}),
  );

  expect(await loadBadge('explorer', matches)).toMatchObject({progress: 2});
});

test('Mixer counts each named partner once', async () => {
  const matches = ['leo', 'ben', 'leo', 'placeholder:x'].map((id, index) =>
    buildResult(index, 'B', {teamA: ['me', id]}),
  );

  expect(await loadBadge('mixer', matches)).toMatchObject({progress: 2});
});

test('Regular unlocks at the 25th finished match', async () => {
  expect(
    await loadBadge('regular', buildResults('AB'.repeat(13))),
  ).toMatchObject({progress: 25, matchId: 'match-24'});
});

test('Centurion counts wins only', async () => {
  expect(await loadBadge('centurion', buildResults('ABA'))).toMatchObject({
    progress: 2,
  });
});

test('undoing the match point takes back every badge of the match', async () => {
  const match = buildGame(0, 'A'.repeat(11), {courtId: 'north'});

  const badges = await loadBadges([match], async transaction => {
    await saveSmash(120)(transaction);
    await saveMatchLog(transaction, undoLastAction(match));
  });

  expect(badges.filter(badge => badge.progress > 0)).toEqual([]);
});

test('deleting a match passes its badge to the next one that earns it', async () => {
  const badge = await loadBadge('firstWin', buildResults('ABA'), transaction =>
    deleteMatchRecord(transaction, 'match-0'),
  );

  expect(badge.matchId).toBe('match-2');
});
