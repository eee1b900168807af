import type {SceneDefinitions} from './sceneDefinitions';

export type DisplayRoutes = {
  CourtDisplay: undefined;
};

export const displayScenes: SceneDefinitions<DisplayRoutes> = {
  CourtDisplay: {load: () => require('scenes/courtDisplay')},
};
