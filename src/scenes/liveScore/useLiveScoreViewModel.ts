import {useCallback, useMemo, useState} from 'react';

import {
  recordCorrection,
  recordRally,
  saveAsUnfinished,
  saveLiveMatch,
  undoLiveAction,
} from 'data/redux/liveMatch/thunks';
import {deleteMatch} from 'data/redux/matches/thunks';
import {changeSettings, type Settings} from 'data/redux/settings/slice';
import {getMatchState, type Match} from 'features/matches';
import {MY_PLAYER_ID} from 'features/players';
import {
  getScoreboard,
  getSetsToWin,
  type MatchAction,
  type MatchRules,
  type MatchState,
  type Scoreboard,
  type Team,
} from 'features/scoring';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useScoreFeedback} from 'hooks/useScoreFeedback';
import {useScreenWakeLock} from 'hooks/useScreenWakeLock';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatRules, formatSpokenScore, joinDetails, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

import {SET_SEPARATOR, type TeamPanelProps} from './TeamPanel';

export type LiveSheet = 'menu' | 'correct' | 'end';

export type LiveScoreViewModel = {
  match: Match;
  state: MatchState;
  scoreboard: Scoreboard;
  teamNames: Record<Team, string>;
  stageText: string;
  getPanelProps(team: Team): TeamPanelProps;
  /** False while the watch scores the match. */
  isEditable: boolean;
  hasSaveFailed: boolean;
  settings: Settings;
  openSheet: LiveSheet | null;
  setOpenSheet(sheet: LiveSheet | null): void;
  changeSettings(changes: Partial<Settings>): void;
  undoAction(): void;
  applyCorrection(action: MatchAction): void;
  retrySave(): void;
  saveUnfinished(): void;
  discardMatch(): void;
  goHome(): void;
};

function formatStage(scoreboard: Scoreboard, rules: MatchRules): string {
  if (scoreboard.isSuperTiebreak) {
    return translate('liveScore.superTiebreak');
  }
  const unitKey = rules.sport === 'padel' ? 'liveScore.set' : 'liveScore.game';
  const number = scoreboard.completedSets.length + (scoreboard.winner ? 0 : 1);
  return joinDetails(
    getSetsToWin(rules) > 1 && translate(unitKey, {number}),
    scoreboard.isTiebreak
      ? translate('liveScore.tiebreak')
      : formatRules(rules),
  );
}

export function useLiveScoreViewModel(match: Match): LiveScoreViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const {findName, getSlotName, getTeamNames} = usePlayerNames();
  const settings = useAppSelector(root => root.settings);
  const hasSaveFailed = useAppSelector(root => root.liveMatch.hasSaveFailed);
  const [openSheet, setOpenSheet] = useState<LiveSheet | null>(null);

  const state = useMemo(() => getMatchState(match), [match]);
  const scoreboard = getScoreboard(state);
  const teamNames = getTeamNames(match.setup);
  const {servingTeam, serverIndex, serverId, serveSide} = scoreboard;
  const isEditable = match.writer === 'phone';

  useScreenWakeLock();
  useScoreFeedback({
    actionCount: match.actions.length,
    outcome: scoreboard.lastOutcome,
    getSpokenText: () => formatSpokenScore(scoreboard, state.rules, teamNames),
  });

  const scoreRally = useCallback(
    (winner: Team) => dispatch(recordRally(winner)),
    [dispatch],
  );
  const undoAction = useCallback(() => dispatch(undoLiveAction()), [dispatch]);
  const openEndSheet = useCallback(() => setOpenSheet('end'), []);

  function formatServe(): string {
    const isUnnamedMe = serverId === MY_PLAYER_ID && !findName(serverId);
    return translate(isUnnamedMe ? 'liveScore.youServe' : 'liveScore.serves', {
      name: getSlotName(state.teams, {
        team: servingTeam,
        playerIndex: serverIndex,
      }),
      side: translate(`liveScore.side.${serveSide}`),
    });
  }

  function getPanelProps(team: Team): TeamPanelProps {
    const isServing = team === servingTeam && !state.winner;
    const hasGames =
      state.sport === 'padel' && !scoreboard.isSuperTiebreak && !state.winner;
    return {
      sport: state.sport,
      team,
      name: teamNames[team],
      points: scoreboard.points[team],
      setScoresText: state.completedSets
        .map(({score}) => score[team])
        .join(SET_SEPARATOR),
      gamesWon: hasGames ? scoreboard.gamesWon[team] : null,
      serveText: isServing ? formatServe() : null,
      serveSide: isServing ? serveSide : null,
      isSunlight: settings.isSunlightMode,
      isDisabled: !isEditable,
      onRally: scoreRally,
      onLongPress: openEndSheet,
    };
  }

  function closeSheetAndRun(work: () => Promise<unknown>): void {
    setOpenSheet(null);
    runCommand(work);
  }

  return {
    match,
    state,
    scoreboard,
    teamNames,
    stageText: formatStage(scoreboard, state.rules),
    getPanelProps,
    isEditable,
    hasSaveFailed,
    settings,
    openSheet,
    setOpenSheet,
    changeSettings: changes => dispatch(changeSettings(changes)),
    undoAction,
    applyCorrection: action =>
      closeSheetAndRun(() => dispatch(recordCorrection(action))),
    retrySave: () => dispatch(saveLiveMatch()),
    saveUnfinished: () => closeSheetAndRun(() => dispatch(saveAsUnfinished())),
    discardMatch: () => closeSheetAndRun(() => dispatch(deleteMatch(match.id))),
    goHome: () => navigation.popToTop(),
  };
}
