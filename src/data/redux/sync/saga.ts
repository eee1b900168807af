import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';

import {matchRecordChange} from 'data/redux/sagaHelpers';
import type {RootState, SagaContext} from 'data/redux/types';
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

/** A live match keeps the screen on for an hour or more, so polling pauses to save the battery. */
function* waitForPoll(status: SyncStatus): SagaGenerator<void> {
  do {
    yield* delay(POLL_INTERVALS_MS[status] ?? POLL_INTERVAL_MS);
  } while (yield* select((state: RootState) => state.liveMatch.match !== null));
}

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

  // A poll skips these files. A request reads them again, in case only the transfer was damaged.
  const damagedFileNames = new Set<string>();

  function* waitForRequest(): SagaGenerator<void> {
    yield* take(requests);
    damagedFileNames.clear();
  }

  try {
    while (true) {
      yield* flush(changes);
      const status = yield* call(() => dispatch(runSync(damagedFileNames)));
      yield* race([
        call(waitForRequest),
        call(waitForChange),
        ...(isForeground ? [call(waitForPoll, status)] : []),
      ]);
    }
  } finally {
    requests.close();
    changes.close();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }
}
