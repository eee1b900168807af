import {useEffect, useState} from 'react';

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
  scope: LeaderboardScope;
  isBusy: boolean;
  setScope(scope: LeaderboardScope): void;
  joinNetwork(): void;
  leaveNetwork(): void;
  openLeaderboard(key: LeaderboardKey): void;
};

export function useLeaderboardsViewModel(): LeaderboardsViewModel {
  const dispatch = useAppDispatch();
  const {appLifecycle, leaderboards} = useServices();
  const {isRunning, runCommand} = useCommand();
  const statusQuery = useGetLeaderboardStatusQuery();
  const scoresQuery = useGetLeaderboardScoresQuery();
  const [scope, setScope] = useState<LeaderboardScope>('friends');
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
    scope,
    isBusy: isRunning,
    setScope,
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
    openLeaderboard: key =>
      runCommand(
        () => dispatch(showLeaderboard(key, scope)),
        'leaderboards.openFailed',
      ),
  };
}
