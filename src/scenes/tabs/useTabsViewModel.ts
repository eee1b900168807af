import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

import type {Tab} from './tabs';

type TabsViewModel = {
  selectedTab: Tab;
  /** A tab mounts on its first visit and then keeps its state. */
  mountedTabs: Tab[];
  selectTab(tab: Tab): void;
};

export function useTabsViewModel(): TabsViewModel {
  const navigation = useStackNavigation();
  const selectedTab = useRouteParams<'Tabs'>()?.tab ?? 'home';
  const [mountedTabs, setMountedTabs] = useState([selectedTab]);
  if (!mountedTabs.includes(selectedTab)) {
    setMountedTabs([...mountedTabs, selectedTab]);
  }

  // Android's back button returns to Home before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || selectedTab === 'home') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          navigation.setParams({tab: 'home'});
          return true;
        },
      );
      return () => subscription.remove();
    }, [navigation, selectedTab]),
  );

  return {
    selectedTab,
    mountedTabs,
    selectTab: tab => navigation.setParams({tab}),
  };
}
