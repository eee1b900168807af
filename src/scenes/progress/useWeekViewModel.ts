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

/** -1 while only the previous week has matches, so that a new week does not open on an empty report. */
function useDefaultWeekOffset(sport: Sport, weekStartMs: number): number {
  const {currentData: report} = useGetWeeklyReportQuery({sport, weekStartMs});
  return report?.week.matchCount === 0 && report.previousWeek.matchCount > 0
    ? -1
    : 0;
}

export function useWeekViewModel(sport: Sport): WeekViewModel {
  const currentWeekStartMs = useCurrentWeekStart();
  const defaultOffset = useDefaultWeekOffset(sport, currentWeekStartMs);
  const [selectedOffset, setSelectedOffset] = useState<number | null>(null);
  const weekOffset = selectedOffset ?? defaultOffset;
  const weekStartMs = getWeekStart(currentWeekStartMs, weekOffset);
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
    moveWeek: offset => setSelectedOffset(weekOffset + offset),
  };
}
