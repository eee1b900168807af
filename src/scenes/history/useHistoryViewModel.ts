import {useMemo, useState} from 'react';

import type {Query} from 'components/QueryContent';
import {
  useCountMatchesQuery,
  useListMatchesInfiniteQuery,
} from 'data/redux/matches/queries';
import {deleteMatch} from 'data/redux/matches/thunks';
import type {MatchOverview} from 'features/matches';
import {formatSetScores, type Sport} from 'features/scoring';
import {useCommand} from 'hooks/useCommand';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useAppDispatch} from 'hooks/useStore';
import {joinDetails, translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

import {createHistoryRows, type HistoryRow} from './historyRows';

export type HistoryFilter = 'all' | Sport | 'nights';

export type HistoryViewModel = {
  filter: HistoryFilter;
  countText: string | null;
  rowsQuery: Query<HistoryRow[]>;
  /** The question about the match to delete; null when there is none. */
  deletionMessage: string | null;
  setFilter(filter: HistoryFilter): void;
  loadNextPage(): void;
  requestDeletion(match: MatchOverview | null): void;
  confirmDeletion(): void;
  openAddResult(): void;
};

export function useHistoryViewModel(): HistoryViewModel {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const {runCommand} = useCommand();
  const {getTeamNames} = usePlayerNames();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [matchToDelete, setMatchToDelete] = useState<MatchOverview | null>(
    null,
  );
  const sport = filter === 'all' || filter === 'nights' ? undefined : filter;
  const {data: counts, refetch: refetchCounts} = useCountMatchesQuery({sport});
  const {currentData, isError, refetch, hasNextPage, fetchNextPage} =
    useListMatchesInfiniteQuery({sport});
  const rows = useMemo(
    () =>
      currentData && createHistoryRows(currentData.pages.flat(), Date.now()),
    [currentData],
  );

  function formatDeletionMessage({setup, sets}: MatchOverview): string {
    const {A: teamA, B: teamB} = getTeamNames(setup);
    const match = translate('match.scoreLabel', {
      teamA,
      teamB,
      score: formatSetScores(sets),
    });
    return translate('history.delete.message', {match});
  }

  return {
    filter,
    countText:
      counts?.matchCount && filter !== 'nights'
        ? joinDetails(
            translate('history.matchCount', {count: counts.matchCount}),
            translate('history.wonCount', {count: counts.wonCount}),
          )
        : null,
    rowsQuery: {
      data: rows,
      isError,
      refetch: () => Promise.all([refetch(), refetchCounts()]),
    },
    deletionMessage: matchToDelete && formatDeletionMessage(matchToDelete),
    setFilter,
    loadNextPage: () => hasNextPage && fetchNextPage(),
    requestDeletion: setMatchToDelete,
    confirmDeletion() {
      setMatchToDelete(null);
      if (matchToDelete) {
        runCommand(() => dispatch(deleteMatch(matchToDelete.id)));
      }
    },
    openAddResult: () => navigation.navigate('AddResult'),
  };
}
