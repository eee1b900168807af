import type {Team} from 'features/scoring';
import {buildEvent} from 'test/builders/events';

import {
  addGamePoint,
  completeScore,
  getEventGameId,
  getGameServe,
  parseEventGameId,
  setGameScore,
  undoGamePoint,
} from '.';

const POSITION = {roundIndex: 0, courtIndex: 0};

function playPoints(winners: string, pointsPerGame = 24) {
  return [...winners].reduce(
    (state, winner) => addGamePoint(state, POSITION, winner as Team),
    buildEvent({pointsPerGame}),
  );
}

test('15 points for one pair leave 9 of 24 for the other', () => {
  expect(completeScore(24, 'B', 15)).toEqual({A: 9, B: 15});
});

test('a score that does not add up to the points per game is rejected', () => {
  expect(() => setGameScore(buildEvent(), POSITION, {A: 15, B: 10})).toThrow(
    'add up to 0 or 24',
  );
});

test('a final game takes no further point', () => {
  expect(playPoints('AABAB', 4).games[0].score).toEqual({A: 3, B: 1});
});

test('undo removes the last point', () => {
  expect(undoGamePoint(playPoints('AAB'), POSITION)).toEqual(playPoints('AA'));
});

test('an entered score replaces the counted points and cannot be undone', () => {
  const state = setGameScore(playPoints('AAB'), POSITION, {A: 4, B: 20});
  expect(undoGamePoint(state, POSITION).games[0].score).toEqual({A: 4, B: 20});
});

test.each([
  [3, 'A', 0, 1],
  [4, 'B', 0, 4],
  [8, 'A', 1, 4],
  [12, 'B', 1, 4],
  [16, 'A', 0, 4],
  [20, 'B', 0, 1],
] as const)(
  'after %i points of 21, team %s serves with player index %i',
  (pointCount, team, playerIndex, remainingCount) => {
    const [game] = playPoints('A'.repeat(pointCount), 21).games;
    expect(getGameServe(game, 21)).toEqual({
      team,
      playerId: game[`pair${team}`][playerIndex],
      remainingCount,
    });
  },
);

test('a game id is made of its event, round and court', () => {
  const key = {eventId: 'e:1', roundIndex: 12, courtIndex: 2};
  expect(getEventGameId(key)).toBe('e:1:12:2');
  expect(parseEventGameId('e:1:12:2')).toEqual(key);
});
