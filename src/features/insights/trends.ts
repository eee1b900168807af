import type {Team} from 'features/scoring';

import {
  summarizePeriod,
  type MatchStatistics,
  type Metric,
  type PeriodSummary,
} from './periods';
import type {Tally} from './tally';
import {getWeekRange, getWeekStart, type TimeRange} from './weeks';

export const TREND_WEEK_COUNT = 10;

/** Each week's value covers this many weeks, since one week holds too few matches. */
export const TREND_WINDOW_WEEK_COUNT = 4;

/** The smallest `totalCount` that a trend plots. */
export const TREND_MIN_COUNTS = {
  matches: 3,
  points: 20,
  serve: 20,
  return: 20,
} satisfies Partial<Record<Metric, number>>;

export type TrendMetric = keyof typeof TREND_MIN_COUNTS;

export type TrendWeek = {weekStartMs: number; window: PeriodSummary};

export type TrendPoint = {weekIndex: number; weekStartMs: number; tally: Tally};

/** A match's best value of one kind. */
export type MatchRecord = {matchId: string; value: number};

/** A record that no match has set is null or 0. */
export type PersonalRecords = {
  matchCount: number;
  longestWinStreak: number;
  comebackCount: number;
  topSmashKmh: MatchRecord | null;
  bestRun: MatchRecord | null;
  longestMatchMs: MatchRecord | null;
  bestPointWinRate: MatchRecord | null;
};

/** The range of the matches that `createTrend` needs. */
export function getTrendRange(nowMs: number): TimeRange {
  return getWeekRange(nowMs, TREND_WEEK_COUNT + TREND_WINDOW_WEEK_COUNT - 1);
}

/** One element per week, ending with the week of `nowMs`. */
export function createTrend(
  matches: readonly MatchStatistics[],
  nowMs: number,
): TrendWeek[] {
  return Array.from({length: TREND_WEEK_COUNT}, (_week, weekIndex) => {
    const weekStartMs = getWeekStart(nowMs, weekIndex + 1 - TREND_WEEK_COUNT);
    const range = getWeekRange(weekStartMs, TREND_WINDOW_WEEK_COUNT);
    return {weekStartMs, window: summarizePeriod(matches, range)};
  });
}

/** Leaves out the weeks whose sample is below the minimum of `metric`. */
export function listTrendPoints(
  trend: readonly TrendWeek[],
  metric: TrendMetric,
): TrendPoint[] {
  return trend
    .map(({weekStartMs, window}, weekIndex) => ({
      weekIndex,
      weekStartMs,
      tally: window.tallies[metric],
    }))
    .filter(({tally}) => tally.totalCount >= TREND_MIN_COUNTS[metric]);
}

/** `winners` is in time order. An unfinished match (null) neither extends nor ends a streak. */
export function getLongestWinStreak(winners: readonly (Team | null)[]): number {
  let longestStreak = 0;
  let streak = 0;
  for (const winner of winners.filter(team => team !== null)) {
    streak = winner === 'A' ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
