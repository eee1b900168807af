import {call, debounce, take, type SagaGenerator} from 'typed-redux-saga';

import {
  createSubscriptionChannel,
  matchRecordChange,
} from 'data/redux/sagaHelpers';
import type {SagaContext} from 'data/redux/types';

import {submitScores} from './thunks';

/** A game network never lowers a score, so a wrong match point gets this long to be undone. */
const SUBMISSION_DELAY_MS = 60_000;

/** Submits the totals at launch, on each reconnection, and after the matches change. */
export function* runLeaderboardsSaga({
  dispatch,
  services,
}: SagaContext): SagaGenerator<void> {
  const submit = (): Promise<void> => dispatch(submitScores());
  yield* debounce(SUBMISSION_DELAY_MS, matchRecordChange('matches'), submit);

  const networkStates = createSubscriptionChannel(
    services.networkState.subscribe,
  );
  try {
    while (true) {
      const {value: isOnline} = yield* take(networkStates);
      if (isOnline) {
        yield* call(submit);
      }
    }
  } finally {
    networkStates.close();
  }
}
