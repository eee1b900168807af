import {
  countSetsWon,
  getOpponent,
  incrementScore,
  isCountPair,
  isWonByTwo,
  ZERO_SCORE,
} from './teamScore';
import type {
  CorrectScoreAction,
  CorrectServerAction,
  MatchSetup,
  PickleballRules,
  PickleballState,
  Serve,
  Team,
  TeamScore,
} from './types';

/** The opening team has one server only, so a doubles game starts at 0-0-2. */
const OPENING_SERVER_NUMBER = 2;

export function createPickleballState(
  setup: MatchSetup,
  rules: PickleballRules,
): PickleballState {
  return {
    sport: 'pickleball',
    rules,
    teams: {A: setup.teamA, B: setup.teamB},
    completedSets: [],
    points: ZERO_SCORE,
    openingTeam: setup.firstServingTeam,
    servingTeam: setup.firstServingTeam,
    serverIndex: 0,
    serverNumber: OPENING_SERVER_NUMBER,
    evenCourtIndexes: ZERO_SCORE,
    shouldChangeEnds: false,
    lastOutcome: null,
    winner: null,
  };
}

function isDoubles(state: PickleballState): boolean {
  return state.teams.A.length === 2;
}

function hasSecondServer(state: PickleballState): boolean {
  return state.rules.scoring === 'sideout' && isDoubles(state);
}

function getRightCourtIndex(state: PickleballState, team: Team): number {
  return (
    (state.evenCourtIndexes[team] + state.points[team]) %
    state.teams[team].length
  );
}

export function getPickleballServe(state: PickleballState): Serve {
  const team = state.servingTeam;
  const isOnRight = isDoubles(state)
    ? state.serverIndex === getRightCourtIndex(state, team)
    : state.points[team] % 2 === 0;
  return {
    team,
    playerIndex: state.serverIndex,
    side: isOnRight ? 'right' : 'left',
    serverNumber: hasSecondServer(state) ? state.serverNumber : null,
  };
}

function passServe(state: PickleballState, team: Team): PickleballState {
  return {
    ...state,
    servingTeam: team,
    serverIndex: getRightCourtIndex(state, team),
    serverNumber: 1,
  };
}

function completeGame(
  state: PickleballState,
  winner: Team,
  points: TeamScore,
): PickleballState {
  const completedSets = [...state.completedSets, {score: points}];
  if (countSetsWon(completedSets)[winner] === state.rules.gamesToWin) {
    return {
      ...state,
      completedSets,
      points,
      shouldChangeEnds: false,
      lastOutcome: 'match',
      winner,
    };
  }
  const openingTeam = getOpponent(state.openingTeam);
  return {
    ...state,
    completedSets,
    points: ZERO_SCORE,
    openingTeam,
    servingTeam: openingTeam,
    serverIndex: state.evenCourtIndexes[openingTeam],
    serverNumber: OPENING_SERVER_NUMBER,
    shouldChangeEnds: true,
    lastOutcome: 'game',
  };
}

/** True when `winner` is the first team to reach the midpoint of the deciding game. */
function isMidpointReached(
  state: PickleballState,
  winner: Team,
  points: TeamScore,
): boolean {
  const {gameTo, gamesToWin} = state.rules;
  const midpoint = Math.ceil(gameTo / 2);
  return (
    state.completedSets.length === 2 * (gamesToWin - 1) &&
    points[winner] === midpoint &&
    points[getOpponent(winner)] < midpoint
  );
}

function scorePoint(state: PickleballState, winner: Team): PickleballState {
  const points = incrementScore(state.points, winner);
  if (isWonByTwo(points, state.rules.gameTo)) {
    return completeGame(state, winner, points);
  }
  const scored: PickleballState = {
    ...state,
    points,
    shouldChangeEnds: isMidpointReached(state, winner, points),
    lastOutcome: 'point',
  };
  return winner === state.servingTeam ? scored : passServe(scored, winner);
}

export function applyPickleballRally(
  state: PickleballState,
  winner: Team,
): PickleballState {
  if (winner === state.servingTeam || state.rules.scoring === 'rally') {
    return scorePoint(state, winner);
  }
  if (hasSecondServer(state) && state.serverNumber === 1) {
    return {
      ...state,
      serverIndex: 1 - state.serverIndex,
      serverNumber: 2,
      shouldChangeEnds: false,
      lastOutcome: 'secondServer',
    };
  }
  return {
    ...passServe(state, winner),
    shouldChangeEnds: false,
    lastOutcome: 'sideOut',
  };
}

/** Returns null unless the corrected score is one at which play continues. */
export function correctPickleballScore(
  state: PickleballState,
  {points}: CorrectScoreAction,
): PickleballState | null {
  return isCountPair(points) && !isWonByTwo(points, state.rules.gameTo)
    ? {...state, points}
    : null;
}

export function correctPickleballServer(
  state: PickleballState,
  {team, playerIndex, serverNumber, side}: CorrectServerAction,
): PickleballState {
  const corrected: PickleballState = {
    ...state,
    servingTeam: team,
    serverIndex: playerIndex,
    serverNumber: serverNumber ?? state.serverNumber,
  };
  if (
    !isDoubles(state) ||
    !side ||
    getPickleballServe(corrected).side === side
  ) {
    return corrected;
  }
  return {
    ...corrected,
    evenCourtIndexes: {
      ...state.evenCourtIndexes,
      [team]: 1 - state.evenCourtIndexes[team],
    },
  };
}
