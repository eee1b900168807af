import {
  getWinRate,
  isSuperTiebreakIndex,
  type RallyRecord,
  type Tally,
  type TrendMetric,
} from 'features/insights';
import {
  formatMatchScore,
  formatSetScores,
  getScoreboard,
  sumScore,
  type MatchRules,
  type MatchState,
  type Sport,
} from 'features/scoring';

import {formatDate, formatNumber, formatPercent, joinDetails} from './format';
import {translate} from './translate';

/** "Set 2", "Tie-break" or "Game 1". */
export function formatSetName(rules: MatchRules, setIndex: number): string {
  return isSuperTiebreakIndex(rules, setIndex)
    ? translate('insights.tiebreak')
    : translate(`insights.setName.${rules.sport}`, {number: setIndex + 1});
}

/** Team A first: "6-4 3-2 · 30-15" or "7-5". */
export function formatRunningScore(state: MatchState): string {
  const {points, isSuperTiebreak} = getScoreboard(state);
  if (
    state.sport !== 'padel' ||
    isSuperTiebreak ||
    sumScore(state.points) === 0
  ) {
    return formatMatchScore(state);
  }
  // The current set is listed even at 0-0, so that the points do not read as part of the last set.
  const sets = formatSetScores([...state.completedSets, {score: state.games}]);
  return joinDetails(sets, `${points.A}-${points.B}`);
}

/** "We won it · Break point" */
export function formatRallyOutcome(rally: RallyRecord): string {
  const stake = rally.isDecidingPoint ? 'decidingPoint' : 'breakPoint';
  return joinDetails(
    translate(`insights.rally.winner.${rally.winner}`),
    rally.isBreakPoint && translate(`insights.rally.${stake}`),
  );
}

/** "7 points" in padel; "7 rallies" in pickleball, where a won rally may score nothing. */
export function formatRallyCount(sport: Sport, count: number): string {
  return translate(`insights.rallyCount.${sport}`, {count});
}

/** "62%", or a dash for an empty tally. */
export function formatWinRate(tally: Tally): string {
  const winRate = getWinRate(tally);
  // Rounded as in `getPercentageChange`, so that a change equals the difference of two rates.
  return winRate === null
    ? '–'
    : formatPercent(Math.round(winRate * 100) / 100);
}

/** "31 of 50" */
export function formatTally({wonCount, totalCount}: Tally): string {
  return translate('insights.tally', {
    won: formatNumber(wonCount),
    total: formatNumber(totalCount),
  });
}

/** "4 Jan" */
export function formatShortDate(timestampMs: number): string {
  return formatDate(timestampMs, {day: 'numeric', month: 'short'});
}

export function formatMetricName(sport: Sport, metric: TrendMetric): string {
  if (metric === 'matches') {
    return translate('progress.trend.winRate');
  }
  return translate(
    metric === 'points'
      ? `insights.pointsWon.${sport}`
      : `insights.statistics.${metric}`,
  );
}
