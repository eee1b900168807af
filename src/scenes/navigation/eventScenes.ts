import type {SceneDefinitions} from './sceneDefinitions';

export type EventRoutes = {
  EventSetup: undefined;
};

export const eventScenes: SceneDefinitions<EventRoutes> = {
  EventSetup: {load: () => require('scenes/eventSetup')},
};
