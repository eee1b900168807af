import {useMemo, useState} from 'react';

import {deleteEvent} from 'data/redux/events/thunks';
import {showNotice} from 'data/redux/notice/slice';
import {
  computeStandings,
  finishEvent,
  hasUnequalGameCounts,
  isLastRound,
  reopenEvent,
  replanCurrentRound,
  setGameScore,
  setRanking,
  setRoundCount,
  startNextRound,
  type EventChange,
  type EventGame,
  type EventRecord,
  type EventState,
  type Standing,
} from 'features/events';
import type {Team, TeamScore} from 'features/scoring';
import {useCommand} from 'hooks/useCommand';
import {useEventChange} from 'hooks/useEventChange';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';
import {formatRoundMessage} from 'i18n/eventText';
import {useStackNavigation} from 'scenes/navigation/routes';

export type SheetPage =
  | {type: 'menu' | 'finish' | 'delete' | 'question'}
  | {type: 'score'; game: EventGame; team: Team};

export type EventRoundsViewModel = {
  state: EventState;
  standings: Standing[];
  shownRoundIndex: number;
  /** The highest round index that can be shown. */
  maxRoundIndex: number;
  sheetPage: SheetPage | null;
  openSheet(page: SheetPage): void;
  closeSheet(): void;
  answerQuestion(hasRoundStarted: boolean): void;
  showRound(roundIndex: number): void;
  saveScore(game: EventGame, score: TeamScore): void;
  changeRanking(ranking: EventRecord['ranking']): void;
  changeRoundCount(roundCount: number): void;
  replanRound(): void;
  /** Starts the next round; after the last one, finishes the event or asks how to rank it. */
  advanceRound(): void;
  finishWithRanking(ranking: EventRecord['ranking']): void;
  resumeEvent(): void;
  confirmDeletion(): void;
  shareRound(): void;
  openBoard(game: EventGame): void;
  openPlayers(): void;
  openPodium(): void;
};

export function useEventRoundsViewModel(
  state: EventState,
): EventRoundsViewModel {
  const {event} = state;
  const eventId = event.id;
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {sharing} = useServices();
  const {runCommand} = useCommand();
  const {getPlayerName} = usePlayerNames();
  const changes = useEventChange(state);
  const [page, setPage] = useState<SheetPage | null>(null);
  // Null follows the current round.
  const [pickedRoundIndex, setPickedRoundIndex] = useState<number | null>(null);

  const standings = useMemo(() => computeStandings(state), [state]);
  const maxRoundIndex =
    event.status === 'done' ? event.currentRoundIndex : event.rounds.length - 1;
  const shownRoundIndex = Math.min(
    pickedRoundIndex ?? event.currentRoundIndex,
    maxRoundIndex,
  );

  function applyAndShowCurrentRound(change: EventChange): void {
    setPage(null);
    setPickedRoundIndex(null);
    changes.applyChange(change);
  }

  function openPodium(): void {
    navigation.popTo('Podium', {eventId});
  }

  function finishWithRanking(ranking: EventRecord['ranking']): void {
    applyAndShowCurrentRound(current =>
      finishEvent(current, ranking, Date.now()),
    );
    openPodium();
  }

  return {
    state,
    standings,
    shownRoundIndex,
    maxRoundIndex,
    sheetPage: changes.isQuestionOpen ? {type: 'question'} : page,
    openSheet: setPage,
    closeSheet() {
      setPage(null);
      // A dismissed question still applies its change, and disturbs no game.
      changes.answerQuestion(true);
    },
    answerQuestion: changes.answerQuestion,
    showRound: setPickedRoundIndex,
    saveScore(game, score) {
      setPage(null);
      changes.requestChange(current => setGameScore(current, game, score));
    },
    changeRanking: ranking =>
      changes.requestChange(current => setRanking(current, ranking)),
    changeRoundCount(count) {
      applyAndShowCurrentRound(current => setRoundCount(current, count));
      const text = translate('events.menu.roundCountChanged', {count});
      dispatch(showNotice({text, tone: 'success'}));
    },
    replanRound: () => applyAndShowCurrentRound(replanCurrentRound),
    advanceRound() {
      if (!isLastRound(event)) {
        applyAndShowCurrentRound(startNextRound);
      } else if (event.ranking === 'total' && hasUnequalGameCounts(standings)) {
        setPage({type: 'finish'});
      } else {
        finishWithRanking(event.ranking);
      }
    },
    finishWithRanking,
    resumeEvent() {
      applyAndShowCurrentRound(reopenEvent);
      const routes = navigation
        .getState()
        .routes.filter(route => route.name !== 'Podium');
      navigation.reset({
        index: routes.length - 1,
        routes: routes.map(({key, name, params}) => ({key, name, params})),
      });
    },
    confirmDeletion: () =>
      runCommand(async () => {
        await dispatch(deleteEvent(eventId));
        navigation.popToTop();
      }),
    shareRound: () =>
      runCommand(
        () =>
          sharing.shareText(
            formatRoundMessage(state, shownRoundIndex, getPlayerName),
          ),
        'common.shareFailed',
      ),
    openBoard: ({roundIndex, courtIndex}) =>
      navigation.navigate('CourtBoard', {eventId, roundIndex, courtIndex}),
    openPlayers: () => navigation.navigate('EventPlayers', {eventId}),
    openPodium,
  };
}
