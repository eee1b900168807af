import Crown from 'lucide-react-native/icons/crown';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import type {FinishedEvent} from 'data/redux/events/queries';
import {MY_PLAYER_ID} from 'features/players';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {formatDay, joinDetails, translate} from 'i18n';
import {formatWinnerHeadline} from 'i18n/eventText';
import {colors} from 'theme/tokens';

import type {NightListViewModel} from './useNightListViewModel';

type NightCardProps = FinishedEvent & {viewModel: NightListViewModel};

export function NightCard({
  event,
  standings,
  viewModel,
}: NightCardProps): ReactElement {
  const {getPlayerName} = usePlayerNames();
  const myRank = standings.find(row => row.playerId === MY_PLAYER_ID)?.rank;
  return (
    <Card padding="none">
      <Pressable
        role="button"
        onPress={() => viewModel.openPodium(event)}
        accessibilityActions={[
          {name: 'delete', label: translate('common.delete')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'delete' &&
          viewModel.requestDeletion(event)
        }
        className="gap-1.5 p-3.5 active:opacity-70">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Tag label={translate(`events.type.${event.type}`)} />
          <Text variant="caption" tone="secondary">
            {joinDetails(
              translate(`match.sport.${event.sport}`),
              formatDay(event.createdAt),
            )}
          </Text>
        </View>
        <Text variant="figure">{event.name}</Text>
        <View className="flex-row items-center gap-2">
          <Icon icon={Crown} color={colors.highlight} size={18} />
          <Text variant="bodyStrong" className="flex-1">
            {formatWinnerHeadline(standings, getPlayerName)}
          </Text>
        </View>
      </Pressable>
      <View className="flex-row items-center border-t border-cardBorder pl-3.5">
        <Text variant="caption" tone="secondary" className="flex-1">
          {joinDetails(
            translate('events.playerCount', {count: standings.length}),
            myRank !== undefined &&
              translate('events.history.myRank', {rank: myRank}),
          )}
        </Text>
        <Pressable
          role="button"
          aria-label={translate('events.repeat', {name: event.name})}
          onPress={() => viewModel.repeatEvent(event)}
          className="min-h-11 flex-row items-center gap-1.5 px-3.5 active:opacity-60">
          <Icon icon={Repeat} color={colors.teamA} size={16} />
          <Text variant="bodyStrong">{translate('events.history.repeat')}</Text>
        </Pressable>
      </View>
    </Card>
  );
}
