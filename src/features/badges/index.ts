/** The amount that unlocks each badge, in the order in which the app lists them. */
export const BADGE_TARGETS = {
  firstWin: 1,
  bagel: 1,
  comeback: 1,
  rocket: 100,
  americanoChampion: 1,
  mexicanoChampion: 1,
  onFire: 5,
  lightning: 10,
  iceCold: 10,
  breaker: 25,
  marathon: 200,
  allRounder: 2,
  explorer: 5,
  mixer: 5,
  regular: 25,
  centurion: 100,
} as const;

export type BadgeKey = keyof typeof BADGE_TARGETS;

export const BADGE_KEYS = Object.keys(BADGE_TARGETS) as BadgeKey[];

/** What one match or night adds to a badge. `matchId` is null for a night. */
export type BadgeContribution = {
  amount: number;
  playedAt: number;
  matchId: string | null;
};

export type Badge = {
  key: BadgeKey;
  /** From 0 to `target`. */
  progress: number;
  target: number;
  /** The start of the match or night that reached `target`; null while locked. */
  unlockedAt: number | null;
  matchId: string | null;
};

/** `contributions` are in chronological order. */
export function evaluateBadge(
  key: BadgeKey,
  contributions: readonly BadgeContribution[],
): Badge {
  const target = BADGE_TARGETS[key];
  let progress = 0;
  for (const {amount, playedAt, matchId} of contributions) {
    progress += amount;
    if (progress >= target) {
      return {key, progress: target, target, unlockedAt: playedAt, matchId};
    }
  }
  return {key, progress, target, unlockedAt: null, matchId: null};
}

export function isBadgeUnlocked(badge: Badge): boolean {
  return badge.unlockedAt !== null;
}

/** Unlocked badges, newest first, then locked ones, closest first. */
export function sortBadges(badges: readonly Badge[]): Badge[] {
  return [...badges].sort(
    (first, second) =>
      (second.unlockedAt ?? -1) - (first.unlockedAt ?? -1) ||
      second.progress / second.target - first.progress / first.target,
  );
}

/** The newest unlocked badges, followed by at least one locked badge while there is any. */
export function selectFeaturedBadges(
  badges: readonly Badge[],
  count: number,
): Badge[] {
  const sorted = sortBadges(badges);
  const locked = sorted.filter(badge => !isBadgeUnlocked(badge));
  const unlocked = sorted
    .filter(isBadgeUnlocked)
    .slice(0, locked.length > 0 ? count - 1 : count);
  return [...unlocked, ...locked].slice(0, count);
}

/**
 * The first streak of `target` wins in `winners` (one team letter per match,
 * oldest first), or else the streak that is still running.
 */
export function findWinStreak(
  winners: string,
  target: number,
): {length: number; endIndex: number} {
  const startIndex = winners.indexOf('A'.repeat(target));
  const lastIndex = winners.length - 1;
  return startIndex === -1
    ? {length: lastIndex - winners.lastIndexOf('B'), endIndex: lastIndex}
    : {length: target, endIndex: startIndex + target - 1};
}
