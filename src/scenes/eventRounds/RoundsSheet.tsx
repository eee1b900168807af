import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {RoundStartedQuestion} from 'components/RoundStartedQuestion';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {
  countPlayedRounds,
  findEvenRoundCount,
  hasUnequalGameCounts,
  isCurrentRoundOutdated,
  isLastRound,
  listPendingCourtIndexes,
  MAX_ROUND_COUNT,
  type EventRecord,
} from 'features/events';
import {joinDetails, translate} from 'i18n';

import {ScorePicker} from './ScorePicker';
import type {EventRoundsViewModel, SheetPage} from './useEventRoundsViewModel';

type PageProps = {viewModel: EventRoundsViewModel};
type RoundsSheetProps = PageProps & {page: SheetPage};

function MenuPage({viewModel}: PageProps): ReactElement {
  const {state} = viewModel;
  const {event} = state;
  const isRunning = event.status === 'running';
  return (
    <View>
      {isRunning && isCurrentRoundOutdated(state) && (
        <ListRow
          icon={Shuffle}
          title={translate('events.menu.replan', {
            number: event.currentRoundIndex + 1,
          })}
          subtitle={translate('events.menu.replanHint')}
          trailing={null}
          onPress={viewModel.replanRound}
        />
      )}
      {isRunning && event.roundCount < MAX_ROUND_COUNT && (
        <ListRow
          icon={ListPlus}
          title={translate('events.menu.addRound')}
          trailing={null}
          onPress={() => viewModel.changeRoundCount(event.roundCount + 1)}
        />
      )}
      {isRunning &&
        !isLastRound(event) &&
        listPendingCourtIndexes(state).length > 0 && (
          <ListRow
            icon={SkipForward}
            title={translate('events.menu.skip')}
            subtitle={translate('events.menu.skipHint')}
            trailing={null}
            onPress={viewModel.advanceRound}
          />
        )}
      {isRunning && countPlayedRounds(state) > 0 && (
        <ListRow
          icon={Flag}
          title={translate('events.menu.finishEarly')}
          onPress={() => viewModel.openSheet({type: 'finish'})}
        />
      )}
      {!isRunning && (
        <ListRow
          icon={Play}
          title={translate('events.menu.reopen')}
          subtitle={translate('events.menu.reopenHint')}
          trailing={null}
          onPress={viewModel.resumeEvent}
        />
      )}
      <ListRow
        icon={Trash}
        title={translate('events.delete.confirm')}
        isDestructive
        onPress={() => viewModel.openSheet({type: 'delete'})}
      />
    </View>
  );
}

function formatEvenOutLabel(event: EventRecord, roundCount: number): string {
  const count = roundCount - event.currentRoundIndex - 1;
  return count > 0
    ? translate('events.finish.evenOut', {count})
    : translate('events.finish.evenOutNow');
}

function FinishPage({viewModel}: PageProps): ReactElement {
  const {state, finishWithRanking} = viewModel;
  if (!hasUnequalGameCounts(viewModel.standings)) {
    return (
      <>
        <Text tone="secondary">{translate('events.finish.early')}</Text>
        <Button
          label={translate('events.play.finish')}
          onPress={() => finishWithRanking(state.event.ranking)}
        />
      </>
    );
  }
  const evenRoundCount = findEvenRoundCount(state);
  return (
    <>
      <Text tone="secondary">{translate('events.finish.unequal')}</Text>
      {listPendingCourtIndexes(state).length > 0 && (
        <Text tone="secondary">{translate('events.finish.early')}</Text>
      )}
      <Button
        label={translate('events.finish.perGame')}
        onPress={() => finishWithRanking('perGame')}
      />
      <Button
        label={translate('events.finish.total')}
        variant="secondary"
        onPress={() => finishWithRanking('total')}
      />
      {evenRoundCount !== null && (
        <Button
          label={formatEvenOutLabel(state.event, evenRoundCount)}
          variant="secondary"
          onPress={() => viewModel.changeRoundCount(evenRoundCount)}
        />
      )}
    </>
  );
}

function PageContent({page, viewModel}: RoundsSheetProps): ReactElement {
  const {event} = viewModel.state;
  switch (page.type) {
    case 'menu':
      return <MenuPage viewModel={viewModel} />;
    case 'finish':
      return <FinishPage viewModel={viewModel} />;
    case 'question':
      return <RoundStartedQuestion onAnswer={viewModel.answerQuestion} />;
    case 'score':
      return (
        <ScorePicker
          event={event}
          game={page.game}
          initialTeam={page.team}
          onPick={score => viewModel.saveScore(page.game, score)}
        />
      );
    case 'delete':
      return (
        <>
          <Text tone="secondary">
            {translate('events.delete.message', {name: event.name})}
          </Text>
          <Button
            label={translate('events.delete.confirm')}
            onPress={viewModel.confirmDeletion}
          />
          <Button
            label={translate('common.cancel')}
            variant="secondary"
            onPress={viewModel.closeSheet}
          />
        </>
      );
  }
}

function formatTitle(page: SheetPage, event: EventRecord): string {
  switch (page.type) {
    case 'score':
      return joinDetails(
        translate('events.court', {number: page.game.courtIndex + 1}),
        translate('events.round', {number: page.game.roundIndex + 1}),
      );
    case 'question':
      return translate('events.started.title', {
        number: event.currentRoundIndex + 1,
      });
    default:
      return translate(`events.${page.type}.title`);
  }
}

/** One sheet for every page, because one page can lead to another. */
export function RoundsSheet(props: RoundsSheetProps): ReactElement {
  const {page, viewModel} = props;
  return (
    <Sheet
      title={formatTitle(page, viewModel.state.event)}
      onClose={viewModel.closeSheet}>
      <PageContent {...props} />
    </Sheet>
  );
}
