import {call, delay, takeLatest, type SagaGenerator} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';

import {reportSaveFailure} from './slice';
import {saveLiveMatch} from './thunks';

const SAVE_RETRY_DELAY_MS = 3000;

/** Retries a failed save until it succeeds: each failure schedules the next attempt. */
export function* runLiveMatchSaga({
  dispatch,
}: SagaContext): SagaGenerator<void> {
  yield* takeLatest(reportSaveFailure.match, function* retrySave() {
    yield* delay(SAVE_RETRY_DELAY_MS);
    yield* call(() => dispatch(saveLiveMatch()));
  });
}
