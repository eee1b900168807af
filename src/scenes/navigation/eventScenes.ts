import type {GameKey} from 'features/events';

import type {SceneDefinitions} from './sceneDefinitions';

export type EventRoutes = {
  EventSetup: undefined;
  EventRounds: {eventId: string};
  EventPlayers: {eventId: string};
  CourtBoard: GameKey;
  Podium: {eventId: string};
};

export const eventScenes: SceneDefinitions<EventRoutes> = {
  EventSetup: {load: () => require('scenes/eventSetup')},
  EventRounds: {load: () => require('scenes/eventRounds')},
  EventPlayers: {load: () => require('scenes/eventPlayers')},
  // A swipe from the edge during play would leave the scene by accident.
  CourtBoard: {
    load: () => require('scenes/courtBoard'),
    options: {gestureEnabled: false},
  },
  Podium: {load: () => require('scenes/podium')},
};
