import {call, put, type SagaGenerator} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';

import {setEntitlement} from './slice';

export function* runSubscriptionSaga({
  services,
}: SagaContext): SagaGenerator<void> {
  yield* put(setEntitlement(yield* call(services.entitlements.current)));
}
