import {
  cancel,
  select,
  take,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';

import type {RootState, SagaContext} from 'data/redux/types';
import type {DisplayAddress} from 'features/display';

import {startDisplayListener} from './displayListener';
import {startScoreSender} from './scoreSender';
import {
  pairDisplay,
  publishScore,
  setSenderStatus,
  startListening,
  stopListening,
  unpairDisplay,
} from './slice';

function* sendScores(
  {dispatch, services}: SagaContext,
  address: DisplayAddress,
): SagaGenerator<void> {
  const sender = startScoreSender(services.localNetwork, address, status =>
    dispatch(setSenderStatus(status)),
  );
  try {
    sender.sendScore(
      yield* select((state: RootState) => state.display.publishedScore),
    );
    const forwarding = yield* takeEvery(publishScore.match, ({payload}) =>
      sender.sendScore(payload),
    );
    yield* take(unpairDisplay.match);
    yield* cancel(forwarding);
  } finally {
    sender.stopSender();
  }
}

function* receiveScores(context: SagaContext): SagaGenerator<void> {
  const stopListener = startDisplayListener(context);
  try {
    yield* take(stopListening.match);
  } finally {
    stopListener();
  }
}

export function* runDisplaySaga(context: SagaContext): SagaGenerator<void> {
  yield* takeLatest(pairDisplay.match, ({payload}) =>
    sendScores(context, payload),
  );
  yield* takeLatest(startListening.match, () => receiveScores(context));
}
