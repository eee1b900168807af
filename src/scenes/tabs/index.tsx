import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {BadgeUnlockHost} from 'scenes/badges/BadgeUnlockHost';
import {SceneBoundary} from 'scenes/navigation/SceneBoundary';

import {TabBar} from './TabBar';
import {TAB_SCENES, type Tab} from './tabs';
import {useTabsViewModel} from './useTabsViewModel';

const TabScene = memo(function TabSceneContent({tab}: {tab: Tab}) {
  const Scene = TAB_SCENES[tab].load().default;
  return (
    <SceneBoundary kind="tab">
      <Scene />
    </SceneBoundary>
  );
});

/** The root of the stack. It is always mounted, so it also hosts the badge unlock for every scene. */
export default function Tabs(): ReactElement {
  const {selectedTab, mountedTabs, selectTab} = useTabsViewModel();
  return (
    <View className="flex-1 bg-background">
      {mountedTabs.map(tab => (
        <View
          key={tab}
          style={{flex: 1, display: tab === selectedTab ? 'flex' : 'none'}}>
          <TabScene tab={tab} />
        </View>
      ))}
      <TabBar selectedTab={selectedTab} onSelect={selectTab} />
      <BadgeUnlockHost />
    </View>
  );
}
