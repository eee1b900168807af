/** The native modules map each key to the store's identifier; see docs/people-and-badges.md. */
export const LEADERBOARD_KEYS = [
  'padelWins',
  'pickleballWins',
  'matchesPlayed',
] as const;

export type LeaderboardKey = (typeof LEADERBOARD_KEYS)[number];

export type LeaderboardScope = 'global' | 'friends';

export type LeaderboardScores = Record<LeaderboardKey, number>;

/** `signedOut` includes a user who has not opted in. */
export type LeaderboardStatus = 'notConfigured' | 'signedOut' | 'signedIn';
