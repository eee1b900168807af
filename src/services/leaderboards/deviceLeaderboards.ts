import {Platform} from 'react-native';

import type {Leaderboards} from '.';
import NativeLeaderboards from './NativeLeaderboards';

export function createDeviceLeaderboards(): Leaderboards {
  return {
    network: Platform.OS === 'ios' ? 'gameCenter' : 'playGames',
    isConfigured: () => NativeLeaderboards.isConfigured(),
    authenticatePlayer: ({isInteractive}) =>
      NativeLeaderboards.authenticatePlayer(isInteractive),
    submitScore: (key, score) => NativeLeaderboards.submitScore(key, score),
    showLeaderboard: (key, scope) =>
      NativeLeaderboards.showLeaderboard(key, scope === 'friends'),
  };
}
