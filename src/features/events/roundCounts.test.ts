import {
  buildPlayerIds,
  countRests,
  EVENT_GRID,
  getSpread,
} from 'test/builders/eventFairness';
import {buildEvent, playRounds} from 'test/builders/events';

import {
  DEFAULT_EVENT_DRAFT,
  findEvenRoundCount,
  getDraftPlan,
  proposeRoundCount,
  setRosterEntry,
  setRoundCount,
  startNextRound,
} from '.';

test.each([
  [4, 1, 6],
  [6, 1, 6],
  [8, 2, 7],
  [9, 2, 9],
  [14, 3, 7],
  [23, 5, 23],
])(
  '%i players on %i courts are proposed %i rounds',
  (playerCount, courtCount, expected) => {
    expect(proposeRoundCount({playerCount, courtCount})).toBe(expected);
  },
);

test('everyone plays equally often at the proposed round count of every cell', () => {
  const spreads = EVENT_GRID.map(cell => {
    const {event} = buildEvent({...cell, roundCount: proposeRoundCount(cell)});
    return getSpread(
      countRests(event.rounds, buildPlayerIds(cell.playerCount)),
    );
  });
  expect(new Set(spreads)).toEqual(new Set([0]));
});

test('a draft uses at most one court per four players', () => {
  const draft = {
    ...DEFAULT_EVENT_DRAFT,
    playerNames: buildPlayerIds(11),
    courtCount: 3,
  };
  expect(getDraftPlan(draft).courtCount).toBe(2);
});

test('4 rounds of 6 players are evened out at round 6', () => {
  const state = playRounds(buildEvent({playerCount: 6, roundCount: 4}), 4);
  expect(findEvenRoundCount(state)).toBe(6);
  expect(
    countRests(setRoundCount(state, 6).event.rounds, buildPlayerIds(6)),
  ).toEqual([2, 2, 2, 2, 2, 2]);
});

test('no round count evens out a late arrival', () => {
  const state = playRounds(buildEvent({playerCount: 6}), 1);
  expect(
    findEvenRoundCount(
      setRosterEntry(state, {playerId: 'late', status: 'active'}),
    ),
  ).toBeNull();
});

test('no round count evens out a skipped game', () => {
  expect(
    findEvenRoundCount(startNextRound(buildEvent({playerCount: 6}))),
  ).toBeNull();
});
