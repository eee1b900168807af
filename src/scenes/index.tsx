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

import {SCENES, type Routes} from './navigation/routes';
import {SceneBoundary} from './navigation/SceneBoundary';

const Stack = createNativeStackNavigator<Routes>();
const ROUTE_NAMES = Object.keys(SCENES) as (keyof Routes)[];

/** A phone stays upright unless a scene asks otherwise; a tablet rotates freely. */
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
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
  return (
    <SceneBoundary kind={route.name === 'Tabs' ? 'tab' : 'stack'}>
      {children}
    </SceneBoundary>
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
