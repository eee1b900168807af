import type {AppServices} from 'services';
import {createFakeEntitlements} from 'test/fakes/fakeEntitlements';

import type {StandInContext} from './context';

const OUTCOMES = [
  'success',
  'cancelled',
  'pending',
  'refused',
  'offline',
] as const;

export function createSubscriptionStandIns({
  controls,
}: StandInContext): Pick<AppServices, 'entitlements'> {
  const store = createFakeEntitlements();
  controls.addChoice('tier', 'Tier', ['free', 'pro'], store.setTier);
  controls.addChoice('store', 'Purchase outcome', OUTCOMES, outcome => {
    store.outcome = outcome;
  });
  return {
    entitlements: {
      ...store,
      async purchase(id) {
        const result = await store.purchase(id);
        if (result.status === 'success') {
          // The control keeps the purchase across reloads.
          controls.setChoice('tier', 'pro');
        }
        return result;
      },
    },
  };
}
