import type {LeaderboardKey, LeaderboardScope} from 'features/leaderboards';

export type Leaderboards = {
  network: 'gameCenter' | 'playGames';
  /** False when the build has no leaderboard identifiers. No other method may then be called. */
  isConfigured(): Promise<boolean>;
  /** Resolves with whether a player is signed in. Only an interactive call may show the system's sign-in. */
  authenticatePlayer(options: {isInteractive: boolean}): Promise<boolean>;
  /** The network keeps the highest score, so a repeated call is harmless. */
  submitScore(key: LeaderboardKey, score: number): Promise<void>;
  /** Opens the system's leaderboard screen. */
  showLeaderboard(key: LeaderboardKey, scope: LeaderboardScope): Promise<void>;
};
