import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import {crewScenes, type CrewRoutes} from './crewScenes';
import {displayScenes, type DisplayRoutes} from './displayScenes';
import {eventScenes, type EventRoutes} from './eventScenes';
import {insightScenes, type InsightRoutes} from './insightScenes';
import {matchScenes, type MatchRoutes} from './matchScenes';
import {peopleScenes, type PeopleRoutes} from './peopleScenes';
import type {SceneDefinitions} from './sceneDefinitions';
import {
  subscriptionScenes,
  type SubscriptionRoutes,
} from './subscriptionScenes';
import {syncScenes, type SyncRoutes} from './syncScenes';

export type Routes = CrewRoutes &
  DisplayRoutes &
  EventRoutes &
  InsightRoutes &
  MatchRoutes &
  PeopleRoutes &
  SubscriptionRoutes &
  SyncRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

export const SCENES: SceneDefinitions<Routes> = {
  ...crewScenes,
  ...displayScenes,
  ...eventScenes,
  ...insightScenes,
  ...matchScenes,
  ...peopleScenes,
  ...subscriptionScenes,
  ...syncScenes,
};

export function useStackNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}
