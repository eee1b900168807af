import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';

import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Columns} from 'components/Columns';
import {EventContent} from 'components/EventContent';
import {EventSaveBanner} from 'components/EventSaveBanner';
import {PlayerNameField} from 'components/PlayerNameField';
import {RoundStartedQuestion} from 'components/RoundStartedQuestion';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {Sheet} from 'components/Sheet';
import {StepperRow} from 'components/StepperRow';
import {Text} from 'components/Text';
import {
  countFixedRounds,
  getMaxCourtCount,
  getMinRoundCount,
  getUsedCourtCount,
  MAX_ROUND_COUNT,
  type EventState,
} from 'features/events';
import {translate} from 'i18n';
import {formatCourtHint} from 'i18n/eventText';
import {useRouteParams} from 'scenes/navigation/routes';

import {RosterRow} from './RosterRow';
import {useEventPlayersViewModel} from './useEventPlayersViewModel';

function PlayersScreen({state}: {state: EventState}): ReactElement {
  const viewModel = useEventPlayersViewModel(state);
  const {event} = state;
  const playerCount = viewModel.activeNames.length;
  const courtCount = getUsedCourtCount(event);
  const fixedRoundCount = countFixedRounds(state);

  const settings = (
    <>
      <Card className="gap-3 pt-2">
        <SectionLabel label={translate('events.roster.addLate')} />
        <PlayerNameField
          text={viewModel.nameText}
          takenNames={viewModel.activeNames}
          onChangeText={viewModel.setNameText}
          onAdd={viewModel.addPlayer}
        />
        {viewModel.isLocked && (
          <Banner icon={Crown} text={translate('events.freeLimit')} />
        )}
      </Card>
      <Card className="gap-4">
        <StepperRow
          label={translate('events.courts')}
          hint={formatCourtHint(playerCount, courtCount)}
          value={courtCount}
          min={1}
          max={getMaxCourtCount(playerCount)}
          onChange={viewModel.changeCourtCount}
        />
        <StepperRow
          label={translate('events.rounds')}
          value={event.roundCount}
          min={getMinRoundCount(state)}
          max={MAX_ROUND_COUNT}
          onChange={viewModel.changeRoundCount}
        />
      </Card>
    </>
  );

  const roster = (
    <Card padding="rows">
      <SectionLabel
        label={translate('events.setup.players')}
        detail={translate('events.setup.playerLimit', {count: playerCount})}
      />
      {event.roster.map(entry => (
        <RosterRow
          key={entry.playerId}
          entry={entry}
          onChange={viewModel.changeEntry}
        />
      ))}
    </Card>
  );

  return (
    <Screen title={translate('events.roster.title')} isWide>
      <EventSaveBanner />
      <Text variant="caption" tone="secondary">
        {fixedRoundCount < event.roundCount
          ? translate('events.roster.appliesFrom', {
              number: fixedRoundCount + 1,
            })
          : translate('events.roster.noRoundsLeft')}
      </Text>
      <Columns first={settings} second={roster} />
      {viewModel.isQuestionOpen && (
        <Sheet
          title={translate('events.started.title', {
            number: event.currentRoundIndex + 1,
          })}
          onClose={() => viewModel.answerQuestion(true)}>
          <RoundStartedQuestion onAnswer={viewModel.answerQuestion} />
        </Sheet>
      )}
    </Screen>
  );
}

export default function EventPlayers(): ReactElement {
  const {eventId} = useRouteParams<'EventPlayers'>();
  return (
    <EventContent eventId={eventId}>
      {state => <PlayersScreen state={state} />}
    </EventContent>
  );
}
