import {
  isSuperTiebreakSet,
  SUPER_TIEBREAK_TARGET,
  TIEBREAK_TARGET,
} from './padel';
import {countSetsWon, getLeader, isFinalScore} from './teamScore';
import type {MatchRules, PadelRules, SetScore} from './types';

export type ResultError =
  | {type: 'impossibleSet' | 'setAfterMatchEnd'; setIndex: number}
  | {type: 'noWinner'};

/** Sets in padel, games in pickleball. */
export function getSetsToWin(rules: MatchRules): number {
  return rules.sport === 'padel' ? rules.setsToWin : rules.gamesToWin;
}

function isFinalPadelSet(
  rules: PadelRules,
  {score, tiebreakPoints, isSuperTiebreak = false}: SetScore,
  setIndex: number,
): boolean {
  if (isSuperTiebreakSet(rules, setIndex) || isSuperTiebreak) {
    return (
      isSuperTiebreakSet(rules, setIndex) &&
      isSuperTiebreak &&
      isFinalScore(score, SUPER_TIEBREAK_TARGET)
    );
  }
  const loserGames = Math.min(score.A, score.B);
  if (loserGames < rules.tiebreakAt) {
    return !tiebreakPoints && isFinalScore(score, rules.tiebreakAt);
  }
  const isTiebreakSet =
    loserGames === rules.tiebreakAt &&
    Math.max(score.A, score.B) === rules.tiebreakAt + 1;
  return (
    isTiebreakSet &&
    (!tiebreakPoints ||
      (isFinalScore(tiebreakPoints, TIEBREAK_TARGET) &&
        getLeader(tiebreakPoints) === getLeader(score)))
  );
}

/** Returns the first reason why a match under `rules` cannot end with `sets`. */
export function findResultError(
  rules: MatchRules,
  sets: SetScore[],
): ResultError | null {
  const hasWinner = (setCount: number): boolean => {
    const setsWon = countSetsWon(sets.slice(0, setCount));
    return Math.max(setsWon.A, setsWon.B) >= getSetsToWin(rules);
  };
  for (const [setIndex, set] of sets.entries()) {
    if (hasWinner(setIndex)) {
      return {type: 'setAfterMatchEnd', setIndex};
    }
    const isFinal =
      rules.sport === 'padel'
        ? isFinalPadelSet(rules, set, setIndex)
        : isFinalScore(set.score, rules.gameTo);
    if (!isFinal) {
      return {type: 'impossibleSet', setIndex};
    }
  }
  return hasWinner(sets.length) ? null : {type: 'noWinner'};
}
