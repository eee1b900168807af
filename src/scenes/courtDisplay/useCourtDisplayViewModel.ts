import {
  recordRally,
  reopenMatch,
  undoLiveAction,
} from 'data/redux/liveMatch/thunks';
import type {DisplayScore} from 'features/display';
import type {Team} from 'features/scoring';
import {useCommand} from 'hooks/useCommand';
import {useScoreFeedback} from 'hooks/useScoreFeedback';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatSpokenScore, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

import type {DisplayedScore} from './useDisplayedScore';

type CourtDisplayViewModel = {
  score: DisplayScore;
  warning: string | undefined;
  isDisplayConnected: boolean;
  /** Undefined unless this phone scores the match. */
  scoreRally: ((winner: Team) => void) | undefined;
  hasUndo: boolean;
  isUndoEnabled: boolean;
  undoAction(): void;
  openPairing(): void;
  openSummary(): void;
};

export function useCourtDisplayViewModel({
  match,
  scoreboard,
  score,
}: DisplayedScore): CourtDisplayViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const isInStore = useAppSelector(state => state.liveMatch.match !== null);
  const hasSaveFailed = useAppSelector(state => state.liveMatch.hasSaveFailed);
  const isDisplayConnected = useAppSelector(
    state => state.display.pairing?.status === 'connected',
  );
  const isScoredHere = match.writer === 'phone';

  useScoreFeedback({
    actionCount: match.actions.length,
    outcome: scoreboard.lastOutcome,
    getSpokenText: () =>
      formatSpokenScore(scoreboard, match.setup.rules, {
        A: score.teams.A.name,
        B: score.teams.B.name,
      }),
  });

  return {
    score,
    warning: hasSaveFailed ? translate('liveScore.saveFailed') : undefined,
    isDisplayConnected,
    scoreRally:
      isScoredHere && !score.isEnded
        ? winner => dispatch(recordRally(winner))
        : undefined,
    hasUndo: isScoredHere,
    isUndoEnabled: match.actions.length > 0,
    undoAction: () =>
      isInStore
        ? dispatch(undoLiveAction())
        : runCommand(() => dispatch(reopenMatch(match))),
    openPairing: () => navigation.navigate('PairDisplay'),
    openSummary() {
      navigation.popToTop();
      navigation.navigate('MatchSummary', {matchId: match.id});
    },
  };
}
