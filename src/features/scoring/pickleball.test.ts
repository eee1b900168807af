import {buildPickleballSetup, playRallies} from 'test/builders/matches';

import {formatMatchScore, getScoreboard} from '.';

const SINGLES = {teamA: ['A1'], teamB: ['B1']};

function getBoard(winners: string, rules = {}, teams = {}) {
  return getScoreboard(
    playRallies(buildPickleballSetup(rules, teams), winners),
  );
}

test.each([
  ['', '0-0-2', 'A1', 'right', null],
  ['A', '1-0-2', 'A1', 'left', 'point'],
  ['AB', '0-1-1', 'B1', 'right', 'sideOut'],
  ['ABA', '0-1-2', 'B2', 'left', 'secondServer'],
  ['ABAA', '1-0-1', 'A2', 'right', 'sideOut'],
  ['ABBA', '1-1-2', 'B2', 'right', 'secondServer'],
])(
  'side-out doubles after "%s" is %s with %s on the %s',
  (winners, scoreCall, serverId, serveSide, lastOutcome) => {
    expect(getBoard(winners)).toMatchObject({
      scoreCall,
      serverId,
      serveSide,
      lastOutcome,
    });
  },
);

test.each([
  ['', '0-0', 'A1', 'right'],
  ['AB', '0-1', 'B1', 'right'],
  ['ABA', '1-0', 'A1', 'left'],
])(
  'side-out singles after "%s" is %s with %s on the %s',
  (winners, scoreCall, serverId, serveSide) => {
    expect(getBoard(winners, {}, SINGLES)).toMatchObject({
      scoreCall,
      serverId,
      serveSide,
    });
  },
);

test.each([
  ['B', '1-0', 'B2', 'right'],
  ['BA', '1-1', 'A2', 'right'],
  ['BAA', '2-1', 'A2', 'left'],
])(
  'rally doubles after "%s" is %s with %s on the %s',
  (winners, scoreCall, serverId, serveSide) => {
    expect(getBoard(winners, {scoring: 'rally'})).toMatchObject({
      scoreCall,
      serverId,
      serveSide,
    });
  },
);

test.each([11, 15, 21])('a game to %i ends at its target', gameTo => {
  expect(getBoard('A'.repeat(gameTo - 1), {gameTo}).winner).toBeNull();
  expect(getBoard('A'.repeat(gameTo), {gameTo}).winner).toBe('A');
});

test('a rally-scoring game can be won on receive', () => {
  expect(getBoard(`${'A'.repeat(10)} B A`, {scoring: 'rally'}).winner).toBe(
    'A',
  );
});

test('the receivers have no game point in side-out scoring', () => {
  expect(getBoard(`${'A'.repeat(10)} B`).stakes).toEqual([]);
});

test('the other team opens the second game, after a change of ends', () => {
  expect(getBoard('A'.repeat(11), {gamesToWin: 2})).toMatchObject({
    gamesWon: {A: 1, B: 0},
    scoreCall: '0-0-2',
    serverId: 'B1',
    shouldChangeEnds: true,
  });
});

test.each([
  ['the first team reaches 6 of 11', 'A'.repeat(6), {}, true],
  ['the first team reaches 8 of 15', 'A'.repeat(8), {gameTo: 15}, true],
  ['the first team reaches 11 of 21', 'A'.repeat(11), {gameTo: 21}, true],
  ['the second team reaches 6', 'AAAAAA BBBBBB', {scoring: 'rally'}, false],
  ['a side out at 6', 'AAAAAA B', {}, false],
  ['6 in the first of three games', 'A'.repeat(6), {gamesToWin: 2}, false],
  [
    '6 in the third game',
    `${'A'.repeat(11)} ${'B'.repeat(11)} AAAAAA`,
    {gamesToWin: 2},
    true,
  ],
])('change of ends when %s', (_name, winners, rules, shouldChangeEnds) => {
  expect(getBoard(winners, rules).shouldChangeEnds).toBe(shouldChangeEnds);
});

test('formats a game that went past its target', () => {
  const setup = buildPickleballSetup({scoring: 'rally'});
  expect(formatMatchScore(playRallies(setup, `${'AB'.repeat(11)} BB`))).toBe(
    '11-13',
  );
});
