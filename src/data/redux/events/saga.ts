import {call, delay, takeLatest, type SagaGenerator} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';

import {reportEventSaveFailure} from './runningEventSlice';
import {saveUnsavedRecords} from './thunks';

const SAVE_RETRY_DELAY_MS = 3000;

/** Retries a failed save until it succeeds: each failure schedules the next attempt. */
export function* runEventsSaga({dispatch}: SagaContext): SagaGenerator<void> {
  yield* takeLatest(reportEventSaveFailure.match, function* retryEventSave() {
    yield* delay(SAVE_RETRY_DELAY_MS);
    yield* call(() => dispatch(saveUnsavedRecords()));
  });
}
