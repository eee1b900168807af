import {buildEvent} from 'test/builders/events';

import {
  computeStandings,
  setRosterEntry,
  type EventGame,
  type EventState,
} from '.';

/** Each result is [a1, a2, pointsA, b1, b2, pointsB], with player numbers. */
function buildResults(results: number[][], playerCount = 4): EventState {
  const games = results.map(
    ([a1, a2, A, b1, b2, B], roundIndex): EventGame => ({
      eventId: 'event-1',
      roundIndex,
      courtIndex: 0,
      pairA: [`P${a1}`, `P${a2}`],
      pairB: [`P${b1}`, `P${b2}`],
      score: {A, B},
      rallyWinners: [],
    }),
  );
  return {...buildEvent({playerCount}), games};
}

function getRanks(state: EventState) {
  return Object.fromEntries(
    computeStandings(state).map(row => [row.playerId, row.rank]),
  );
}

test('total points rank before games won', () => {
  const state = buildResults([
    [1, 2, 13, 3, 4, 11],
    [1, 3, 13, 2, 4, 11],
    [1, 4, 2, 2, 3, 22],
  ]);
  expect(computeStandings(state)[2]).toEqual({
    playerId: 'P1',
    rank: 3,
    points: 28,
    playedCount: 3,
    wonCount: 2,
  });
});

test('games won separate players who are level on points', () => {
  const levelOnPoints = buildResults(
    [
      [1, 2, 24, 3, 4, 0],
      [3, 5, 12, 4, 6, 12],
      [3, 5, 12, 4, 6, 12],
    ],
    6,
  );
  expect(getRanks(levelOnPoints)).toEqual({
    P1: 1,
    P2: 1,
    P3: 3,
    P4: 3,
    P5: 3,
    P6: 3,
  });
});

test('a draw is no win', () => {
  const standings = computeStandings(buildResults([[1, 2, 12, 3, 4, 12]]));
  expect(standings.map(row => row.wonCount)).toEqual([0, 0, 0, 0]);
});

test('players level on points and wins share a rank', () => {
  expect(getRanks(buildResults([[1, 2, 15, 3, 4, 9]]))).toEqual({
    P1: 1,
    P2: 1,
    P3: 3,
    P4: 3,
  });
});

test('the seed orders tied players', () => {
  const [first, repeated, other] = [1, 1, 2].map(seed =>
    computeStandings(buildEvent({playerCount: 8, seed})),
  );
  expect(first).toEqual(repeated);
  expect(first).not.toEqual(other);
});

test('a game in progress does not count', () => {
  const [leader] = computeStandings(buildResults([[1, 2, 7, 3, 4, 11]]));
  expect(leader).toMatchObject({points: 0, playedCount: 0});
});

test('ranking per game removes the advantage of more games', () => {
  const state = buildResults(
    [
      [1, 2, 10, 3, 4, 14],
      [1, 5, 16, 2, 3, 8],
    ],
    5,
  );
  const perGame: EventState = {
    ...state,
    event: {...state.event, ranking: 'perGame'},
  };
  expect(computeStandings(state)[0].playerId).toBe('P1');
  expect(computeStandings(perGame)[0].playerId).toBe('P5');
});

test('a player who left without a game is omitted', () => {
  const state = setRosterEntry(buildEvent({playerCount: 5}), {
    playerId: 'P5',
    status: 'left',
  });
  expect(getRanks(state)).toEqual({P1: 1, P2: 1, P3: 1, P4: 1});
});
