import {isSuperTiebreak} from './padel';
import {sumScore} from './teamScore';
import type {MatchState, SetScore} from './types';

function getCurrentSet(state: MatchState): SetScore {
  if (state.sport === 'pickleball') {
    return {score: state.points};
  }
  return isSuperTiebreak(state)
    ? {score: state.points, isSuperTiebreak: true}
    : {score: state.games};
}

/** The completed sets, then the current one if it has a score or is the first. */
export function listSetScores(state: MatchState): SetScore[] {
  const {completedSets} = state;
  const currentSet = getCurrentSet(state);
  const isCurrentSetListed =
    !state.winner &&
    (sumScore(currentSet.score) > 0 || completedSets.length === 0);
  return isCurrentSetListed ? [...completedSets, currentSet] : completedSets;
}

function formatSetScore(set: SetScore): string {
  const text = `${set.score.A}-${set.score.B}`;
  if (set.isSuperTiebreak) {
    return `[${text}]`;
  }
  return set.tiebreakPoints
    ? `${text}(${Math.min(set.tiebreakPoints.A, set.tiebreakPoints.B)})`
    : text;
}

export function formatSetScores(sets: SetScore[]): string {
  return sets.map(formatSetScore).join(' ');
}

/** Team A first: '7-6(5) 4-6 [10-8]' or '11-9'. */
export function formatMatchScore(state: MatchState): string {
  return formatSetScores(listSetScores(state));
}
