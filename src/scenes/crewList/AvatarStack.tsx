import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {listActiveMembers, type Crew} from 'features/crews';
import {formatMemberName} from 'i18n/crewText';

const MAX_AVATAR_COUNT = 5;

export function AvatarStack({crew}: {crew: Crew}): ReactElement {
  return (
    <View className="flex-row pr-1.5">
      {listActiveMembers(crew)
        .slice(0, MAX_AVATAR_COUNT)
        .map(({authorRef}) => (
          <View
            key={authorRef}
            className="-mr-1.5 rounded-full border-2 border-card">
            <Avatar
              name={formatMemberName(crew, authorRef)}
              isMe={authorRef === crew.myRef}
              size={24}
            />
          </View>
        ))}
    </View>
  );
}
