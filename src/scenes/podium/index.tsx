import Download from 'lucide-react-native/icons/download';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {BackButton} from 'components/BackButton';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {EventContent} from 'components/EventContent';
import {EventSaveBanner} from 'components/EventSaveBanner';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import type {EventState} from 'features/events';
import {useImageExport} from 'hooks/useImageExport';
import {translate} from 'i18n';
import {useRouteParams} from 'scenes/navigation/routes';
import {breakpoints, gradients} from 'theme/tokens';

import {PodiumPoster, POSTER_PIXEL_SIZE} from './PodiumPoster';
import {PodiumSteps} from './PodiumSteps';
import {usePodiumViewModel, type PodiumPlayer} from './usePodiumViewModel';

/** In a short window the steps shrink, so that all three show without scrolling. */
const COMPACT_SCALE = 0.72;

function PlayerRow({player}: {player: PodiumPlayer}): ReactElement {
  return (
    <View accessible className="min-h-11 flex-row items-center gap-2 py-1">
      <Text tone="secondary" className="min-w-5">
        {player.rank}
      </Text>
      <Avatar name={player.name} isMe={player.isMe} size={28} />
      <Text variant="bodyStrong" className="flex-1">
        {player.name}
      </Text>
      <Text variant="bodyStrong">{player.score}</Text>
    </View>
  );
}

function PodiumScreen({state}: {state: EventState}): ReactElement {
  const viewModel = usePodiumViewModel(state);
  const {viewRef, isExporting, shareImage, saveImage} =
    useImageExport(POSTER_PIXEL_SIZE);
  const isCompact = useWindowDimensions().height < breakpoints.short;
  return (
    <View className="flex-1">
      {/* Both platforms capture a view by drawing its own subtree, so the screen may cover the poster. */}
      <View aria-hidden className="absolute" style={{pointerEvents: 'none'}}>
        <PodiumPoster ref={viewRef} viewModel={viewModel} />
      </View>
      <Screen
        title={viewModel.eventName}
        backgroundGradient={gradients.stage}
        header={
          <View className="min-h-14 flex-row items-center justify-between px-4">
            <BackButton />
            <IconButton
              icon={Download}
              variant="plain"
              label={translate('events.podium.save')}
              onPress={saveImage}
            />
          </View>
        }
        footer={
          <>
            <Button
              label={translate('events.podium.post')}
              variant="secondary"
              onPress={viewModel.postToCrew}
              className="shrink"
            />
            <Button
              label={translate('common.share')}
              icon={Share}
              isBusy={isExporting}
              onPress={shareImage}
              className="grow"
            />
          </>
        }>
        <EventSaveBanner />
        <View className="items-center gap-1">
          <View className="max-w-full flex-row">
            <Tag label={viewModel.eventName} />
          </View>
          <Text
            role="heading"
            variant={isCompact ? 'figure' : 'display'}
            className="pt-1 text-center">
            {viewModel.headline}
          </Text>
          <Text className="text-center">{viewModel.details}</Text>
        </View>
        <PodiumSteps
          steps={viewModel.steps}
          isAnimated
          scale={isCompact ? COMPACT_SCALE : 1}
        />
        {viewModel.otherPlayers.length > 0 && (
          <Card padding="rows">
            {viewModel.otherPlayers.map(player => (
              <PlayerRow key={player.playerId} player={player} />
            ))}
          </Card>
        )}
        <Card padding="rows">
          <ListRow
            icon={ListOrdered}
            title={translate('events.podium.rounds')}
            onPress={viewModel.openRounds}
          />
          <ListRow
            icon={Repeat}
            title={translate('events.podium.repeat')}
            onPress={viewModel.repeatEvent}
          />
        </Card>
      </Screen>
    </View>
  );
}

export default function Podium(): ReactElement {
  const {eventId} = useRouteParams<'Podium'>();
  return (
    <EventContent eventId={eventId}>
      {state => <PodiumScreen state={state} />}
    </EventContent>
  );
}
