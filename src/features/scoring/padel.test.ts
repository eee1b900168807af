import {
  buildPadelSetup,
  buildRallies,
  expandLoveGames,
  playRallies,
} from 'test/builders/matches';

import {formatMatchScore, getScoreboard, isBreakPoint, replayMatch} from '.';

const DEUCE = 'AAABBB';
const SIX_ALL = expandLoveGames('AB'.repeat(6));

function getBoard(winners: string, rules = {}) {
  return getScoreboard(playRallies(buildPadelSetup(rules), winners));
}

function getBoardAfterUndo(winners: string) {
  return getScoreboard(
    replayMatch(buildPadelSetup(), buildRallies(winners).slice(0, -1)),
  );
}

describe('a game', () => {
  test.each([
    ['', '0', '0'],
    ['AAB', '30', '15'],
    [DEUCE, '40', '40'],
    [`${DEUCE}A`, 'AD', '40'],
    [`${DEUCE}AB`, '40', '40'],
    [`${DEUCE}ABABABB`, '40', 'AD'],
  ])('with advantage, "%s" shows %s-%s', (winners, A, B) => {
    expect(getBoard(winners, {deuceMode: 'advantage'}).points).toEqual({A, B});
  });

  test('with advantage, two points in a row from deuce win it', () => {
    expect(getBoard(`${DEUCE}BB`, {deuceMode: 'advantage'}).gamesWon).toEqual({
      A: 0,
      B: 1,
    });
  });

  test('with golden point, the point at 40-40 wins it', () => {
    expect(getBoard(`${DEUCE}B`).gamesWon).toEqual({A: 0, B: 1});
  });

  test('with star point, the third deuce decides and the receivers choose', () => {
    expect(getBoard(`${DEUCE}ABAB`, {deuceMode: 'star'})).toMatchObject({
      isDecidingPoint: true,
      serveSide: 'receiverChoice',
    });
    expect(getBoard(`${DEUCE}ABABA`, {deuceMode: 'star'}).gamesWon).toEqual({
      A: 1,
      B: 0,
    });
  });

  test('with star point, the second deuce still has an advantage', () => {
    expect(getBoard(`${DEUCE}ABA`, {deuceMode: 'star'}).points.A).toBe('AD');
  });
});

describe('the serve', () => {
  test('follows A1, B1, A2, B2 across the end of a set', () => {
    const serverIds = [0, 1, 2, 3, 4, 5, 6, 7].map(
      gameCount => getBoard(expandLoveGames('A'.repeat(gameCount))).serverId,
    );
    expect(serverIds).toEqual(['A1', 'B1', 'A2', 'B2', 'A1', 'B1', 'A2', 'B2']);
  });

  test('alternates between the right and the left', () => {
    expect(['', 'A', 'AB'].map(winners => getBoard(winners).serveSide)).toEqual(
      ['right', 'left', 'right'],
    );
  });

  test('alternates between the two players in singles', () => {
    const setup = buildPadelSetup(
      {},
      {teamA: ['A1'], teamB: ['B1'], firstServingTeam: 'B'},
    );
    expect(
      getScoreboard(playRallies(setup, expandLoveGames('AAA'))).serverId,
    ).toBe('A1');
  });

  test('goes to team B in the set after a 7-3 tie-break that A1 opened', () => {
    expect(getBoard(`${SIX_ALL} BBB AAAAAAA`).serverId).toBe('B1');
  });
});

describe('a tie-break', () => {
  test('has no golden point: 6-6 becomes 7-6 and play continues', () => {
    expect(getBoard(`${SIX_ALL} ${'AB'.repeat(6)} A`)).toMatchObject({
      isTiebreak: true,
      points: {A: '7', B: '6'},
    });
  });

  test('starts at 4-4 in a short set', () => {
    expect(
      getBoard(expandLoveGames('AB'.repeat(4)), {tiebreakAt: 4}).isTiebreak,
    ).toBe(true);
  });

  test('is not a super tie-break in a one-set match', () => {
    expect(getBoard('', {setsToWin: 1, superTiebreak: true}).isTiebreak).toBe(
      false,
    );
  });

  test('has no break point', () => {
    expect(
      isBreakPoint(
        playRallies(buildPadelSetup(), `${SIX_ALL} ${'B'.repeat(6)} AA`),
      ),
    ).toBe(false);
  });
});

describe('undo', () => {
  test('of the first tie-break point returns to 0-0 with A1 on the right', () => {
    expect(getBoardAfterUndo(`${SIX_ALL} A`)).toMatchObject({
      points: {A: '0', B: '0'},
      serverId: 'A1',
      serveSide: 'right',
    });
  });

  test('of a set point returns to 5-4, 40-30 in the first set with the same server', () => {
    expect(
      getBoardAfterUndo(`${expandLoveGames('ABABABABA')} AAABB A`),
    ).toMatchObject({
      setsWon: {A: 0, B: 0},
      gamesWon: {A: 5, B: 4},
      points: {A: '40', B: '30'},
      serverId: 'B1',
    });
  });
});

test.each([
  ['game 1', expandLoveGames('A'), true],
  ['the point after game 1', `${expandLoveGames('A')} A`, false],
  ['game 2', expandLoveGames('AB'), false],
  ['a 6-4 set', expandLoveGames('BBBB AAAAAA'), false],
  ['a 6-3 set', expandLoveGames('BBB AAAAAA'), true],
  ['5 tie-break points', `${SIX_ALL} ABABA`, false],
  ['6 tie-break points', `${SIX_ALL} ABABAB`, true],
])('change of ends after %s', (_name, winners, shouldChangeEnds) => {
  expect(getBoard(winners).shouldChangeEnds).toBe(shouldChangeEnds);
});

test.each([
  ['game', 'AAA', 'A'],
  ['break', 'BBB', 'B'],
  ['set', `${expandLoveGames('AAAAA')} AAA`, 'A'],
  ['match', `${expandLoveGames('B'.repeat(11))} BBB`, 'B'],
])('reports a %s point', (type, winners, team) => {
  expect(getBoard(winners).stakes).toEqual([{team, type}]);
});

test.each([
  ['7-5', expandLoveGames('ABABABABAB AA'), {setsToWin: 1}],
  ['5-3', expandLoveGames('ABABAB AA'), {setsToWin: 1, tiebreakAt: 4}],
  ['6-4 3-2', expandLoveGames('BBBB AAAAAA ABABA'), {}],
  ['6-0 0-6 6-0', expandLoveGames('AAAAAA BBBBBB AAAAAA'), {}],
  [
    '7-6(5) 4-6 [10-8]',
    `${SIX_ALL} ${'AB'.repeat(5)} AA ${expandLoveGames(
      'AAAA BBBBBB',
    )} ${'AB'.repeat(8)} AA`,
    {superTiebreak: true},
  ],
])('formats %s', (score, winners, rules) => {
  expect(formatMatchScore(playRallies(buildPadelSetup(rules), winners))).toBe(
    score,
  );
});
