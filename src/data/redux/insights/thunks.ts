import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {createEnteredMatch, type EnteredResult} from 'features/insights';
import {createMatchRecord} from 'repositories/matches';
import {createRandomId} from 'services/random';

/** Resolves with the id of the new match. */
export function addResult(result: EnteredResult): AppThunk<Promise<string>> {
  return async (dispatch, _getState, {database}) => {
    const match = createEnteredMatch(createRandomId(), result, Date.now());
    await database.runTransaction(transaction =>
      createMatchRecord(transaction, match),
    );
    dispatch(invalidateRecords(['matches']));
    return match.id;
  };
}
