import type {ReactElement} from 'react';
import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ServicesContext} from 'hooks/useServices';
import {Scenes, type ScenesProps} from 'scenes';
import {Launch} from 'scenes/launch';
import type {AppServices} from 'services';

type AppProps = ScenesProps & {services: AppServices};

export function App({services, ...scenesProps}: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <View className="flex-1 bg-background">
            <Launch>
              <Scenes {...scenesProps} />
            </Launch>
          </View>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
