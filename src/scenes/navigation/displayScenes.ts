import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

import type {SceneDefinitions} from './sceneDefinitions';

export type DisplayRoutes = {
  CourtDisplay: undefined;
  /** On the phone that scores. `code` comes from a display link. */
  PairDisplay: {code: string} | undefined;
  /** On the device that shows another phone's score. */
  SecondDisplay: undefined;
};

const BOARD_OPTIONS: NativeStackNavigationOptions = {
  orientation: 'landscape',
  autoHideHomeIndicator: true,
  gestureEnabled: false,
};

export const displayScenes: SceneDefinitions<DisplayRoutes> = {
  CourtDisplay: {
    load: () => require('scenes/courtDisplay'),
    options: BOARD_OPTIONS,
  },
  PairDisplay: {load: () => require('scenes/pairDisplay')},
  SecondDisplay: {
    load: () => require('scenes/secondDisplay'),
    options: BOARD_OPTIONS,
  },
};
