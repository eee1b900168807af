import type {Transaction} from 'data/sqlite/database';
import {findWeakness, measureFocus} from 'features/coach';
import {analyzeMatch} from 'features/insights';
import {getMatchDuration, type Match} from 'features/matches';

export async function writeMatchStatistics(
  transaction: Transaction,
  match: Match,
): Promise<void> {
  const {rallies, teams, winner, isComeback} = analyzeMatch(match);
  const pressure = measureFocus(rallies, 'pressure').tally;
  const recovery = measureFocus(rallies, 'recovery').tally;
  const row = {
    match_id: match.id,
    sport: match.setup.rules.sport,
    started_at: match.startedAt,
    duration_ms: getMatchDuration(match),
    winner,
    is_comeback: Number(isComeback),
    best_run: teams.A.bestRun,
    points_won: teams.A.points.wonCount,
    points_total: teams.A.points.totalCount,
    serve_won: teams.A.serve.wonCount,
    serve_total: teams.A.serve.totalCount,
    pressure_won: pressure.wonCount,
    pressure_total: pressure.totalCount,
    recovery_won: recovery.wonCount,
    recovery_total: recovery.totalCount,
    break_points_won: teams.A.breakPoints.wonCount,
    deciding_points_won: teams.A.decidingPoints.wonCount,
    coach_focus: findWeakness(rallies)?.focus ?? null,
  };
  const columns = Object.keys(row);
  await transaction.executeSql(
    `INSERT OR REPLACE INTO match_statistics (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(row),
  );
}

export async function deleteMatchStatistics(
  transaction: Transaction,
  matchId: string,
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM match_statistics WHERE match_id = ?',
    [matchId],
  );
}
