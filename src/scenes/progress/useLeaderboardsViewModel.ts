import {useEffect} from 'react';

import type {Query} from 'components/QueryContent';
import {
  useGetLeaderboardScoresQuery,
  useGetLeaderboardStatusQuery,
} from 'data/redux/leaderboards/queries';
import {
  joinLeaderboards,
  leaveLeaderboards,
  showLeaderboard,
} from 'data/redux/leaderboards/thunks';
import type {
  LeaderboardKey,
  LeaderboardScope,
  LeaderboardScores,
  LeaderboardStatus,
} from 'features/leaderboards';
import {useCommand} from 'hooks/useCommand';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';

export type LeaderboardsViewModel = {
  networkName: string;
  statusQuery: Query<LeaderboardStatus>;
  scoresQuery: Query<LeaderboardScores>;
  isBusy: boolean;
  joinNetwork(): void;
  leaveNetwork(): void;
  openLeaderboard(key: LeaderboardKey, scope: LeaderboardScope): void;
};

export function useLeaderboardsViewModel(): LeaderboardsViewModel {
  const dispatch = useAppDispatch();
  const {appLifecycle, leaderboards} = useServices();
  const {isRunning, runCommand} = useCommand();
  const statusQuery = useGetLeaderboardStatusQuery();
  const scoresQuery = useGetLeaderboardScoresQuery();
  const {refetch: reloadStatus} = statusQuery;

  // The user can sign in or out in the system settings.
  useEffect(
    () =>
      appLifecycle.subscribe(isForeground => isForeground && reloadStatus()),
    [appLifecycle, reloadStatus],
  );

  return {
    networkName: translate(`leaderboards.network.${leaderboards.network}`),
    statusQuery,
    scoresQuery,
    isBusy: isRunning,
    joinNetwork: () =>
      runCommand(async () => {
        await dispatch(joinLeaderboards());
        await reloadStatus();
      }, 'leaderboards.signInFailed'),
    leaveNetwork: () =>
      runCommand(async () => {
        await dispatch(leaveLeaderboards());
        await reloadStatus();
      }),
    openLeaderboard: (key, scope) =>
      runCommand(
        () => dispatch(showLeaderboard(key, scope)),
        'leaderboards.openFailed',
      ),
  };
}
