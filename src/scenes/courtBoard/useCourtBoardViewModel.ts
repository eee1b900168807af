import {useRef} from 'react';

import {changeEvent} from 'data/redux/events/thunks';
import {changeSettings, type Settings} from 'data/redux/settings/slice';
import {
  addGamePoint,
  countRemainingPoints,
  getGameServe,
  undoGamePoint,
  type EventGame,
  type EventRecord,
} from 'features/events';
import {DOUBLE_TAP_INTERVAL_MS} from 'features/matches';
import {getOpponent, sumScore, type Team} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useScoreFeedback} from 'hooks/useScoreFeedback';
import {useScreenWakeLock} from 'hooks/useScreenWakeLock';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {formatPair} from 'i18n/eventText';
import {useStackNavigation} from 'scenes/navigation/routes';

export type CourtBoardViewModel = {
  game: EventGame;
  pairNames: Record<Team, string>;
  remainingPointCount: number;
  /** Null once the game is final. */
  servingTeam: Team | null;
  serveText: string;
  settings: Settings;
  changeSettings(changes: Partial<Settings>): void;
  scorePoint(winner: Team): void;
  undoPoint(): void;
  goBack(): void;
};

export function useCourtBoardViewModel(
  event: EventRecord,
  game: EventGame,
): CourtBoardViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {getPlayerName} = usePlayerNames();
  const settings = useAppSelector(state => state.settings);
  const lastTapRef = useRef<{winner: Team; timestampMs: number} | null>(null);

  const remainingPointCount = countRemainingPoints(event, game);
  const isFinal = remainingPointCount === 0;
  const serve = getGameServe(game, event.pointsPerGame);
  const pairNames = {
    A: formatPair(game.pairA, getPlayerName),
    B: formatPair(game.pairB, getPlayerName),
  };

  useScreenWakeLock();
  useScoreFeedback({
    actionCount: sumScore(game.score),
    outcome: isFinal ? 'match' : 'point',
    getSpokenText: () =>
      isFinal
        ? translate('events.board.spokenFinal', {
            first: pairNames.A,
            firstPoints: game.score.A,
            second: pairNames.B,
            secondPoints: game.score.B,
          })
        : translate('liveScore.spoken.score', {
            server: game.score[serve.team],
            receiver: game.score[getOpponent(serve.team)],
          }),
  });

  return {
    game,
    pairNames,
    remainingPointCount,
    servingTeam: isFinal ? null : serve.team,
    serveText: translate('events.board.serves', {
      name: getPlayerName(serve.playerId),
      count: serve.remainingCount,
    }),
    settings,
    changeSettings: changes => dispatch(changeSettings(changes)),
    scorePoint(winner) {
      const lastTap = lastTapRef.current;
      const timestampMs = Date.now();
      if (
        lastTap?.winner !== winner ||
        Math.abs(timestampMs - lastTap.timestampMs) >= DOUBLE_TAP_INTERVAL_MS
      ) {
        lastTapRef.current = {winner, timestampMs};
        dispatch(
          changeEvent(event.id, state => addGamePoint(state, game, winner)),
        );
      }
    },
    undoPoint() {
      lastTapRef.current = null;
      dispatch(changeEvent(event.id, state => undoGamePoint(state, game)));
    },
    goBack: () => navigation.goBack(),
  };
}
