import {
  buildMatch,
  buildPadelSetup,
  buildPickleballSetup,
  expandLoveGames,
} from 'test/builders/matches';
import {buildTally, continueMatch} from 'test/builders/statistics';

import {analyzeMatch} from '.';

const analyzeWinners = (setup, winners) =>
  analyzeMatch(buildMatch({setup, winners}));

describe('three padel games', () => {
  // A1 holds to 15. B1 saves three break points and loses the golden point. A2 is broken to love.
  const {teams, rallies} = analyzeWinners(
    buildPadelSetup(),
    'AABAA AAABBBA BBBB',
  );

  test.each([
    ['points', buildTally(8, 16), buildTally(8, 16)],
    ['serve', buildTally(4, 9), buildTally(3, 7)],
    ['return', buildTally(4, 7), buildTally(5, 9)],
    [
      'servers',
      [buildTally(4, 5), buildTally(0, 4)],
      [buildTally(3, 7), buildTally(0, 0)],
    ],
    ['serviceGames', buildTally(1, 2), buildTally(0, 1)],
    ['breakPoints', buildTally(1, 4), buildTally(1, 1)],
    ['decidingPoints', buildTally(1, 1), buildTally(0, 1)],
    ['sideOuts', buildTally(0, 0), buildTally(0, 0)],
    ['bestRun', 5, 4],
  ])('%s', (key, expectedA, expectedB) => {
    expect([teams.A[key], teams.B[key]]).toEqual([expectedA, expectedB]);
  });

  test('the lead follows each rally', () => {
    expect(rallies.map(rally => rally.lead)).toEqual([
      1, 2, 1, 2, 3, 4, 5, 6, 5, 4, 3, 4, 3, 2, 1, 0,
    ]);
  });
});

describe('a padel tie-break', () => {
  const {teams} = analyzeWinners(
    buildPadelSetup(),
    `${expandLoveGames('AB'.repeat(6))} BB AAAAAAA`,
  );

  test('counts its points', () => {
    expect(teams.A.tiebreakPoints).toEqual(buildTally(7, 9));
  });

  test('has no break points', () => {
    expect(teams.A.breakPoints).toEqual(buildTally(0, 0));
  });

  test('is no service game', () => {
    expect(teams.A.serviceGames).toEqual(buildTally(6, 6));
  });
});

describe('side-out doubles', () => {
  // The turns: A scores once, B none, A none, B once, and A's last turn is incomplete.
  const {teams} = analyzeWinners(buildPickleballSetup(), 'AB AA BB BAA A');

  test.each([
    ['points', buildTally(6, 10), buildTally(4, 10)],
    ['serve', buildTally(2, 5), buildTally(1, 5)],
    ['sideOuts', buildTally(1, 2), buildTally(1, 2)],
    ['breakPoints', buildTally(0, 0), buildTally(0, 0)],
  ])('%s', (key, expectedA, expectedB) => {
    expect([teams.A[key], teams.B[key]]).toEqual([expectedA, expectedB]);
  });
});

test('the service turn that wins the game counts against the receivers', () => {
  const {teams} = analyzeWinners(buildPickleballSetup(), 'A'.repeat(11));
  expect(teams.B.sideOuts).toEqual(buildTally(0, 1));
});

test('in rally scoring a service turn ends with the first lost rally', () => {
  const setup = buildPickleballSetup({scoring: 'rally'});
  expect(analyzeWinners(setup, 'B A AB BBA').teams.A.sideOuts).toEqual(
    buildTally(1, 2),
  );
});

describe('a score correction', () => {
  const match = continueMatch(
    buildMatch({setup: buildPickleballSetup(), winners: 'AA'}),
    {type: 'correctScore', points: {A: 6, B: 0}},
    'AAA B',
  );
  const {teams} = analyzeMatch(match);

  test('adds no points', () => {
    expect(teams.A.points).toEqual(buildTally(5, 6));
  });

  test('ends a run', () => {
    expect(teams.A.bestRun).toBe(3);
  });

  test('excludes its service turn', () => {
    expect(teams.B.sideOuts).toEqual(buildTally(0, 0));
  });
});

test('a server correction credits the following rallies to the new server', () => {
  const match = continueMatch(
    buildMatch({winners: 'A'}),
    {type: 'correctServer', team: 'A', playerIndex: 1},
    'AB',
  );
  expect(analyzeMatch(match).teams.A.servers).toEqual([
    buildTally(1, 1),
    buildTally(1, 2),
  ]);
});

test('an entered result has a winner and no rallies', () => {
  const match = continueMatch(buildMatch({setup: buildPickleballSetup()}), {
    type: 'enterResult',
    sets: [{score: {A: 11, B: 4}}],
  });
  expect(analyzeMatch(match)).toMatchObject({winner: 'A', rallies: []});
});

const RALLY_GAME = buildPickleballSetup({scoring: 'rally'});

test.each([
  [
    'a lost first set',
    buildPadelSetup(),
    `${'B'.repeat(24)}${'A'.repeat(48)}`,
    true,
  ],
  ['straight sets', buildPadelSetup(), 'A'.repeat(48), false],
  [
    'an unfinished match',
    buildPadelSetup(),
    `${'B'.repeat(24)}${'A'.repeat(47)}`,
    false,
  ],
  ['five points down', RALLY_GAME, `BBBBB${'A'.repeat(11)}`, true],
  ['four points down', RALLY_GAME, `BBBB${'A'.repeat(11)}`, false],
])('isComeback after %s', (_name, setup, winners, expected) => {
  expect(analyzeWinners(setup, winners).isComeback).toBe(expected);
});
