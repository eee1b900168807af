import {listRallyRecords} from 'features/insights';
import {SPORTS} from 'features/scoring';
import {
  buildMatch,
  buildPickleballSetup,
  expandLoveGames,
} from 'test/builders/matches';
import {buildMatchStatistics, buildTally} from 'test/builders/statistics';

import {
  createWeeklyReport,
  findWeakness,
  getDrill,
  isCostly,
  listDrills,
  measureFocus,
  selectDrill,
} from '.';

const listRallies = options => listRallyRecords(buildMatch(options));

describe('findWeakness', () => {
  test.each([
    ['return', expandLoveGames('ABABAB'), buildTally(0, 12)],
    ['serve', expandLoveGames('BABABA'), buildTally(0, 12)],
    ['pressure', 'AAABBBB'.repeat(6), buildTally(0, 15)],
    ['recovery', 'BBBAAAA'.repeat(6), buildTally(6, 18)],
  ])('selects %s', (focus, winners, tally) => {
    expect(findWeakness(listRallies({winners}))).toMatchObject({focus, tally});
  });

  test('measures the cost against the baseline', () => {
    const rallies = listRallies({winners: expandLoveGames('ABABAB')});
    // Receivers win 42% of padel points, and team A won none of its 12.
    expect(findWeakness(rallies).excessLossCount).toBeCloseTo(5.04);
  });

  test('returns null for 19 rallies', () => {
    expect(findWeakness(listRallies({winners: 'B'.repeat(19)}))).toBeNull();
  });

  test('ignores a focus with fewer than 8 rallies', () => {
    // Team A converts none of 4 break points, its worst result, and wins everything else.
    const winners = `AAAA AAABBBB ${expandLoveGames('AAAA')}`;
    expect(findWeakness(listRallies({winners})).focus).toBe('return');
  });

  test('finds no costly weakness in a set won to love', () => {
    const rallies = listRallies({winners: 'A'.repeat(24)});
    expect(isCostly(findWeakness(rallies))).toBe(false);
  });
});

test('pickleball pressure starts two points from the target', () => {
  const rallies = listRallies({
    setup: buildPickleballSetup({scoring: 'rally'}),
    winners: `${'A'.repeat(9)} BBAA`,
  });
  expect(measureFocus(rallies, 'pressure').tally).toEqual(buildTally(2, 4));
});

describe.each(SPORTS)('the %s drills', sport => {
  test('number at least 12', () => {
    expect(listDrills(sport).length).toBeGreaterThanOrEqual(12);
  });

  test.each(['serve', 'return', 'pressure', 'recovery'])(
    'differ for three consecutive weeks of a %s weakness',
    focus => {
      const drillIds = [7, 8, 9].map(
        earlierWeekCount => selectDrill(sport, {focus, earlierWeekCount}).id,
      );
      expect(new Set(drillIds).size).toBe(3);
    },
  );
});

describe('createWeeklyReport', () => {
  const mondayMs = new Date(2027, 0, 4).getTime();

  test('splits the matches at Monday midnight', () => {
    const matches = [mondayMs - 1, mondayMs, mondayMs + 1].map(startedAt =>
      buildMatchStatistics(startedAt),
    );
    expect(createWeeklyReport(matches, mondayMs, null)).toMatchObject({
      week: {matchCount: 2, durationMs: 7_200_000},
      previousWeek: {matchCount: 1, durationMs: 3_600_000},
    });
  });

  test.each([
    ['improved', buildTally(9, 20)],
    ['unchanged', buildTally(8, 20)],
    ['declined', buildTally(7, 20)],
    ['tooFew', buildTally(7, 7)],
  ])('rates the drilled statistic as %s', (expectedVerdict, tally) => {
    const matches = [
      buildMatchStatistics(mondayMs - 1, 'B', {return: buildTally(20, 50)}),
      buildMatchStatistics(mondayMs, 'A', {return: tally}),
    ];
    const report = createWeeklyReport(matches, mondayMs, getDrill('chiquita'));
    expect(report.drillReview.verdict).toBe(expectedVerdict);
  });
});
