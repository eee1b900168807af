import {createRandom} from 'features/random';
import {
  applyMatchAction,
  createMatchState,
  formatMatchScore,
  getScoreboard,
  type MatchAction,
  type MatchSetup,
  type MatchState,
  type SetScore,
} from 'features/scoring';
import {
  buildPadelSetup,
  buildPickleballSetup,
  buildRallies,
  expandLoveGames,
  simulateWinners,
} from 'test/builders/matches';

/** A string holds one rally winner per letter. */
type Step = string | MatchAction;
type EngineCase = [name: string, setup: MatchSetup, steps: Step[]];

const SINGLES = {teamA: ['A1'], teamB: ['B1'], firstServingTeam: 'B' as const};
const SHORT_SET = {tiebreakAt: 4, setsToWin: 1} as const;
const SUPER_TIEBREAK = {tiebreakAt: 4, superTiebreak: true} as const;

/** `describeState` in EngineTests.swift writes the same line. */
function describeState(state: MatchState): string {
  const board = getScoreboard(state);
  const flags = {
    tiebreak: board.isTiebreak,
    super: board.isSuperTiebreak,
    deciding: board.isDecidingPoint,
    ends: board.shouldChangeEnds,
  };
  return [
    ...[board.points, board.gamesWon, board.setsWon].map(
      ({A, B}) => `${A}-${B}`,
    ),
    formatMatchScore(state),
    board.serverId,
    board.serveSide,
    board.scoreCall,
    board.lastOutcome,
    ...board.stakes.map(({team, type}) => `${type}${team}`),
    ...Object.entries(flags).map(([name, isSet]) => isSet && name),
    board.winner,
  ]
    .filter(Boolean)
    .join('|');
}

function createScoreCorrection(
  points: [number, number],
  games?: [number, number],
): MatchAction {
  return {
    type: 'correctScore',
    points: {A: points[0], B: points[1]},
    games: games && {A: games[0], B: games[1]},
  };
}

function createResult(...sets: SetScore[]): MatchAction {
  return {type: 'enterResult', sets};
}

function createRandomCase(name: string, setup: MatchSetup): EngineCase {
  return [name, setup, [simulateWinners(setup, createRandom(1))]];
}

const CASES: EngineCase[] = [
  createRandomCase('padel, golden point', buildPadelSetup({setsToWin: 1})),
  createRandomCase(
    'padel singles, advantage',
    buildPadelSetup({...SHORT_SET, deuceMode: 'advantage'}, SINGLES),
  ),
  [
    'padel, star point',
    buildPadelSetup({deuceMode: 'star'}),
    ['ABABAB AB BA B ABABAB AA'],
  ],
  [
    'padel, tie-break and super tie-break',
    buildPadelSetup(SUPER_TIEBREAK),
    [
      expandLoveGames('ABABABAB'),
      'ABABABABABAB BAAA',
      expandLoveGames('BBBB'),
      createScoreCorrection([1, 0], [1, 0]),
      'ABABABABABABABABAB BB A',
    ],
  ],
  [
    'padel corrections',
    buildPadelSetup(),
    [
      createScoreCorrection([3, 2], [2, 1]),
      'A',
      createScoreCorrection([0, 0], [1, 0]),
      createScoreCorrection([4, 0]),
      createScoreCorrection([0, 0], [6, 0]),
      {type: 'correctServer', team: 'A', playerIndex: 1},
      createScoreCorrection([2, 1], [6, 6]),
      {type: 'correctServer', team: 'B', playerIndex: 0},
      'ABAB',
      createResult({score: {A: 6, B: 0}}, {score: {A: 6, B: 0}}),
    ],
  ],
  [
    'padel results',
    buildPadelSetup(SUPER_TIEBREAK),
    [
      createResult({score: {A: 4, B: 0}}),
      createResult({score: {A: 4, B: 3}}, {score: {A: 4, B: 0}}),
      createResult(...Array(3).fill({score: {A: 4, B: 0}})),
      createResult(
        {score: {A: 5, B: 4}, tiebreakPoints: {A: 5, B: 7}},
        {score: {A: 4, B: 0}},
      ),
      createResult(
        {score: {A: 5, B: 4}, tiebreakPoints: {A: 7, B: 5}},
        {score: {A: 3, B: 5}},
        {score: {A: 10, B: 8}, isSuperTiebreak: true},
      ),
    ],
  ],
  createRandomCase(
    'pickleball, side-out, best of three',
    buildPickleballSetup({gamesToWin: 2}),
  ),
  createRandomCase(
    'pickleball singles, side-out',
    buildPickleballSetup({}, SINGLES),
  ),
  createRandomCase(
    'pickleball, rally scoring',
    buildPickleballSetup({scoring: 'rally', gameTo: 15}),
  ),
  [
    'pickleball corrections',
    buildPickleballSetup(),
    [
      createScoreCorrection([4, 7]),
      createScoreCorrection([11, 2]),
      {
        type: 'correctServer',
        team: 'B',
        playerIndex: 0,
        serverNumber: 1,
        side: 'right',
      },
      'BAAABBB',
    ],
  ],
  [
    'pickleball singles, missing server and result',
    buildPickleballSetup({}, SINGLES),
    [
      {type: 'correctServer', team: 'A', playerIndex: 1},
      createResult({score: {A: 11, B: 10}}),
      createResult({score: {A: 12, B: 14}}),
    ],
  ],
];

/** `expectedStates` has one line per action, or null for an illegal one. */
export function createEngineVectors(): object[] {
  return CASES.map(([name, setup, steps]) => {
    let state = createMatchState(setup);
    const expectedStates = steps
      .flatMap(step => (typeof step === 'string' ? buildRallies(step) : step))
      .map(action => {
        const previousState = state;
        state = applyMatchAction(state, action);
        return state === previousState ? null : describeState(state);
      });
    return {name, setup, steps, expectedStates};
  });
}
