import type {DrillId} from 'features/coach';

import type {SceneDefinitions} from './sceneDefinitions';

export type InsightRoutes = {
  MatchSummary: {matchId: string};
  AddResult: undefined;
  Drill: {drillId: DrillId};
};

export const insightScenes: SceneDefinitions<InsightRoutes> = {
  // On iOS 26 a drag along a chart would otherwise navigate back.
  MatchSummary: {
    load: () => require('scenes/matchSummary'),
    options: {fullScreenGestureEnabled: false},
  },
  AddResult: {load: () => require('scenes/addResult')},
  Drill: {load: () => require('scenes/drill')},
};
