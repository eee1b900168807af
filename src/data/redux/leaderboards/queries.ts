import {createQueryFn, recordsApi} from 'data/redux/recordsApi';
import type {AppContext} from 'data/redux/types';
import type {LeaderboardScores, LeaderboardStatus} from 'features/leaderboards';
import {
  getLeaderboardScores,
  loadLeaderboardOptIn,
} from 'repositories/leaderboards';

/** Contacts the game network only after the user has opted in. */
export async function getLeaderboardStatus({
  services: {leaderboards, keyValueStorage},
}: AppContext): Promise<LeaderboardStatus> {
  if (!(await leaderboards.isConfigured())) {
    return 'notConfigured';
  }
  const isSignedIn =
    (await loadLeaderboardOptIn(keyValueStorage)) &&
    (await leaderboards.authenticatePlayer({isInteractive: false}));
  return isSignedIn ? 'signedIn' : 'signedOut';
}

export const {useGetLeaderboardStatusQuery, useGetLeaderboardScoresQuery} =
  recordsApi.injectEndpoints({
    endpoints: build => ({
      getLeaderboardStatus: build.query<LeaderboardStatus, void>({
        queryFn: createQueryFn(getLeaderboardStatus),
      }),
      getLeaderboardScores: build.query<LeaderboardScores, void>({
        queryFn: createQueryFn(({database}) => getLeaderboardScores(database)),
        providesTags: ['matches'],
      }),
    }),
  });
