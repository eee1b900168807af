import {
  all,
  call,
  delay,
  put,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';

import {createSubscriptionChannel} from 'data/redux/sagaHelpers';
import type {AppThunk, RootState, SagaContext} from 'data/redux/types';
import {createFrameDecoder, watchMessageSchema} from 'features/watch';

import {selectLiveMatchKey, selectWatchPreferences} from './selectors';
import {changeWatchState, selectIsWatchReachable} from './slice';
import {
  receiveWatchMessage,
  sendPendingHandover,
  sendToWatch,
  sendWatchSettings,
} from './thunks';

const HANDOVER_RETRY_INTERVAL_MS = 5000;

/** After a failed read or write nothing is confirmed, so the exchange is repeated later. */
function runIgnoringFailure(
  {dispatch}: SagaContext,
  thunk: AppThunk,
): Promise<void> {
  return dispatch(thunk).catch(() => undefined);
}

function* receiveFrames(context: SagaContext): SagaGenerator<void> {
  const decodeFrame = createFrameDecoder(watchMessageSchema);
  const frames = createSubscriptionChannel(
    context.services.watchLink.subscribeToFrames,
  );
  try {
    while (true) {
      const result = decodeFrame((yield* take(frames)).value);
      const isIncompatible = result.status === 'unsupportedVersion';
      yield* put(changeWatchState({isIncompatible}));
      if (result.status === 'complete') {
        const thunk = receiveWatchMessage(result.message);
        yield* call(runIgnoringFailure, context, thunk);
      }
    }
  } finally {
    frames.close();
  }
}

function* trackStatus(context: SagaContext): SagaGenerator<void> {
  const statuses = createSubscriptionChannel(
    context.services.watchLink.subscribeToStatus,
  );
  try {
    while (true) {
      const {value: status} = yield* take(statuses);
      yield* put(changeWatchState({status}));
      yield* call(() => context.dispatch(sendWatchSettings()));
      yield* call(synchronizeLiveMatch, context);
    }
  } finally {
    statuses.close();
  }
}

/** The receipt for the requested snapshot tells the watch about a takeover or a deletion. */
function synchronizeLiveMatch(context: SagaContext): Promise<void> {
  context.dispatch(sendToWatch({type: 'snapshotRequest'}));
  return runIgnoringFailure(context, sendPendingHandover());
}

function* runOnChange(
  selector: (state: RootState) => unknown,
  work: () => unknown,
): SagaGenerator<void> {
  let previousValue = yield* select(selector);
  while (true) {
    const value = yield* select(selector);
    if (value === previousValue) {
      yield* take('*');
    } else {
      previousValue = value;
      yield* call(work);
    }
  }
}

function* retryHandover(context: SagaContext): SagaGenerator<void> {
  const isRetryDue = (state: RootState): boolean =>
    state.watch.pendingHandoverId !== null && selectIsWatchReachable(state);
  while (true) {
    if (yield* select(isRetryDue)) {
      yield* delay(HANDOVER_RETRY_INTERVAL_MS);
      yield* call(runIgnoringFailure, context, sendPendingHandover());
    } else {
      yield* take(changeWatchState.match);
    }
  }
}

export function* runWatchSaga(context: SagaContext): SagaGenerator<void> {
  yield* all([
    call(receiveFrames, context),
    call(trackStatus, context),
    call(retryHandover, context),
    call(runOnChange, selectLiveMatchKey, () => synchronizeLiveMatch(context)),
    call(runOnChange, selectWatchPreferences, () =>
      context.dispatch(sendWatchSettings()),
    ),
  ]);
}
