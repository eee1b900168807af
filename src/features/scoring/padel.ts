import {
  countSetsWon,
  getOpponent,
  incrementScore,
  isCountPair,
  isWonByTwo,
  sumScore,
  ZERO_SCORE,
} from './teamScore';
import type {
  CorrectScoreAction,
  CorrectServerAction,
  MatchSetup,
  PadelRules,
  PadelState,
  Serve,
  SetScore,
  Team,
  TeamScore,
} from './types';

export const TIEBREAK_TARGET = 7;
export const SUPER_TIEBREAK_TARGET = 10;
const GAME_TARGET = 4;
const TIEBREAK_POINTS_PER_END = 6;
const SERVE_ORDER_LENGTH = 4;

/** Rally count per team at which the next point wins the game. */
const DECIDING_DEUCE_COUNT = {advantage: Infinity, golden: 3, star: 5};

export function createPadelState(
  setup: MatchSetup,
  rules: PadelRules,
): PadelState {
  return {
    sport: 'padel',
    rules,
    teams: {A: setup.teamA, B: setup.teamB},
    completedSets: [],
    games: ZERO_SCORE,
    points: ZERO_SCORE,
    openingTeam: setup.firstServingTeam,
    serverIndexes: ZERO_SCORE,
    shouldChangeEnds: false,
    lastOutcome: null,
    winner: null,
  };
}

export function isSuperTiebreakSet(
  rules: PadelRules,
  setIndex: number,
): boolean {
  return rules.superTiebreak && rules.setsToWin === 2 && setIndex === 2;
}

export function isSuperTiebreak(state: PadelState): boolean {
  return (
    state.winner === null &&
    isSuperTiebreakSet(state.rules, state.completedSets.length)
  );
}

export function isTiebreak(state: PadelState): boolean {
  const {games, rules} = state;
  return (
    (games.A === rules.tiebreakAt && games.B === rules.tiebreakAt) ||
    isSuperTiebreak(state)
  );
}

export function isDecidingPoint(state: PadelState): boolean {
  const deuceCount = DECIDING_DEUCE_COUNT[state.rules.deuceMode];
  return (
    state.points.A === deuceCount &&
    state.points.B === deuceCount &&
    !isTiebreak(state)
  );
}

function isGameOver(state: PadelState, points: TeamScore): boolean {
  if (isTiebreak(state)) {
    const target = isSuperTiebreak(state)
      ? SUPER_TIEBREAK_TARGET
      : TIEBREAK_TARGET;
    return isWonByTwo(points, target);
  }
  return (
    isWonByTwo(points, GAME_TARGET) ||
    Math.max(points.A, points.B) > DECIDING_DEUCE_COUNT[state.rules.deuceMode]
  );
}

function isSetOver(rules: PadelRules, games: TeamScore): boolean {
  return (
    isWonByTwo(games, rules.tiebreakAt) ||
    Math.max(games.A, games.B) > rules.tiebreakAt
  );
}

/** The number of server changes so far in the current game: 0 outside a tie-break. */
function getServiceTurn(state: PadelState): number {
  return isTiebreak(state) ? Math.ceil(sumScore(state.points) / 2) : 0;
}

export function getPadelServe(state: PadelState): Serve {
  const turn = getServiceTurn(state);
  const team =
    turn % 2 === 0 ? state.openingTeam : getOpponent(state.openingTeam);
  const side = sumScore(state.points) % 2 === 0 ? 'right' : 'left';
  return {
    team,
    playerIndex:
      (state.serverIndexes[team] + Math.floor(turn / 2)) %
      state.teams[team].length,
    side: isDecidingPoint(state) ? 'receiverChoice' : side,
    serverNumber: null,
  };
}

function rotateServe(state: PadelState): PadelState {
  const team = state.openingTeam;
  return {
    ...state,
    openingTeam: getOpponent(team),
    serverIndexes: {
      ...state.serverIndexes,
      [team]: (state.serverIndexes[team] + 1) % state.teams[team].length,
    },
  };
}

function createSetScore(
  state: PadelState,
  games: TeamScore,
  points: TeamScore,
): SetScore {
  if (isSuperTiebreak(state)) {
    return {score: points, isSuperTiebreak: true};
  }
  return isTiebreak(state)
    ? {score: games, tiebreakPoints: points}
    : {score: games};
}

function completeGame(
  state: PadelState,
  winner: Team,
  points: TeamScore,
): PadelState {
  const games = incrementScore(state.games, winner);
  const nextGame: PadelState = {
    ...rotateServe(state),
    games,
    points: ZERO_SCORE,
    shouldChangeEnds: sumScore(games) % 2 === 1,
    lastOutcome: 'game',
  };
  if (!isTiebreak(state) && !isSetOver(state.rules, games)) {
    return nextGame;
  }
  const completedSets = [
    ...state.completedSets,
    createSetScore(state, games, points),
  ];
  const nextSet = {...nextGame, completedSets, games: ZERO_SCORE};
  return countSetsWon(completedSets)[winner] === state.rules.setsToWin
    ? {...nextSet, shouldChangeEnds: false, lastOutcome: 'match', winner}
    : {...nextSet, lastOutcome: 'set'};
}

export function applyPadelRally(state: PadelState, winner: Team): PadelState {
  const points = incrementScore(state.points, winner);
  if (isGameOver(state, points)) {
    return completeGame(state, winner, points);
  }
  return {
    ...state,
    points,
    shouldChangeEnds:
      isTiebreak(state) && sumScore(points) % TIEBREAK_POINTS_PER_END === 0,
    lastOutcome: 'point',
  };
}

/** Returns null unless the corrected score is one at which play continues. */
export function correctPadelScore(
  state: PadelState,
  {points, games = state.games}: CorrectScoreAction,
): PadelState | null {
  let corrected: PadelState = {...state, games, points};
  if (
    !isCountPair(points) ||
    !isCountPair(games) ||
    isSetOver(state.rules, games) ||
    isGameOver(corrected, points) ||
    (isSuperTiebreak(state) && sumScore(games) > 0)
  ) {
    return null;
  }
  // The serve order is cyclic, so removing a game equals adding three.
  const gameDifference = sumScore(games) - sumScore(state.games);
  const rotationCount =
    ((gameDifference % SERVE_ORDER_LENGTH) + SERVE_ORDER_LENGTH) %
    SERVE_ORDER_LENGTH;
  for (let rotation = 0; rotation < rotationCount; rotation++) {
    corrected = rotateServe(corrected);
  }
  return corrected;
}

export function correctPadelServer(
  state: PadelState,
  {team, playerIndex}: CorrectServerAction,
): PadelState {
  const turn = getServiceTurn(state);
  return {
    ...state,
    openingTeam: turn % 2 === 0 ? team : getOpponent(team),
    serverIndexes: {
      ...state.serverIndexes,
      [team]: (playerIndex + Math.floor(turn / 2)) % state.teams[team].length,
    },
  };
}
