import {
  DarkTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {Dimensions} from 'react-native';

import {NoticeHost} from 'components/NoticeHost';
import {useAppSelector} from 'hooks/useStore';
import {breakpoints, colors} from 'theme/tokens';

import {DisplayLinkHandler} from './courtDisplay/DisplayLinkHandler';
import {CrewLinkHandler} from './crewList/CrewLinkHandler';
import {SCENES, type Routes} from './navigation/routes';
import {SceneBoundary} from './navigation/SceneBoundary';

const Stack = createNativeStackNavigator<Routes>();
const ROUTE_NAMES = Object.keys(SCENES) as (keyof Routes)[];

/** A phone stays upright unless a scene asks otherwise; a tablet rotates freely. */
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 on, the default takes any rightward drag, also on a photo, a chart or a map.
  fullScreenGestureEnabled: false,
  orientation:
    Math.min(Dimensions.get('screen').width, Dimensions.get('screen').height) <
    breakpoints.tablet
      ? 'portrait'
      : 'all',
};

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export type InitialRoute = {
  [Name in keyof Routes]: {name: Name; params?: Routes[Name]};
}[keyof Routes];

export type ScenesProps = {
  /** The scene to show at launch, above the tabs. */
  initialRoute?: InitialRoute;
};

function createInitialState(
  route: InitialRoute = {name: 'Tabs'},
): InitialState {
  return {routes: route.name === 'Tabs' ? [route] : [{name: 'Tabs'}, route]};
}

function renderScene({
  route,
  children,
}: {
  route: {name: string};
  children: ReactElement;
}): ReactElement {
  if (route.name !== 'Tabs') {
    return <SceneBoundary kind="stack">{children}</SceneBoundary>;
  }
  // The boundary remounts on a language change, after which `DisplayLinkHandler` would open the launch link again.
  return (
    <>
      <SceneBoundary kind="tab">{children}</SceneBoundary>
      <CrewLinkHandler />
      <DisplayLinkHandler />
    </>
  );
}

export function Scenes({initialRoute}: ScenesProps): ReactElement {
  const isScoringOnPhone = useAppSelector(
    state => state.liveMatch.match?.writer === 'phone',
  );
  // After a restart in the middle of a match, the next tap must score.
  const [initialState] = useState(() =>
    createInitialState(
      initialRoute ?? (isScoringOnPhone ? {name: 'LiveScore'} : undefined),
    ),
  );
  return (
    <NavigationContainer
      theme={THEME}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScene}>
        {ROUTE_NAMES.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => SCENES[name].load().default}
            options={SCENES[name].options}
          />
        ))}
      </Stack.Navigator>
      <NoticeHost />
    </NavigationContainer>
  );
}
