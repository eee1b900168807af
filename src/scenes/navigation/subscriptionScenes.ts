import type {ProFeature} from 'features/subscription';

import type {SceneDefinitions} from './sceneDefinitions';

export type SubscriptionRoutes = {
  Paywall: {reason?: ProFeature};
  Legal: {page: 'privacy' | 'terms'};
};

export const subscriptionScenes: SceneDefinitions<SubscriptionRoutes> = {
  Paywall: {load: () => require('scenes/paywall')},
  Legal: {load: () => require('scenes/legal')},
};
