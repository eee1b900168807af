import type {Credit} from './credits';

export const RECENT_PERIOD_DAYS = 30;

export type LeaderboardPeriod = 'recent' | 'all';

export type MemberTotals = {
  authorRef: string;
  points: number;
  playedCount: number;
  wonCount: number;
};

export type LeaderboardRow = MemberTotals & {
  /** Members level on points and wins share a rank. */
  rank: number;
};

function createEmptyTotals(authorRef: string): MemberTotals {
  return {authorRef, points: 0, playedCount: 0, wonCount: 0};
}

/** The totals of `added` minus those of `removed`, for each member whose totals are not all zero. */
export function sumCredits(
  added: Credit[],
  removed: Credit[] = [],
): MemberTotals[] {
  const totalsByMember = new Map<string, MemberTotals>();

  function applyCredit({memberRef, points, isWin}: Credit, sign: 1 | -1): void {
    const totals =
      totalsByMember.get(memberRef) ?? createEmptyTotals(memberRef);
    totals.points += sign * points;
    totals.playedCount += sign;
    totals.wonCount += isWin ? sign : 0;
    totalsByMember.set(memberRef, totals);
  }

  added.forEach(credit => applyCredit(credit, 1));
  removed.forEach(credit => applyCredit(credit, -1));
  return [...totalsByMember.values()].filter(
    ({points, playedCount, wonCount}) => points || playedCount || wonCount,
  );
}

function compareTotals(first: MemberTotals, second: MemberTotals): number {
  return second.points - first.points || second.wonCount - first.wonCount;
}

/** Returns one row for each of `memberRefs`, best first. */
export function rankMembers(
  memberRefs: string[],
  allTotals: MemberTotals[],
): LeaderboardRow[] {
  const rows = memberRefs
    .map(
      authorRef =>
        allTotals.find(totals => totals.authorRef === authorRef) ??
        createEmptyTotals(authorRef),
    )
    .sort(compareTotals);
  return rows.map(row => ({
    ...row,
    rank: rows.findIndex(other => compareTotals(other, row) === 0) + 1,
  }));
}
