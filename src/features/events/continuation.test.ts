import {buildPlayerIds, countMeetings} from 'test/builders/eventFairness';
import {buildEvent, playRounds} from 'test/builders/events';

import {
  computeStandings,
  listGamePlayerIds,
  lockCurrentRound,
  setGameScore,
} from '.';
import {planMexicanoRound} from './continuation';

const FIRST_GAME = {roundIndex: 0, courtIndex: 0};
const CORRECTED_SCORE = {A: 2, B: 22};

function buildSecondRound() {
  return playRounds(buildEvent({type: 'mexicano', playerCount: 10}), 1);
}

test('Mexicano pairs ranks 1 and 3 against 2 and 4, then 5 and 7 against 6 and 8', () => {
  const round = planMexicanoRound({
    history: [],
    playerIds: buildPlayerIds(8),
    courtCount: 2,
    seed: 1,
  });
  expect(round.games).toEqual([
    {pairA: ['P1', 'P3'], pairB: ['P2', 'P4']},
    {pairA: ['P5', 'P7'], pairB: ['P6', 'P8']},
  ]);
});

test('the first Mexicano round depends on the seed', () => {
  const [first, second] = [1, 2].map(
    seed => buildEvent({type: 'mexicano', playerCount: 8, seed}).event.rounds,
  );
  expect(first).not.toEqual(second);
});

test('a correction pairs an unstarted Mexicano round from the new standings', () => {
  const before = buildSecondRound();
  const after = setGameScore(before, FIRST_GAME, CORRECTED_SCORE);
  const {games, restingIds} = after.event.rounds[1];
  const [first, second, third, fourth] = computeStandings(after)
    .map(row => row.playerId)
    .filter(playerId => !restingIds.includes(playerId));
  expect(listGamePlayerIds(games[0])).toEqual([first, third, second, fourth]);
  expect(games).not.toEqual(before.event.rounds[1].games);
});

test('a correction does not change who rests', () => {
  const before = buildSecondRound();
  const after = setGameScore(before, FIRST_GAME, CORRECTED_SCORE);
  expect(new Set(after.event.rounds[1].restingIds)).toEqual(
    new Set(before.event.rounds[1].restingIds),
  );
});

test('a correction leaves the event record of a started Mexicano round untouched', () => {
  const before = lockCurrentRound(buildSecondRound());
  expect(setGameScore(before, FIRST_GAME, CORRECTED_SCORE).event).toBe(
    before.event,
  );
});

test('8 players on 1 court do not split into two groups that never meet', () => {
  const {event} = playRounds(
    buildEvent({
      type: 'mexicano',
      playerCount: 8,
      courtCount: 1,
      roundCount: 10,
    }),
    10,
  );
  const opponentCounts = countMeetings(
    event.rounds,
    buildPlayerIds(8),
    'opponents',
  );
  // Two groups of four hold 12 pairs.
  expect(opponentCounts.filter(count => count > 0).length).toBeGreaterThan(12);
});
