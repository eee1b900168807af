import {call, put, take, type SagaGenerator} from 'typed-redux-saga';

import {createSubscriptionChannel} from 'data/redux/sagaHelpers';
import type {SagaContext} from 'data/redux/types';

import {setEntitlement} from './slice';

/** Asks the store at launch, on each return to the foreground, and after each transaction. */
export function* runSubscriptionSaga({
  services,
}: SagaContext): SagaGenerator<void> {
  const {entitlements, appLifecycle} = services;
  const refreshRequests = createSubscriptionChannel<void>(requestRefresh => {
    const unsubscribeFunctions = [
      entitlements.subscribe(requestRefresh),
      appLifecycle.subscribe(isForeground => isForeground && requestRefresh()),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  });
  try {
    while (true) {
      // While the store is unreachable, the last entitlement stays.
      const entitlement = yield* call(() =>
        entitlements.current().catch(() => null),
      );
      if (entitlement) {
        yield* put(setEntitlement(entitlement));
      }
      yield* take(refreshRequests);
    }
  } finally {
    refreshRequests.close();
  }
}
