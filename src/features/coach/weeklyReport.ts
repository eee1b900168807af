import {
  getPercentageChange,
  getWeekRange,
  getWeekStart,
  summarizePeriod,
  type MatchStatistics,
  type PeriodSummary,
  type Tally,
} from 'features/insights';

import type {Drill} from './drills';
import {MIN_FOCUS_RALLY_COUNT} from './focus';

export type DrillVerdict = 'improved' | 'unchanged' | 'declined' | 'tooFew';

export type WeeklyReport = {
  week: PeriodSummary;
  previousWeek: PeriodSummary;
  /** The last drill of the previous week, and how its focus changed since. */
  drillReview: {drill: Drill; verdict: DrillVerdict} | null;
};

function getDrillVerdict(previous: Tally, current: Tally): DrillVerdict {
  const change = getPercentageChange(previous, current);
  if (change === null || current.totalCount < MIN_FOCUS_RALLY_COUNT) {
    return 'tooFew';
  }
  if (change === 0) {
    return 'unchanged';
  }
  return change > 0 ? 'improved' : 'declined';
}

/** Compares the week of `timestampMs` with the week before, in which the coach selected `drill`. */
export function createWeeklyReport(
  matches: readonly MatchStatistics[],
  timestampMs: number,
  drill: Drill | null,
): WeeklyReport {
  const week = summarizePeriod(matches, getWeekRange(timestampMs));
  const previousWeek = summarizePeriod(
    matches,
    getWeekRange(getWeekStart(timestampMs, -1)),
  );
  return {
    week,
    previousWeek,
    drillReview: drill && {
      drill,
      verdict: getDrillVerdict(
        previousWeek.tallies[drill.focus],
        week.tallies[drill.focus],
      ),
    },
  };
}
