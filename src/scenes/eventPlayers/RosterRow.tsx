import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import type {RosterEntry} from 'features/events';
import {MY_PLAYER_ID} from 'features/players';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

type RosterRowProps = {entry: RosterEntry; onChange(entry: RosterEntry): void};

export function RosterRow({entry, onChange}: RosterRowProps): ReactElement {
  const {playerId, status} = entry;
  const name = usePlayerNames().getPlayerName(playerId);
  const isActive = status === 'active';
  return (
    <ListRow
      title={name}
      subtitle={
        isActive ? undefined : translate(`events.roster.status.${status}`)
      }
      leading={
        <View className={isActive ? 'opacity-100' : 'opacity-40'}>
          <Avatar name={name} isMe={playerId === MY_PLAYER_ID} />
        </View>
      }
      trailing={
        <View className="-my-2 -mr-2 flex-row">
          <IconButton
            icon={isActive ? Pause : Play}
            variant="plain"
            color={isActive ? colors.textSecondary : colors.teamA}
            label={translate(
              isActive ? 'events.roster.pause' : 'events.roster.resume',
              {name},
            )}
            onPress={() =>
              onChange({playerId, status: isActive ? 'paused' : 'active'})
            }
          />
          <IconButton
            icon={UserMinus}
            variant="plain"
            color={colors.teamB}
            label={translate('events.name.removePlayer', {name})}
            isDisabled={status === 'left'}
            onPress={() => onChange({playerId, status: 'left'})}
          />
        </View>
      }
    />
  );
}
