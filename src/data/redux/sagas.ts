import type {Saga} from 'redux-saga';

import {runBadgesSaga} from './badges/saga';
import {runCourtsSaga} from './courts/saga';
import {runCrewsSaga} from './crews/saga';
import {runDisplaySaga} from './display/saga';
import {runEventsSaga} from './events/saga';
import {runHealthSaga} from './health/saga';
import {runLeaderboardsSaga} from './leaderboards/saga';
import {runSubscriptionSaga} from './subscription/saga';
import {runSyncSaga} from './sync/saga';
import {runWatchSaga} from './watch/saga';
import {runLiveMatchSaga} from './liveMatch/saga';
import type {SagaContext} from './types';

/** Each runs as its own task from launch on, so an error in one stops no other. */
export const SAGAS: readonly Saga<[SagaContext]>[] = [
  runBadgesSaga,
  runCourtsSaga,
  runCrewsSaga,
  runDisplaySaga,
  runEventsSaga,
  runHealthSaga,
  runLeaderboardsSaga,
  runSubscriptionSaga,
  runSyncSaga,
  runWatchSaga,
  runLiveMatchSaga,
];
