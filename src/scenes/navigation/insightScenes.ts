import type {SceneDefinitions} from './sceneDefinitions';

export type InsightRoutes = {
  MatchSummary: {matchId: string};
  AddResult: undefined;
};

export const insightScenes: SceneDefinitions<InsightRoutes> = {
  MatchSummary: {load: () => require('scenes/matchSummary')},
  AddResult: {load: () => require('scenes/addResult')},
};
