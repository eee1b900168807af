import type {Tab} from 'scenes/tabs/tabs';

import type {SceneDefinitions} from './sceneDefinitions';

export type MatchRoutes = {
  Tabs: {tab: Tab} | undefined;
  MatchSetup: undefined;
  LiveScore: undefined;
  EditPlayers: {matchId: string};
  Settings: undefined;
  Story: {matchId: string};
};

export const matchScenes: SceneDefinitions<MatchRoutes> = {
  Tabs: {load: () => require('scenes/tabs')},
  MatchSetup: {load: () => require('scenes/matchSetup')},
  // A swipe from the edge during play would leave the scene by accident.
  LiveScore: {
    load: () => require('scenes/liveScore'),
    options: {gestureEnabled: false},
  },
  EditPlayers: {load: () => require('scenes/editPlayers')},
  Settings: {load: () => require('scenes/settings')},
  Story: {load: () => require('scenes/story')},
};
