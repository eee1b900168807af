import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** `leaderboardKey` is a `LeaderboardKey`, which the native side maps to the store's identifier. */
export interface Spec extends TurboModule {
  isConfigured(): Promise<boolean>;
  authenticatePlayer(isInteractive: boolean): Promise<boolean>;
  submitScore(leaderboardKey: string, score: number): Promise<void>;
  showLeaderboard(
    leaderboardKey: string,
    isFriendsOnly: boolean,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLeaderboards');
