import type {AppServices} from 'services';
import {createFakeEntitlements} from 'test/fakes/fakeEntitlements';

import type {StandInContext} from './context';

export function createSubscriptionStandIns({
  controls,
}: StandInContext): Pick<AppServices, 'entitlements'> {
  const entitlements = createFakeEntitlements();
  controls.addChoice('tier', 'Tier', ['free', 'pro'], entitlements.setTier);
  return {entitlements};
}
