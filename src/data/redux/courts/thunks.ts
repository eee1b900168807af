import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import type {Court} from 'features/courts';
import {nameSchema, normalizeName} from 'features/players';
import {saveCourt} from 'repositories/courts';
import {createRandomId} from 'services/random';

export function createCourt(text: string): AppThunk<Promise<Court>> {
  return async (dispatch, _getState, {database}) => {
    const court: Court = {
      id: createRandomId(),
      name: nameSchema.parse(normalizeName(text)),
      coordinates: null,
    };
    await database.runTransaction(transaction => saveCourt(transaction, court));
    dispatch(invalidateRecords(['courts']));
    return court;
  };
}
