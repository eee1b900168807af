import {abandonMatch, undoLastAction} from 'features/matches';
import {deleteMatchRecord, saveMatchLog} from 'repositories/matches';
import {saveMatchShots} from 'repositories/shots';
import {openTestDatabases, saveRecords} from 'test/builders/database';
import {
  buildMatch,
  buildPadelSetup,
  buildPickleballSetup,
  expandLoveGames,
} from 'test/builders/matches';
import {buildTally, continueMatch} from 'test/builders/statistics';

import {loadMatchSummary, loadTrends, loadWeeklyReport} from './loaders';

const SELECTION = {sport: 'padel', weekStartMs: new Date(2027, 0, 4).getTime()};
const WON_TO_LOVE = expandLoveGames('AAAAAA');
const LOST_TO_LOVE = expandLoveGames('BBBBBB');
/** 7-5 in which team A wins 4 of 24 points on return. */
const WEAK_RETURN = expandLoveGames('ABABABABABAA');

const buildOnJanuary = (day, winners, options = {}) =>
  buildMatch({
    id: `day-${day}`,
    setup: buildPadelSetup({setsToWin: 1}),
    startedAt: new Date(2027, 0, day, 18).getTime(),
    winners,
    ...options,
  });

async function openWithMatches(matches) {
  const databases = await openTestDatabases();
  await databases.database.runTransaction(transaction =>
    saveRecords(transaction, {matches}),
  );
  return databases;
}

const loadRecords = async databases =>
  (await loadTrends(databases, SELECTION)).records;

describe('loadMatchSummary', () => {
  test('a repeated weakness keeps its drill for the week, then gets the next', async () => {
    // Monday, Sunday, the next Monday, and a Monday three weeks later.
    const days = [4, 10, 11, 32];
    const matches = days.map(day => buildOnJanuary(day, WEAK_RETURN));
    const databases = await openWithMatches(matches);
    const summaries = await Promise.all(
      matches.map(({id}) => loadMatchSummary(databases, id)),
    );
    expect(summaries.map(({drill}) => drill.id)).toEqual([
      'returnDepth',
      'returnDepth',
      'sideGlassReturn',
      'chiquita',
    ]);
  });

  test('a later entered result does not replace the latest match', async () => {
    const entered = continueMatch(buildOnJanuary(2, '', {source: 'manual'}), {
      type: 'enterResult',
      sets: [{score: {A: 6, B: 1}}],
    });
    const databases = await openWithMatches([
      buildOnJanuary(1, WON_TO_LOVE),
      entered,
    ]);
    expect((await loadMatchSummary(databases, 'day-1')).isLatest).toBe(true);
  });
});

describe('personal records', () => {
  test('come from the matches of one sport', async () => {
    const databases = await openWithMatches([
      buildOnJanuary(1, WEAK_RETURN),
      buildOnJanuary(2, WON_TO_LOVE),
      buildOnJanuary(3, LOST_TO_LOVE),
      buildOnJanuary(4, 'A'.repeat(42), {
        setup: buildPickleballSetup({
          gameTo: 21,
          gamesToWin: 2,
          scoring: 'rally',
        }),
      }),
    ]);
    expect(await loadRecords(databases)).toEqual({
      matchCount: 3,
      longestWinStreak: 2,
      comebackCount: 0,
      topSmashKmh: null,
      bestRun: {matchId: 'day-2', value: 24},
      longestMatchMs: {matchId: 'day-1', value: 48 * 30_000},
      bestPointWinRate: {matchId: 'day-2', value: 1},
    });
  });

  test('include the top smash', async () => {
    const databases = await openWithMatches([buildOnJanuary(1, WON_TO_LOVE)]);
    await databases.database.runTransaction(transaction =>
      saveMatchShots(transaction, 'day-1', [
        {type: 'smash', timestampMs: 1, speedKmh: 97},
      ]),
    );
    expect((await loadRecords(databases)).topSmashKmh).toEqual({
      matchId: 'day-1',
      value: 97,
    });
  });

  test('take no share of points from an unfinished match', async () => {
    const match = buildOnJanuary(1, 'A'.repeat(20));
    const databases = await openWithMatches([
      abandonMatch(match, match.startedAt),
    ]);
    expect((await loadRecords(databases)).bestPointWinRate).toBeNull();
  });

  test.each([
    [
      'an undo',
      (transaction, match) => saveMatchLog(transaction, undoLastAction(match)),
    ],
    [
      'a deletion',
      (transaction, match) => deleteMatchRecord(transaction, match.id),
    ],
  ])('drop a match after %s', async (_name, changeMatch) => {
    const match = buildOnJanuary(1, WON_TO_LOVE);
    const databases = await openWithMatches([match]);
    await databases.database.runTransaction(transaction =>
      changeMatch(transaction, match),
    );
    expect(await loadRecords(databases)).toMatchObject({
      matchCount: 0,
      bestRun: null,
    });
  });
});

test("the weekly report reviews the previous week's last drill", async () => {
  const databases = await openWithMatches([
    buildOnJanuary(2, WEAK_RETURN),
    buildOnJanuary(3, WEAK_RETURN),
    buildOnJanuary(5, WON_TO_LOVE),
  ]);
  expect(
    (await loadWeeklyReport(databases, SELECTION)).drillReview,
  ).toMatchObject({
    drill: {id: 'returnDepth'},
    verdict: 'improved',
    previousTally: buildTally(8, 48),
    tally: buildTally(12, 12),
  });
});

test('three matches a week with one weakness get another drill each week', async () => {
  const days = [4, 6, 8, 11, 13, 15, 18, 20, 22];
  const databases = await openWithMatches(
    days.map(day => buildOnJanuary(day, WEAK_RETURN)),
  );
  const reports = await Promise.all(
    [4, 11, 18].map(day =>
      loadWeeklyReport(databases, {
        sport: 'padel',
        weekStartMs: new Date(2027, 0, day).getTime(),
      }),
    ),
  );
  expect(new Set(reports.map(({nextDrill}) => nextDrill.id)).size).toBe(3);
});
