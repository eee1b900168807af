import type {SceneDefinitions} from './sceneDefinitions';

export type PeopleRoutes = {
  CourtsMap: undefined;
};

export const peopleScenes: SceneDefinitions<PeopleRoutes> = {
  CourtsMap: {load: () => require('scenes/courtsMap')},
};
