import {useState} from 'react';

import type {Query} from 'components/QueryContent';
import type {WeeklyReportData} from 'data/redux/insights/loaders';
import {useGetWeeklyReportQuery} from 'data/redux/insights/queries';
import {getWeekRange, getWeekStart} from 'features/insights';
import type {Sport} from 'features/scoring';
import {useFeatureAccess} from 'hooks/useFeatureAccess';
import {translate} from 'i18n';
import {formatShortDate} from 'i18n/insightText';

import {useCurrentWeekStart} from './useCurrentWeekStart';

type WeekViewModel = {
  reportQuery: Query<WeeklyReportData>;
  title: string;
  isCurrentWeek: boolean;
  isUnlocked: boolean;
  moveWeek(offset: number): void;
  openPaywall(): void;
};

function formatWeekRange(weekStartMs: number): string {
  return translate('progress.week.range', {
    start: formatShortDate(weekStartMs),
    end: formatShortDate(getWeekRange(weekStartMs).endMs - 1),
  });
}

export function useWeekViewModel(sport: Sport): WeekViewModel {
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStartMs = getWeekStart(useCurrentWeekStart(), weekOffset);
  const {currentData, isError, refetch} = useGetWeeklyReportQuery({
    sport,
    weekStartMs,
  });
  const isCurrentWeek = weekOffset === 0;
  return {
    ...useFeatureAccess('weeklyReport'),
    reportQuery: {data: currentData, isError, refetch},
    title: isCurrentWeek
      ? translate('history.thisWeek')
      : formatWeekRange(weekStartMs),
    isCurrentWeek,
    moveWeek: offset => setWeekOffset(weekOffset + offset),
  };
}
