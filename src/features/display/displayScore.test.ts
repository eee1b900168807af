import {buildDisplayScore} from 'test/builders/displayScore';
import {
  buildMatch,
  buildPadelSetup,
  buildPickleballSetup,
  expandLoveGames,
} from 'test/builders/matches';

const BEST_OF_THREE = buildPadelSetup({setsToWin: 2, superTiebreak: true});
const ONE_SET_EACH = expandLoveGames('BBBBBB AAAAAA');

test('holds the names and the score of a padel match, and nothing else', () => {
  const winners = `${expandLoveGames('BBBBBB A')} AAB`;

  expect(
    buildDisplayScore(buildMatch({setup: BEST_OF_THREE, winners})),
  ).toEqual({
    teams: {
      A: {
        name: 'Maya & Leo',
        points: '30',
        sets: [
          {count: 0, isLost: true},
          {count: 1, isLost: false},
        ],
      },
      B: {
        name: 'Inés & Tom',
        points: '15',
        sets: [
          {count: 6, isLost: false},
          {count: 0, isLost: false},
        ],
      },
    },
    servingTeam: 'B',
    scoreCall: null,
    status: null,
    isEnded: false,
    winner: null,
    isWatchDisconnected: false,
  });
});

test('shows no games for a super tie-break', () => {
  const match = buildMatch({
    setup: BEST_OF_THREE,
    winners: `${ONE_SET_EACH} AAA`,
  });

  expect(buildDisplayScore(match).teams.A).toMatchObject({
    points: '3',
    sets: [{count: 0}, {count: 6}],
  });
});

test('shows the sets won as the result of a longer match', () => {
  const winners = ONE_SET_EACH + 'A'.repeat(10);

  expect(
    buildDisplayScore(buildMatch({setup: BEST_OF_THREE, winners})),
  ).toMatchObject({
    teams: {
      A: {points: '2', sets: [{count: 0}, {count: 6}, {count: 10}]},
      B: {points: '1'},
    },
    winner: 'A',
    servingTeam: null,
  });
});

test('shows the points as the result of a single pickleball game', () => {
  const setup = buildPickleballSetup({scoring: 'rally', gamesToWin: 1});
  const match = buildMatch({setup, winners: `BBB${'A'.repeat(11)}`});

  expect(buildDisplayScore(match)).toMatchObject({
    teams: {A: {points: '11', sets: []}, B: {points: '3', sets: []}},
    scoreCall: null,
  });
});
