import {selectPlayersById} from 'data/redux/players/selectors';
import {findOrCreatePlayers} from 'data/redux/players/thunks';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {
  createEvent,
  getDraftPlan,
  isGameFinal,
  mergeEventRecords,
  subtractEventRecords,
  type EventChange,
  type EventRecords,
} from 'features/events';
import {getNameKey, MY_PLAYER_ID, normalizeName} from 'features/players';
import {getEventRecord} from 'repositories/eventQueries';
import {deleteEventRecords, saveEventRecords} from 'repositories/events';
import {createRandomId, createRandomSeed} from 'services/random';

import {clearEventDraft} from './draftSlice';
import {eventsApi} from './queries';
import {
  addUnsavedRecords,
  discardUnsavedRecords,
  markRecordsSaved,
  reportEventSaveFailure,
} from './runningEventSlice';
import {selectEventState} from './selectors';

/** Creates the event of the Event Setup draft and resolves with its id. */
export function startDraftEvent(
  defaultName: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, {database}) => {
    const draft = getState().eventDraft;
    const {courtCount, roundCount} = getDraftPlan(draft);
    const players = await dispatch(findOrCreatePlayers(draft.playerNames));
    // People may hold a namesake from before the user entered their own name.
    const myName = selectPlayersById(getState()).get(MY_PLAYER_ID)?.name ?? '';
    const playerIds = players.map(({id, name}) =>
      getNameKey(name) === getNameKey(myName) ? MY_PLAYER_ID : id,
    );
    const state = createEvent(
      {
        id: createRandomId(),
        name: normalizeName(draft.name) || defaultName,
        sport: draft.sport,
        type: draft.type,
        pointsPerGame: draft.pointsPerGame,
        courtCount,
        roundCount,
        seed: createRandomSeed(),
        createdAt: Date.now(),
      },
      playerIds,
    );
    await database.runTransaction(transaction =>
      saveEventRecords(transaction, state),
    );
    dispatch(invalidateRecords(['events']));
    dispatch(clearEventDraft());
    return state.event.id;
  };
}

/** Resolves with whether other queries are affected, which a point within a running game is not. */
function writeRecords(
  eventId: string,
  records: EventRecords,
): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {database}) =>
    database.runTransaction(async transaction => {
      const event = await getEventRecord(transaction, eventId);
      // Another device has deleted the event; a write would bring it back.
      if (!event) {
        return true;
      }
      await saveEventRecords(transaction, records);
      return (
        records.event !== undefined ||
        event.status === 'done' ||
        records.games.some(game => isGameFinal(event, game))
      );
    });
}

/** Never rejects: a failure sets `hasSaveFailed`, and the saga retries. */
export function saveUnsavedRecords(): AppThunk {
  return async (dispatch, getState) => {
    for (const eventId of Object.keys(getState().runningEvent.unsavedRecords)) {
      const records = getState().runningEvent.unsavedRecords[eventId];
      if (!records) {
        continue;
      }
      let shouldInvalidate;
      try {
        shouldInvalidate = await dispatch(writeRecords(eventId, records));
      } catch {
        dispatch(reportEventSaveFailure());
        return;
      }
      // A read that started before the write would otherwise replace the update below.
      await dispatch(eventsApi.util.getRunningQueryThunk('getEvent', eventId));
      const stored = eventsApi.endpoints.getEvent.select(eventId)(
        getState(),
      ).data;
      if (stored) {
        dispatch(
          eventsApi.util.updateQueryData('getEvent', eventId, () =>
            mergeEventRecords(stored, records),
          ),
        );
      }
      dispatch(markRecordsSaved({eventId, records}));
      if (shouldInvalidate) {
        dispatch(invalidateRecords(['events']));
      }
    }
  };
}

/** Shows the change at once, then stores the records that it modified. A scene must have loaded the event. */
export function changeEvent(eventId: string, change: EventChange): AppThunk {
  return async (dispatch, getState) => {
    const state = selectEventState(getState(), eventId);
    const records = state && subtractEventRecords(change(state), state);
    if (records) {
      dispatch(addUnsavedRecords({eventId, records}));
      await dispatch(saveUnsavedRecords());
    }
  };
}

export function deleteEvent(eventId: string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await database.runTransaction(transaction =>
      deleteEventRecords(transaction, eventId),
    );
    dispatch(discardUnsavedRecords(eventId));
    dispatch(invalidateRecords(['events']));
  };
}
