import {call, put, takeEvery, type SagaGenerator} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';
import {isBadgeUnlocked} from 'features/badges';

import {badgesApi} from './queries';
import {setUnlockedBadges} from './slice';

/** Keeps the badges query subscribed, so that an unlock is noticed on any scene. */
export function* runBadgesSaga({dispatch}: SagaContext): SagaGenerator<void> {
  const {listBadges} = badgesApi.endpoints;
  yield* takeEvery(listBadges.matchFulfilled, function* storeKeys({payload}) {
    const keys = payload.filter(isBadgeUnlocked).map(({key}) => key);
    yield* put(setUnlockedBadges(keys));
  });
  yield* call(() => dispatch(listBadges.initiate()));
}
