import {
  applyPadelRally,
  correctPadelScore,
  correctPadelServer,
  createPadelState,
} from './padel';
import {
  applyPickleballRally,
  correctPickleballScore,
  correctPickleballServer,
  createPickleballState,
} from './pickleball';
import {findResultError} from './result';
import {countSetsWon, getLeader} from './teamScore';
import type {
  CorrectScoreAction,
  CorrectServerAction,
  MatchAction,
  MatchSetup,
  MatchState,
  SetScore,
} from './types';

export function createMatchState(setup: MatchSetup): MatchState {
  const {rules} = setup;
  return rules.sport === 'padel'
    ? createPadelState(setup, rules)
    : createPickleballState(setup, rules);
}

function correctScore(
  state: MatchState,
  action: CorrectScoreAction,
): MatchState | null {
  return state.sport === 'padel'
    ? correctPadelScore(state, action)
    : correctPickleballScore(state, action);
}

function correctServer(
  state: MatchState,
  action: CorrectServerAction,
): MatchState | null {
  if (state.teams[action.team][action.playerIndex] === undefined) {
    return null;
  }
  return state.sport === 'padel'
    ? correctPadelServer(state, action)
    : correctPickleballServer(state, action);
}

function markCorrection(corrected: MatchState | null): MatchState | null {
  return (
    corrected && {
      ...corrected,
      shouldChangeEnds: false,
      lastOutcome: 'correction',
    }
  );
}

function enterResult(state: MatchState, sets: SetScore[]): MatchState | null {
  if (state.lastOutcome !== null || findResultError(state.rules, sets)) {
    return null;
  }
  return {
    ...state,
    completedSets: sets,
    lastOutcome: 'match',
    winner: getLeader(countSetsWon(sets)),
  };
}

/** Returns `state` itself when the match is over or `action` is illegal. */
export function applyMatchAction(
  state: MatchState,
  action: MatchAction,
): MatchState {
  if (state.winner) {
    return state;
  }
  switch (action.type) {
    case 'rally':
      return state.sport === 'padel'
        ? applyPadelRally(state, action.winner)
        : applyPickleballRally(state, action.winner);
    case 'correctScore':
      return markCorrection(correctScore(state, action)) ?? state;
    case 'correctServer':
      return markCorrection(correctServer(state, action)) ?? state;
    case 'enterResult':
      return enterResult(state, action.sets) ?? state;
  }
}

export function isActionLegal(state: MatchState, action: MatchAction): boolean {
  return applyMatchAction(state, action) !== state;
}

/** Undo is a replay of `actions` without its last element. */
export function replayMatch(
  setup: MatchSetup,
  actions: readonly MatchAction[],
): MatchState {
  return actions.reduce(applyMatchAction, createMatchState(setup));
}
