import {clearLiveMatch} from 'data/redux/liveMatch/slice';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {resolveLineup, type Lineup} from 'features/players';
import {deleteMatchRecord, saveMatchLineup} from 'repositories/matches';
import {deleteMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';

/** Also discards a live match. */
export function deleteMatch(matchId: string): AppThunk {
  return async (dispatch, _getState, {database, healthDatabase}) => {
    await database.runTransaction(transaction =>
      deleteMatchRecord(transaction, matchId),
    );
    dispatch(clearLiveMatch(matchId));
    dispatch(invalidateRecords(['matches']));
    await deleteMatchHealth(healthDatabase, matchId);
  };
}

export function changeMatchLineup(
  matchId: string,
  {lineup, courtId}: {lineup: Lineup; courtId: string | null},
): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(async transaction => {
      const match = await getMatch(transaction, matchId);
      if (!match) {
        throw new Error(`No match with matchId ${matchId}`);
      }
      const setup = {...match.setup, ...resolveLineup(lineup, matchId)};
      await saveMatchLineup(transaction, {...match, setup, courtId});
    });
    dispatch(invalidateRecords(['matches']));
  };
}
