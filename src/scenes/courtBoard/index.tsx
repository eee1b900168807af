import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {EventContent} from 'components/EventContent';
import {EventSaveBanner} from 'components/EventSaveBanner';
import {MissingRecord} from 'components/MissingRecord';
import {PlayScreen} from 'components/PlayScreen';
import {ScorePanel} from 'components/ScorePanel';
import {Screen} from 'components/Screen';
import {ServeBall} from 'components/ServeBall';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {UndoButton} from 'components/UndoButton';
import {
  listRoundGames,
  type EventGame,
  type EventRecord,
} from 'features/events';
import type {Team} from 'features/scoring';
import {translate} from 'i18n';
import {useRouteParams} from 'scenes/navigation/routes';

import {BoardHeader} from './BoardHeader';
import {
  useCourtBoardViewModel,
  type CourtBoardViewModel,
} from './useCourtBoardViewModel';

function PairPanel({
  team,
  viewModel,
}: {
  team: Team;
  viewModel: CourtBoardViewModel;
}): ReactElement {
  const {servingTeam, serveText} = viewModel;
  const isSunlight = viewModel.settings.isSunlightMode;
  const name = viewModel.pairNames[team];
  const points = String(viewModel.game.score[team]);
  const label = translate('liveScore.rallyLabel', {team: name, points});
  const isFinal = servingTeam === null;
  return (
    <ScorePanel
      team={team}
      name={name}
      points={points}
      label={servingTeam === team ? `${label}. ${serveText}` : label}
      isSunlight={isSunlight}
      isDisabled={isFinal}
      onPress={() => viewModel.scorePoint(team)}
      trailing={isFinal && <Tag label={translate('events.stage.final')} />}
      footer={
        servingTeam === team && (
          <View className="flex-row items-center gap-2">
            <ServeBall isSunlight={isSunlight} />
            <Text
              variant="bodyStrong"
              tone={isSunlight ? 'inverse' : 'primary'}
              numberOfLines={1}
              ellipsizeMode="middle"
              isCompact
              className="flex-1">
              {serveText}
            </Text>
          </View>
        )
      }
    />
  );
}

function Board({
  event,
  game,
}: {
  event: EventRecord;
  game: EventGame;
}): ReactElement {
  const viewModel = useCourtBoardViewModel(event, game);
  const {remainingPointCount} = viewModel;
  const isSunlight = viewModel.settings.isSunlightMode;
  return (
    <PlayScreen isSunlight={isSunlight}>
      <View className="gap-1 pb-1">
        <BoardHeader viewModel={viewModel} />
        <EventSaveBanner />
      </View>
      <PairPanel team="B" viewModel={viewModel} />
      <View className="min-h-18 flex-row items-center justify-between gap-2 px-1">
        <UndoButton
          isDisabled={game.rallyWinners.length === 0}
          isSunlight={isSunlight}
          onPress={viewModel.undoPoint}
        />
        {remainingPointCount > 0 ? (
          <Text
            variant="heading"
            tone={isSunlight ? 'inverse' : 'highlight'}
            isCompact
            className="flex-1 text-right">
            {translate('events.pointsLeft', {count: remainingPointCount})}
          </Text>
        ) : (
          <Button
            label={translate('common.done')}
            icon={Check}
            onPress={viewModel.goBack}
            className="min-h-14 flex-1"
          />
        )}
      </View>
      <PairPanel team="A" viewModel={viewModel} />
    </PlayScreen>
  );
}

/** Another device can drop the court or the round while the board is open. */
function MissingGame(): ReactElement {
  return (
    <Screen title={translate('events.title')}>
      <MissingRecord
        icon={Shuffle}
        title={translate('events.board.missingTitle')}
        message={translate('events.board.missingMessage')}
      />
    </Screen>
  );
}

export default function CourtBoard(): ReactElement {
  const {eventId, roundIndex, courtIndex} = useRouteParams<'CourtBoard'>();
  return (
    <EventContent eventId={eventId}>
      {state => {
        const game = listRoundGames(state, roundIndex).at(courtIndex);
        return game ? (
          <Board event={state.event} game={game} />
        ) : (
          <MissingGame />
        );
      }}
    </EventContent>
  );
}
