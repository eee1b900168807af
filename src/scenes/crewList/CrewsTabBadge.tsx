import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useListCrewsQuery} from 'data/redux/crews/queries';

import {UnreadBadge} from './UnreadBadge';

export function CrewsTabBadge(): ReactElement {
  const {count} = useListCrewsQuery(undefined, {
    selectFromResult: ({data = []}) => ({
      count: data.reduce((sum, {unreadCount}) => sum + unreadCount, 0),
    }),
  });
  return (
    <View className="absolute -top-1 left-4 w-10 flex-row">
      <UnreadBadge count={count} size={18} />
    </View>
  );
}
