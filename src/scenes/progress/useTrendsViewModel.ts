import type {Query} from 'components/QueryContent';
import type {Trends} from 'data/redux/insights/loaders';
import {useGetTrendsQuery} from 'data/redux/insights/queries';
import type {Sport} from 'features/scoring';
import {useFeatureAccess} from 'hooks/useFeatureAccess';
import {useStackNavigation} from 'scenes/navigation/routes';

import {useCurrentWeekStart} from './useCurrentWeekStart';

type TrendsViewModel = {
  trendsQuery: Query<Trends>;
  isUnlocked: boolean;
  openPaywall(): void;
  openAddResult(): void;
  openMatch(matchId: string): void;
};

export function useTrendsViewModel(sport: Sport): TrendsViewModel {
  const navigation = useStackNavigation();
  const weekStartMs = useCurrentWeekStart();
  const {currentData, isError, refetch} = useGetTrendsQuery({
    sport,
    weekStartMs,
  });
  return {
    ...useFeatureAccess('trendsAndRecords'),
    trendsQuery: {data: currentData, isError, refetch},
    openAddResult: () => navigation.navigate('AddResult'),
    openMatch: matchId => navigation.navigate('MatchSummary', {matchId}),
  };
}
