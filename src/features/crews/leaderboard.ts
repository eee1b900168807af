import {TEAMS} from 'features/scoring';

import type {SharedMatch, SharedNight, SharedResult} from './postContent';

export const MATCH_POINTS = {won: 3, lost: 1};
/** By final rank; every lower rank earns the last value. */
export const NIGHT_POINTS = [5, 3, 2, 1];

export const RECENT_PERIOD_DAYS = 30;

/** A match that was resumed days later must not absorb those played in between. */
const MAX_MATCH_DURATION_MS = 3 * 60 * 60_000;

export type LeaderboardPeriod = 'recent' | 'all';

export type ResultPost = {authorRef: string; result: SharedResult};

type Credit = {
  authorRef: string;
  result: SharedResult;
  points: number;
  isWin: boolean;
};

export type LeaderboardRow = {
  authorRef: string;
  /** Members level on points and wins share a rank. */
  rank: number;
  points: number;
  playedCount: number;
  wonCount: number;
};

function listMatchCredits(result: SharedMatch): Credit[] {
  if (result.winner === null) {
    return [];
  }
  return TEAMS.flatMap(team => {
    const isWin = result.winner === team;
    const points = isWin ? MATCH_POINTS.won : MATCH_POINTS.lost;
    return result.teams[team].flatMap(({authorRef}) =>
      authorRef ? [{authorRef, result, points, isWin}] : [],
    );
  });
}

function listNightCredits(result: SharedNight): Credit[] {
  return result.standings.flatMap(({authorRef, rank}) => {
    const points = NIGHT_POINTS[Math.min(rank, NIGHT_POINTS.length) - 1];
    return authorRef ? [{authorRef, result, points, isWin: rank === 1}] : [];
  });
}

/** Keeps one credit per result id, and one per group of matches that overlap in time. */
function removeDuplicateCredits(credits: Credit[]): Credit[] {
  const creditedIds = new Set<string>();
  let lastMatchEndMs = 0;
  return [...credits]
    .sort((first, second) => first.result.startedAt - second.result.startedAt)
    .filter(({result}) => {
      const isOverlapping =
        result.kind === 'match' && result.startedAt < lastMatchEndMs;
      if (isOverlapping || creditedIds.has(result.id)) {
        return false;
      }
      creditedIds.add(result.id);
      if (result.kind === 'match') {
        lastMatchEndMs = Math.min(
          result.endedAt,
          result.startedAt + MAX_MATCH_DURATION_MS,
        );
      }
      return true;
    });
}

function compareRows(first: LeaderboardRow, second: LeaderboardRow): number {
  return second.points - first.points || second.wonCount - first.wonCount;
}

/**
 * Ranks `memberRefs` by the results that started at or after `sinceMs`. `posts`
 * are in feed order: an author's later post of a result replaces the earlier.
 */
export function computeLeaderboard(
  posts: ResultPost[],
  memberRefs: string[],
  sinceMs: number,
): LeaderboardRow[] {
  const latestResults = new Map(
    posts.map(({authorRef, result}) => [`${authorRef} ${result.id}`, result]),
  );
  const creditsByMember = new Map(memberRefs.map(ref => [ref, [] as Credit[]]));
  [...latestResults.values()]
    .filter(result => result.startedAt >= sinceMs)
    .flatMap(result =>
      result.kind === 'match'
        ? listMatchCredits(result)
        : listNightCredits(result),
    )
    .forEach(credit => creditsByMember.get(credit.authorRef)?.push(credit));

  const rows = [...creditsByMember]
    .map(([authorRef, allCredits]): LeaderboardRow => {
      const credits = removeDuplicateCredits(allCredits);
      return {
        authorRef,
        rank: 0,
        points: credits.reduce((sum, credit) => sum + credit.points, 0),
        playedCount: credits.length,
        wonCount: credits.filter(credit => credit.isWin).length,
      };
    })
    .sort(compareRows);
  return rows.map(row => ({
    ...row,
    rank: rows.findIndex(other => compareRows(other, row) === 0) + 1,
  }));
}
