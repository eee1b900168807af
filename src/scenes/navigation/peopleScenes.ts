import type {BadgeKey} from 'features/badges';

import type {SceneDefinitions} from './sceneDefinitions';

export type PeopleRoutes = {
  Player: {playerId: string};
  Badges: undefined;
  Badge: {badgeKey: BadgeKey};
  CourtsMap: undefined;
  Court: {courtId: string};
};

export const peopleScenes: SceneDefinitions<PeopleRoutes> = {
  Player: {load: () => require('scenes/player')},
  Badges: {load: () => require('scenes/badges')},
  Badge: {load: () => require('scenes/badge')},
  // On iOS 26 a drag across the map would otherwise navigate back.
  CourtsMap: {
    load: () => require('scenes/courtsMap'),
    options: {fullScreenGestureEnabled: false},
  },
  Court: {load: () => require('scenes/court')},
};
