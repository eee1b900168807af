import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {getMeasuredShots, type WatchMeasurements} from 'features/health';
import {saveMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';
import {saveMatchShots} from 'repositories/shots';

/**
 * Replaces what is stored for the match, so a repeated call is harmless. The
 * match must be stored first: the measurements of an unknown or deleted match
 * are dropped. Rejects when a write fails.
 */
export function saveWatchMeasurements(
  matchId: string,
  measurements: WatchMeasurements,
): AppThunk {
  return async (dispatch, _getState, {database, healthDatabase}) => {
    if (!(await getMatch(database, matchId))) {
      return;
    }
    await saveMatchHealth(healthDatabase, matchId, measurements.health);
    await database.runTransaction(transaction =>
      saveMatchShots(transaction, matchId, getMeasuredShots(measurements)),
    );
    dispatch(invalidateRecords(['matches', 'health']));
  };
}
