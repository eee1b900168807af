import type {DrillId} from 'features/coach';

import type {SceneDefinitions} from './sceneDefinitions';

export type InsightRoutes = {
  MatchSummary: {matchId: string};
  AddResult: undefined;
  Drill: {drillId: DrillId};
};

export const insightScenes: SceneDefinitions<InsightRoutes> = {
  MatchSummary: {load: () => require('scenes/matchSummary')},
  AddResult: {load: () => require('scenes/addResult')},
  Drill: {load: () => require('scenes/drill')},
};
