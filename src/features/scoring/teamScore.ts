import type {SetScore, Team, TeamScore} from './types';

export const TEAMS: readonly Team[] = ['A', 'B'];
export const ZERO_SCORE: TeamScore = {A: 0, B: 0};

export function getOpponent(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

export function incrementScore(score: TeamScore, team: Team): TeamScore {
  return team === 'A'
    ? {A: score.A + 1, B: score.B}
    : {A: score.A, B: score.B + 1};
}

export function sumScore(score: TeamScore): number {
  return score.A + score.B;
}

export function getLeader(score: TeamScore): Team | null {
  if (score.A === score.B) {
    return null;
  }
  return score.A > score.B ? 'A' : 'B';
}

export function countSetsWon(sets: SetScore[]): TeamScore {
  return sets.reduce(
    (setsWon, {score}) =>
      incrementScore(setsWon, score.A > score.B ? 'A' : 'B'),
    ZERO_SCORE,
  );
}

export function isCountPair(score: TeamScore): boolean {
  return TEAMS.every(team => Number.isInteger(score[team]) && score[team] >= 0);
}

/** True when either team has at least `target` with a lead of two. */
export function isWonByTwo(score: TeamScore, target: number): boolean {
  return (
    Math.max(score.A, score.B) >= target && Math.abs(score.A - score.B) >= 2
  );
}

/** True when play to `target`, won by two, stops at exactly `score`. */
export function isFinalScore(score: TeamScore, target: number): boolean {
  return (
    isCountPair(score) &&
    Math.max(score.A, score.B) ===
      Math.max(target, Math.min(score.A, score.B) + 2)
  );
}
