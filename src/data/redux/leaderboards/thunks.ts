import type {AppThunk} from 'data/redux/types';
import {
  LEADERBOARD_KEYS,
  type LeaderboardKey,
  type LeaderboardScope,
} from 'features/leaderboards';
import {
  getLeaderboardScores,
  saveLeaderboardOptIn,
} from 'repositories/leaderboards';

import {getLeaderboardStatus} from './queries';

/** Never rejects: the scores are totals, so the next call repairs a failed one. */
export function submitScores(): AppThunk {
  return async (_dispatch, _getState, context) => {
    try {
      if ((await getLeaderboardStatus(context)) !== 'signedIn') {
        return;
      }
      const scores = await getLeaderboardScores(context.database);
      await Promise.all(
        LEADERBOARD_KEYS.filter(key => scores[key] > 0).map(key =>
          context.services.leaderboards.submitScore(key, scores[key]),
        ),
      );
    } catch {
      // The saga calls again after the next match, reconnection or launch.
    }
  };
}

/** Signs in and opts in. Rejects when the player stays signed out. */
export function joinLeaderboards(): AppThunk {
  return async (dispatch, _getState, {services}) => {
    const {leaderboards, keyValueStorage} = services;
    if (!(await leaderboards.authenticatePlayer({isInteractive: true}))) {
      throw new Error('authenticatePlayer resolved with false');
    }
    await saveLeaderboardOptIn(keyValueStorage, true);
    await dispatch(submitScores());
  };
}

export function leaveLeaderboards(): AppThunk {
  return (_dispatch, _getState, {services}) =>
    saveLeaderboardOptIn(services.keyValueStorage, false);
}

/** Submits first, so that the leaderboard shows the current total. */
export function showLeaderboard(
  key: LeaderboardKey,
  scope: LeaderboardScope,
): AppThunk {
  return async (dispatch, _getState, {services}) => {
    await dispatch(submitScores());
    await services.leaderboards.showLeaderboard(key, scope);
  };
}
