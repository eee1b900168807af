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

type DrillVerdict = 'improved' | 'unchanged' | 'declined' | 'tooFew';

/** The tallies are those of the drill's focus. */
export type DrillReview = {
  drill: Drill;
  verdict: DrillVerdict;
  tally: Tally;
  previousTally: Tally;
};

export type WeeklyReport = {
  week: PeriodSummary;
  previousWeek: PeriodSummary;
  /** The last drill of the previous week, and how its focus changed since. */
  drillReview: DrillReview | null;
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
  if (!drill) {
    return {week, previousWeek, drillReview: null};
  }
  const tally = week.tallies[drill.focus];
  const previousTally = previousWeek.tallies[drill.focus];
  const verdict = getDrillVerdict(previousTally, tally);
  return {
    week,
    previousWeek,
    drillReview: {drill, verdict, tally, previousTally},
  };
}
