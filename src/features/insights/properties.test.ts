import fc from 'fast-check';

import {getMatchState} from 'features/matches';
import {createRandom} from 'features/random';
import {getOpponent, TEAMS} from 'features/scoring';
import {
  buildMatch,
  buildPadelSetup,
  buildPickleballSetup,
  simulateWinners,
} from 'test/builders/matches';

import {analyzeMatch, sumTallies} from '.';

const SINGLES = {teamA: ['A1'], teamB: ['B1']};

const PADEL_SETUPS = [
  buildPadelSetup({deuceMode: 'golden'}),
  buildPadelSetup({deuceMode: 'advantage', tiebreakAt: 4}),
  buildPadelSetup({deuceMode: 'star', setsToWin: 1}, SINGLES),
];
const RALLY_SCORING_SETUPS = [
  buildPickleballSetup({scoring: 'rally', gameTo: 21}),
  buildPickleballSetup({scoring: 'rally', gamesToWin: 2}, SINGLES),
];
const SIDE_OUT_SETUPS = [
  buildPickleballSetup({gamesToWin: 2}),
  buildPickleballSetup({}, {...SINGLES, firstServingTeam: 'B'}),
];
const ALL_SETUPS = [
  ...PADEL_SETUPS,
  buildPadelSetup({superTiebreak: true}),
  ...RALLY_SCORING_SETUPS,
  ...SIDE_OUT_SETUPS,
];

/** Runs `check` for each team of 60 simulated matches. */
function assertForEachTeam(setups, check) {
  fc.assert(
    fc.property(fc.constantFrom(...setups), fc.nat(), (setup, seed) => {
      const winners = simulateWinners(setup, createRandom(seed));
      const match = buildMatch({setup, winners});
      const {teams} = analyzeMatch(match);
      const sets = getMatchState(match).completedSets;
      for (const team of TEAMS) {
        check({
          own: teams[team],
          other: teams[getOpponent(team)],
          team,
          winners,
          sets,
          totalScore: sets.reduce((sum, set) => sum + set.score[team], 0),
        });
      }
    }),
    {seed: 4, numRuns: 60},
  );
}

test('serve plus return points equal all points', () => {
  assertForEachTeam(ALL_SETUPS, ({own}) =>
    expect(sumTallies([own.serve, own.return])).toEqual(own.points),
  );
});

test("the servers' points sum to the team's", () => {
  assertForEachTeam(ALL_SETUPS, ({own}) =>
    expect(sumTallies(own.servers)).toEqual(own.serve),
  );
});

test("each served point is won by the server or the other team's return", () => {
  assertForEachTeam(ALL_SETUPS, ({own, other}) =>
    expect(own.serve.wonCount + other.return.wonCount).toBe(
      own.serve.totalCount,
    ),
  );
});

test('the best run is the longest repetition in the winners', () => {
  assertForEachTeam(ALL_SETUPS, ({own, team, winners}) => {
    const runs = winners.split(getOpponent(team));
    expect(own.bestRun).toBe(Math.max(...runs.map(run => run.length)));
  });
});

test('holds, breaks and tie-breaks sum to the games on the score sheet', () => {
  assertForEachTeam(PADEL_SETUPS, ({own, team, sets, totalScore}) => {
    const tiebreakCount = sets.filter(
      ({tiebreakPoints}) =>
        tiebreakPoints?.[team] > tiebreakPoints?.[getOpponent(team)],
    ).length;
    expect(
      own.serviceGames.wonCount + own.breakPoints.wonCount + tiebreakCount,
    ).toBe(totalScore);
  });
});

test('in side-out scoring the rallies won on serve equal the score', () => {
  assertForEachTeam(SIDE_OUT_SETUPS, ({own, totalScore}) =>
    expect(own.serve.wonCount).toBe(totalScore),
  );
});

test('in rally scoring the rallies won equal the score', () => {
  assertForEachTeam(RALLY_SCORING_SETUPS, ({own, totalScore}) =>
    expect(own.points.wonCount).toBe(totalScore),
  );
});
