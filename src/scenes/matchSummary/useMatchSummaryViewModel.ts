import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';

import type {Query} from 'components/QueryContent';
import {useListCourtsQuery} from 'data/redux/courts/queries';
import type {MatchSummaryData} from 'data/redux/insights/loaders';
import {useGetMatchSummaryQuery} from 'data/redux/insights/queries';
import {reopenMatch} from 'data/redux/liveMatch/thunks';
import {deleteMatch} from 'data/redux/matches/thunks';
import {
  analyzeMatch,
  canReopenMatch,
  type MatchAnalysis,
} from 'features/insights';
import {getMatchOverview, type MatchOverview} from 'features/matches';
import type {Team} from 'features/scoring';
import {useCommand} from 'hooks/useCommand';
import {useFeatureAccess} from 'hooks/useFeatureAccess';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useServices} from 'hooks/useServices';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

import {formatShareText} from './summaryText';

export type Summary = MatchSummaryData & {
  overview: MatchOverview;
  analysis: MatchAnalysis;
  teamNames: Record<Team, string>;
  courtName: string | null;
};

type SummarySheet = 'share' | 'delete';

export type MatchSummaryViewModel = {
  /** Its data is null when the match does not exist. */
  summaryQuery: Query<Summary | null>;
  isAnalysisLocked: boolean;
  canReopen: boolean;
  openSheet: SummarySheet | null;
  setOpenSheet(sheet: SummarySheet | null): void;
  reopen(summary: Summary): void;
  shareAsText(summary: Summary): void;
  shareToCrew(): void;
  confirmDeletion(): void;
  openEditPlayers(): void;
  openStory(): void;
  openPaywall(): void;
};

function useSummaryQuery(matchId: string): Query<Summary | null> {
  const {currentData, isError, refetch} = useGetMatchSummaryQuery(matchId);
  const {data: courts} = useListCourtsQuery();
  const {getTeamNames} = usePlayerNames();
  const data = useMemo(
    () =>
      currentData && {
        ...currentData,
        overview: getMatchOverview(currentData.match),
        analysis: analyzeMatch(currentData.match),
        teamNames: getTeamNames(currentData.match.setup),
        courtName:
          courts?.find(({id}) => id === currentData.match.courtId)?.name ??
          null,
      },
    [courts, currentData, getTeamNames],
  );
  return {data, isError, refetch};
}

export function useMatchSummaryViewModel(): MatchSummaryViewModel {
  const {matchId} = useRouteParams<'MatchSummary'>();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {sharing} = useServices();
  const {runCommand} = useCommand();
  const {isUnlocked, openPaywall} = useFeatureAccess('pastMatchAnalysis');
  const isFocused = useIsFocused();
  const liveMatchId = useAppSelector(state => state.liveMatch.match?.id);
  const hasLiveMatch = liveMatchId !== undefined;
  const [openSheet, setOpenSheet] = useState<SummarySheet | null>(null);
  const summaryQuery = useSummaryQuery(matchId);
  const match = summaryQuery.data?.match;
  const isLatest = summaryQuery.data?.isLatest ?? false;

  // The match point can be undone here or on the watch.
  useEffect(() => {
    if (isFocused && liveMatchId === matchId) {
      navigation.replace('LiveScore');
    }
  }, [isFocused, liveMatchId, matchId, navigation]);

  return {
    summaryQuery,
    isAnalysisLocked: !isUnlocked && !isLatest,
    canReopen:
      match !== undefined &&
      canReopenMatch(match, {isLatest, hasLiveMatch, nowMs: Date.now()}),
    openSheet,
    setOpenSheet,
    reopen: summary => runCommand(() => dispatch(reopenMatch(summary.match))),
    // iOS cannot present the system share sheet while ours is closing, so ours closes afterwards.
    shareAsText: summary =>
      runCommand(async () => {
        await sharing.shareText(formatShareText(summary));
        setOpenSheet(null);
      }, 'common.shareFailed'),
    shareToCrew() {
      setOpenSheet(null);
      navigation.navigate('ShareToCrew', {matchId});
    },
    confirmDeletion() {
      setOpenSheet(null);
      // Leaving first keeps the not-found state out of the closing transition.
      navigation.goBack();
      runCommand(() => dispatch(deleteMatch(matchId)));
    },
    openEditPlayers: () => navigation.navigate('EditPlayers', {matchId}),
    openStory: () => navigation.navigate('Story', {matchId}),
    openPaywall,
  };
}
