import {useSyncExternalStore, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {resolveLocale} from 'i18n/language';
import {colors} from 'theme/tokens';

import {createTranslate} from './i18n';
import {AmbientScene} from './scenes/AmbientScene';
import {NoticeScene} from './scenes/NoticeScene';
import {ScoreScene} from './scenes/ScoreScene';
import {StartScene} from './scenes/StartScene';
import {SummaryScene} from './scenes/SummaryScene';
import type {Display} from './services';
import type {WatchController} from './session/watchController';
import type {WatchState} from './session/watchState';
import {WearContext} from './useWear';

type WearAppProps = {controller: WatchController; display: Display};

function renderScene(
  {isLoaded, notice, session: {openMatch}, closedMatch}: WatchState,
  isAmbient: boolean,
): ReactElement | null {
  const match = openMatch?.match ?? closedMatch;
  if (isAmbient) {
    return <AmbientScene match={match} />;
  }
  if (notice) {
    return <NoticeScene notice={notice} />;
  }
  if (openMatch?.match.status === 'live') {
    return <ScoreScene key={openMatch.match.id} openMatch={openMatch} />;
  }
  if (match) {
    return <SummaryScene match={match} />;
  }
  return isLoaded ? <StartScene /> : null;
}

export function WearApp({controller, display}: WearAppProps): ReactElement {
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const isAmbient = useSyncExternalStore(
    display.subscribeToAmbient,
    display.isAmbient,
  );
  const {width, height} = useWindowDimensions();
  const {language} = resolveLocale(
    state.session.settings?.language ?? 'device',
    [display.languageTag],
  );
  return (
    <WearContext
      value={{
        controller,
        state,
        display,
        translate: createTranslate(language),
        screenSize: Math.min(width, height),
      }}>
      <View style={styles.screen}>{renderScene(state, isAmbient)}</View>
    </WearContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.black},
});
