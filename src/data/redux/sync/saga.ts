import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  race,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';

import {matchRecordChange} from 'data/redux/sagaHelpers';
import type {SagaContext} from 'data/redux/types';
import type {SyncStatus} from 'features/sync';

import {requestSync} from './slice';
import {runSync} from './thunks';

/** Collects a burst of changes into one file, and lets the scene that made them render first. */
const CHANGE_DELAY_MS = 2000;
/** Neither cloud reports another device's changes, so an open app polls. */
const POLL_INTERVAL_MS = 20_000;
const POLL_INTERVALS_MS: Partial<Record<SyncStatus, number>> = {
  waitingForFiles: 3000,
  // Each attempt sends a file that the cloud then refuses.
  full: 300_000,
};

/** Syncs at launch, after changes, on entering and leaving the foreground, and on reconnecting. */
export function* runSyncSaga({
  dispatch,
  services,
}: SagaContext): SagaGenerator<void> {
  let isForeground = true;
  const unsubscribeFunctions = [
    services.appLifecycle.subscribe(value => {
      isForeground = value;
      dispatch(requestSync());
    }),
    services.networkState.subscribe(() => dispatch(requestSync())),
  ];
  const requests = yield* actionChannel(requestSync.match, buffers.sliding(1));
  const changes = yield* actionChannel(
    matchRecordChange('matches', 'players', 'courts', 'events', 'crews'),
    buffers.sliding(1),
  );

  function* waitForChange(): SagaGenerator<void> {
    yield* take(changes);
    yield* delay(CHANGE_DELAY_MS);
  }

  try {
    while (true) {
      yield* flush(changes);
      const status = yield* call(() => dispatch(runSync()));
      const pollDelay = delay(POLL_INTERVALS_MS[status] ?? POLL_INTERVAL_MS);
      yield* race([
        take(requests),
        call(waitForChange),
        ...(isForeground ? [pollDelay] : []),
      ]);
    }
  } finally {
    requests.close();
    changes.close();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }
}
