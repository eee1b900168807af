import {call, takeEvery, type SagaGenerator} from 'typed-redux-saga';

import {setLiveMatch} from 'data/redux/liveMatch/slice';
import {changeMatchDraft} from 'data/redux/matchSetup/slice';
import type {SagaContext} from 'data/redux/types';
import {getCourt} from 'repositories/courts';

import {pinCourt} from './thunks';

/**
 * Pins the court of a match that is played now. Only Match Setup changes the
 * draft, so choosing a court for a past match never reads the location.
 */
export function* runCourtsSaga({
  database,
  dispatch,
}: SagaContext): SagaGenerator<void> {
  async function pinNewCourt(
    courtId: string,
    canPrompt: boolean,
  ): Promise<void> {
    try {
      const court = await getCourt(database, courtId);
      if (court && !court.coordinates) {
        await dispatch(pinCourt(courtId, {canPrompt}));
      }
    } catch {
      // The court stays without a pin, and its next match tries again.
    }
  }

  yield* takeEvery(changeMatchDraft, function* pinChosenCourt({payload}) {
    if (payload.courtId) {
      yield* call(pinNewCourt, payload.courtId, true);
    }
  });
  // The draft keeps its court, so a later match there starts without a new choice.
  yield* takeEvery(setLiveMatch, function* pinStartedCourt({payload: match}) {
    if (match?.courtId && match.actions.length === 0) {
      yield* call(pinNewCourt, match.courtId, false);
    }
  });
}
