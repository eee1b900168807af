import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FixedText} from 'components/FixedText';
import {Icon} from 'components/Icon';
import {translate} from 'i18n';
import {CrewsTabBadge} from 'scenes/crewList/CrewsTabBadge';
import {breakpoints, colors, fontSizes} from 'theme/tokens';

import {TAB_SCENES, TABS, type Tab} from './tabs';

type TabBarProps = {selectedTab: Tab; onSelect(tab: Tab): void};

export function TabBar({selectedTab, onSelect}: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="items-center border-t border-cardBorder bg-surface"
      style={{paddingBottom: insets.bottom}}>
      <View
        role="tablist"
        className="w-full flex-row"
        style={{maxWidth: breakpoints.tablet}}>
        {TABS.map(tab => {
          const isSelected = tab === selectedTab;
          const label = translate(`common.tabs.${tab}`);
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(tab)}
              className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60">
              <View>
                <Icon
                  icon={TAB_SCENES[tab].icon}
                  size={23}
                  color={isSelected ? colors.teamB : colors.textMuted}
                />
                {tab === 'crews' && <CrewsTabBadge />}
              </View>
              <FixedText
                size={fontSizes.xs.size}
                weight={isSelected ? 'extrabold' : 'bold'}
                color={isSelected ? colors.text : colors.textMuted}>
                {label}
              </FixedText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
