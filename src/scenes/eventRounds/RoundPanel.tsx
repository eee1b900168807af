import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {RoundProgress} from 'components/RoundProgress';
import {Text} from 'components/Text';
import {listRoundGames} from 'features/events';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {CourtCard} from './CourtCard';
import type {EventRoundsViewModel} from './useEventRoundsViewModel';

type RoundPanelProps = {viewModel: EventRoundsViewModel};

function RoundHeading({viewModel}: RoundPanelProps): ReactElement {
  const {shownRoundIndex, maxRoundIndex, showRound} = viewModel;
  const {event} = viewModel.state;
  return (
    <View className="gap-1">
      <View className="-mr-2 flex-row items-center">
        <Text role="heading" variant="title" className="flex-1">
          {translate('events.round', {number: shownRoundIndex + 1})}{' '}
          <Text variant="heading" tone="muted" isCompact>
            {translate('events.play.of', {count: event.roundCount})}
          </Text>
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={translate('events.play.previousRound')}
          isDisabled={shownRoundIndex === 0}
          onPress={() => showRound(shownRoundIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={translate('events.play.followingRound')}
          isDisabled={shownRoundIndex === maxRoundIndex}
          onPress={() => showRound(shownRoundIndex + 1)}
        />
        <IconButton
          icon={Share}
          variant="plain"
          label={translate('events.play.share')}
          onPress={viewModel.shareRound}
        />
      </View>
      <RoundProgress event={event} shownRoundIndex={shownRoundIndex} />
    </View>
  );
}

/** The courts of the shown round, and who rests. */
export function RoundPanel({viewModel}: RoundPanelProps): ReactElement {
  const {state, shownRoundIndex} = viewModel;
  const {getPlayerName} = usePlayerNames();
  const {restingIds} = state.event.rounds[shownRoundIndex];
  return (
    <View className="gap-2.5">
      <RoundHeading viewModel={viewModel} />
      {state.games.length === 0 && (
        <Text variant="caption" tone="secondary">
          {translate('events.play.hint')}
        </Text>
      )}
      {listRoundGames(state, shownRoundIndex).map(game => (
        <CourtCard key={game.courtIndex} game={game} viewModel={viewModel} />
      ))}
      {restingIds.length > 0 && (
        <View className="flex-row items-center gap-2">
          <Icon icon={Coffee} color={colors.textSecondary} size={18} />
          <Text tone="secondary" className="flex-1">
            {translate('events.play.resting')}
            {'  '}
            <Text variant="bodyStrong">
              {restingIds.map(getPlayerName).join(', ')}
            </Text>
          </Text>
        </View>
      )}
    </View>
  );
}
