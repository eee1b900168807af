import type {SceneDefinitions} from './sceneDefinitions';

export type CrewRoutes = {
  ShareToCrew: {matchId: string} | {eventId: string};
};

export const crewScenes: SceneDefinitions<CrewRoutes> = {
  ShareToCrew: {load: () => require('scenes/shareToCrew')},
};
