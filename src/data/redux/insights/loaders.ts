import type {Databases} from 'data/sqlite/openDatabases';
import {
  createWeeklyReport,
  selectDrill,
  type Drill,
  type WeeklyReport,
} from 'features/coach';
import type {MatchHealth} from 'features/health';
import {
  createTrend,
  getTrendRange,
  getWeekRange,
  getWeekStart,
  type PersonalRecords,
  type TrendWeek,
} from 'features/insights';
import type {Match} from 'features/matches';
import type {Sport} from 'features/scoring';
import type {Shot} from 'features/shots';
import {getMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';
import {
  getCoachAssignment,
  getLastCoachAssignment,
  getLatestScoredMatchId,
  getPersonalRecords,
  listMatchStatistics,
} from 'repositories/progressQueries';
import {listMatchShots} from 'repositories/shots';

export type MatchSummaryData = {
  match: Match;
  shots: Shot[];
  health: MatchHealth | null;
  /** Null below the coach's minimum sample. */
  drill: Drill | null;
  /** True for the latest match that was scored live. */
  isLatest: boolean;
};

export type WeekSelection = {sport: Sport; weekStartMs: number};

export type Trends = {trend: TrendWeek[]; records: PersonalRecords};

export type WeeklyReportData = WeeklyReport & {
  /** The last drill that the coach selected in the reported week. */
  nextDrill: Drill | null;
};

export async function loadMatchSummary(
  {database, healthDatabase}: Databases,
  matchId: string,
): Promise<MatchSummaryData | null> {
  const match = await getMatch(database, matchId);
  if (!match) {
    return null;
  }
  const assignment = await getCoachAssignment(database, matchId);
  return {
    match,
    shots: await listMatchShots(database, matchId),
    health: await getMatchHealth(healthDatabase, matchId),
    drill: assignment && selectDrill(match.setup.rules.sport, assignment),
    isLatest: (await getLatestScoredMatchId(database)) === matchId,
  };
}

export async function loadTrends(
  {database}: Databases,
  {sport, weekStartMs}: WeekSelection,
): Promise<Trends> {
  const range = getTrendRange(weekStartMs);
  const matches = await listMatchStatistics(database, sport, range);
  return {
    trend: createTrend(matches, weekStartMs),
    records: await getPersonalRecords(database, sport),
  };
}

export async function loadWeeklyReport(
  {database}: Databases,
  {sport, weekStartMs}: WeekSelection,
): Promise<WeeklyReportData> {
  async function getLastDrill(weekOffset: number): Promise<Drill | null> {
    const week = getWeekRange(getWeekStart(weekStartMs, weekOffset));
    const assignment = await getLastCoachAssignment(database, sport, week);
    return assignment && selectDrill(sport, assignment);
  }

  const range = getWeekRange(weekStartMs, 2);
  const matches = await listMatchStatistics(database, sport, range);
  return {
    ...createWeeklyReport(matches, weekStartMs, await getLastDrill(-1)),
    nextDrill: await getLastDrill(0),
  };
}
