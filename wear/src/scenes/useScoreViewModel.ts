import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {getMatchState} from 'features/matches';
import {getScoreboard, type Scoreboard, type Team} from 'features/scoring';
import type {OpenMatch} from 'features/watch';

import {useWear} from '../useWear';
import {findStatus, formatCall, formatServerName} from './matchText';

export type ScoreViewModel = {
  scoreboard: Scoreboard;
  callText: string;
  statusText: string | null;
  serverName: string;
  sideText: string;
  bpm: number | null;
  canUndo: boolean;
  isEnding: boolean;
  setIsEnding(isEnding: boolean): void;
  scoreRally(winner: Team): void;
  undoAction(): void;
};

export function useScoreViewModel({
  match,
  playerNames,
}: OpenMatch): ScoreViewModel {
  const {controller, state, translate} = useWear();
  const [isEnding, setIsEnding] = useState(false);
  const scoreboard = useMemo(
    () => getScoreboard(getMatchState(match)),
    [match],
  );
  const {points, scoreCall, serveSide} = scoreboard;
  const spokenScore =
    scoreCall?.replace(/-/g, ', ') ?? `${points.A}, ${points.B}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spokenScore);
  }, [spokenScore]);

  return {
    scoreboard,
    callText: formatCall(scoreboard),
    statusText: findStatus(translate, scoreboard, match.setup.rules),
    serverName: formatServerName(translate, scoreboard, {
      playerNames,
      isDoubles: match.setup.teamA.length === 2,
    }),
    sideText: `· ${translate(`wear.side.${serveSide}`)}`,
    bpm: state.reading.bpm,
    canUndo: match.actions.length > 0,
    isEnding,
    setIsEnding,
    scoreRally: controller.recordRally,
    undoAction: controller.undoAction,
  };
}
