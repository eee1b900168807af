import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import type {Court} from 'features/courts';
import {nameSchema, normalizeName} from 'features/players';
import {getCourt, saveCourt} from 'repositories/courts';
import type {LocationResult} from 'services/location';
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

function changeCourt(courtId: string, changes: Partial<Court>): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(async transaction => {
      const court = await getCourt(transaction, courtId);
      if (!court) {
        throw new Error(`No court with courtId ${courtId}`);
      }
      await saveCourt(transaction, {...court, ...changes});
    });
    dispatch(invalidateRecords(['courts']));
  };
}

export function renameCourt(courtId: string, text: string): AppThunk {
  return changeCourt(courtId, {name: nameSchema.parse(normalizeName(text))});
}

export function removeCourtPin(courtId: string): AppThunk {
  return changeCourt(courtId, {coordinates: null});
}

/** Gives the court the phone's position. Any status but `located` leaves the court unchanged. */
export function pinCourt(
  courtId: string,
  options: {canPrompt: boolean},
): AppThunk<Promise<LocationResult['status']>> {
  return async (dispatch, _getState, {services}) => {
    const result = await services.location.getCurrentLocation(options);
    if (result.status === 'located') {
      await dispatch(changeCourt(courtId, {coordinates: result.coordinates}));
    }
    return result.status;
  };
}
