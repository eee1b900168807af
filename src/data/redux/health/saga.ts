import {buffers} from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  put,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';

import {setLiveMatch} from 'data/redux/liveMatch/slice';
import {invalidateRecords} from 'data/redux/recordsApi';
import {
  createSubscriptionChannel,
  matchRecordChange,
} from 'data/redux/sagaHelpers';
import type {SagaContext} from 'data/redux/types';
import {getWorkoutWriter, isStartedHere} from 'features/health';
import type {Match} from 'features/matches';
import {addPendingWorkout, getWorkoutRecord} from 'repositories/workouts';

import {saveDueWorkouts} from './saveDueWorkouts';
import {requestHealthAccess, requestWorkoutSave} from './thunks';

/** Runs at launch, and once more after any number of changes during a run. */
function* reconcileWorkouts({dispatch}: SagaContext): SagaGenerator<void> {
  const triggers = yield* actionChannel(
    [matchRecordChange('matches'), requestWorkoutSave.match],
    buffers.sliding(1),
  );
  while (true) {
    // After a failure the workouts stay due, so the next run retries them.
    yield* call(() => dispatch(saveDueWorkouts()).catch(() => undefined));
    yield* take(triggers);
  }
}

/** Notes each match that needs a workout, and asks for access when the user ends one. */
function* followLiveMatch({
  database,
  dispatch,
  services,
}: SagaContext): SagaGenerator<void> {
  let startedMatchId: string | null = null;
  let recordedMatchId: string | null = null;

  async function handleMatchChange(match: Match): Promise<void> {
    if (isStartedHere(match)) {
      startedMatchId = match.id;
    }
    if (match.id === startedMatchId && match.id !== recordedMatchId) {
      const writer = getWorkoutWriter(match.source, services.health.store);
      await addPendingWorkout(database, match.id, writer);
      recordedMatchId = match.id;
    }
    const hasEndedOnPhone = match.status !== 'live' && match.writer === 'phone';
    if (
      hasEndedOnPhone &&
      (await getWorkoutRecord(database, match.id))?.writer === 'phone'
    ) {
      await dispatch(requestHealthAccess());
    }
  }

  yield* takeEvery(setLiveMatch.match, ({payload: match}) =>
    // The next change repeats a failed write, and the banner offers the request again.
    match ? handleMatchChange(match).catch(() => undefined) : undefined,
  );
}

/** The user may have changed the permission, or unlocked the phone, while the app was away. */
function* refreshOnForeground({services}: SagaContext): SagaGenerator<void> {
  const lifecycle = createSubscriptionChannel(services.appLifecycle.subscribe);
  try {
    while (true) {
      const {value: isForeground} = yield* take(lifecycle);
      if (isForeground) {
        yield* put(invalidateRecords(['health']));
        yield* put(requestWorkoutSave());
      }
    }
  } finally {
    lifecycle.close();
  }
}

export function* runHealthSaga(context: SagaContext): SagaGenerator<void> {
  yield* all([
    call(reconcileWorkouts, context),
    call(followLiveMatch, context),
    call(refreshOnForeground, context),
  ]);
}
