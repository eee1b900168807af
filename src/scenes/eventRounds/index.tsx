import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Columns} from 'components/Columns';
import {EventContent} from 'components/EventContent';
import {EventSaveBanner} from 'components/EventSaveBanner';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {
  isLastRound,
  listPendingCourtIndexes,
  type EventState,
} from 'features/events';
import {translate} from 'i18n';
import {useRouteParams} from 'scenes/navigation/routes';

import {RoundPanel} from './RoundPanel';
import {RoundsSheet} from './RoundsSheet';
import {StandingsTable} from './StandingsTable';
import {
  useEventRoundsViewModel,
  type EventRoundsViewModel,
} from './useEventRoundsViewModel';

function MainAction({
  viewModel,
}: {
  viewModel: EventRoundsViewModel;
}): ReactElement {
  const {event} = viewModel.state;
  if (event.status === 'done') {
    return (
      <Button
        label={translate('events.play.podium')}
        onPress={viewModel.openPodium}
        className="flex-1"
      />
    );
  }
  if (viewModel.shownRoundIndex !== event.currentRoundIndex) {
    return (
      <Button
        label={translate('events.play.backToRound', {
          number: event.currentRoundIndex + 1,
        })}
        variant="secondary"
        onPress={() => viewModel.showRound(event.currentRoundIndex)}
        className="flex-1"
      />
    );
  }
  const pendingIndexes = listPendingCourtIndexes(viewModel.state);
  const waitingLabel =
    pendingIndexes.length === 1
      ? translate('events.play.waitingForCourt', {
          number: pendingIndexes[0] + 1,
        })
      : translate('events.play.waitingForCourts', {
          count: pendingIndexes.length,
        });
  const readyLabel = translate(
    isLastRound(event) ? 'events.play.finish' : 'events.play.next',
  );
  return (
    <Button
      label={pendingIndexes.length > 0 ? waitingLabel : readyLabel}
      isDisabled={pendingIndexes.length > 0}
      onPress={viewModel.advanceRound}
      className="flex-1"
    />
  );
}

function RoundsScreen({state}: {state: EventState}): ReactElement {
  const viewModel = useEventRoundsViewModel(state);
  return (
    <Screen
      title={state.event.name}
      isWide
      trailing={
        <>
          {state.event.status === 'running' && (
            <IconButton
              icon={UserPlus}
              label={translate('events.roster.title')}
              onPress={viewModel.openPlayers}
            />
          )}
          <IconButton
            icon={Ellipsis}
            label={translate('events.menu.title')}
            onPress={() => viewModel.openSheet({type: 'menu'})}
          />
        </>
      }
      footer={<MainAction viewModel={viewModel} />}>
      <EventSaveBanner />
      <Columns
        first={<RoundPanel viewModel={viewModel} />}
        second={<StandingsTable viewModel={viewModel} />}
      />
      {viewModel.sheetPage && (
        <RoundsSheet page={viewModel.sheetPage} viewModel={viewModel} />
      )}
    </Screen>
  );
}

export default function EventRounds(): ReactElement {
  const {eventId} = useRouteParams<'EventRounds'>();
  return (
    <EventContent eventId={eventId}>
      {state => <RoundsScreen state={state} />}
    </EventContent>
  );
}
