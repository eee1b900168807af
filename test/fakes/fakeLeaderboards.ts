import type {LeaderboardScores} from 'features/leaderboards';
import type {Leaderboards} from 'services/leaderboards';

type FakeLeaderboards = Leaderboards & {
  /** `signedOut` signs in when asked interactively; `declined` never does. */
  account: 'signedOut' | 'signedIn' | 'declined' | 'notConfigured';
  isOffline: boolean;
  scores: Partial<LeaderboardScores>;
  shownLeaderboards: string[];
};

export function createFakeLeaderboards(): FakeLeaderboards {
  function assertReachable(): void {
    if (leaderboards.isOffline || leaderboards.account !== 'signedIn') {
      throw new Error('The game network is offline or signed out');
    }
  }

  const leaderboards: FakeLeaderboards = {
    network: 'gameCenter',
    account: 'signedOut',
    isOffline: false,
    scores: {},
    shownLeaderboards: [],
    isConfigured: async () => leaderboards.account !== 'notConfigured',
    async authenticatePlayer({isInteractive}) {
      if (isInteractive && leaderboards.account === 'signedOut') {
        leaderboards.account = 'signedIn';
      }
      return leaderboards.account === 'signedIn';
    },
    async submitScore(key, score) {
      assertReachable();
      leaderboards.scores[key] = Math.max(score, leaderboards.scores[key] ?? 0);
    },
    async showLeaderboard(key, scope) {
      assertReachable();
      leaderboards.shownLeaderboards.push(`${key} ${scope}`);
    },
  };
  return leaderboards;
}
