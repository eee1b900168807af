import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {EventSaveBanner} from 'components/EventSaveBanner';
import {Icon} from 'components/Icon';
import {RoundProgress} from 'components/RoundProgress';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {useListRunningEventsQuery} from 'data/redux/events/queries';
import {listActiveIds, type EventRecord} from 'features/events';
import {joinDetails, translate} from 'i18n';
import {formatRoundProgress} from 'i18n/eventText';
import {useStackNavigation} from 'scenes/navigation/routes';
import {colors, gradients} from 'theme/tokens';

function EventCard({event}: {event: EventRecord}): ReactElement {
  const navigation = useStackNavigation();
  const details = joinDetails(
    formatRoundProgress(event, event.currentRoundIndex),
    translate('events.playerCount', {count: listActiveIds(event).length}),
  );
  return (
    <Card
      gradient={gradients.highlight}
      aria-label={translate('events.home.resume', {name: event.name})}
      accessibilityHint={details}
      onPress={() => navigation.navigate('EventRounds', {eventId: event.id})}
      className="gap-2">
      <View className="flex-row">
        <Tag label={translate('events.home.live')} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="figure">{event.name}</Text>
          <Text variant="caption" tone="secondary">
            {details}
          </Text>
        </View>
        <Icon icon={ChevronRight} color={colors.highlight} size={24} />
      </View>
      <RoundProgress event={event} shownRoundIndex={event.currentRoundIndex} />
    </Card>
  );
}

/** One card for each running event. */
export function RunningNightCard(): ReactElement {
  const {data: events = []} = useListRunningEventsQuery();
  return (
    <>
      <EventSaveBanner />
      {events.map(event => (
        <EventCard key={event.id} event={event} />
      ))}
    </>
  );
}
