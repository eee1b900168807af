import type {SqlExecutor} from 'data/sqlite/database';
import type {MatchHealth} from 'features/health';

type MatchHealthRow = {
  calories: number | null;
  step_count: number | null;
  distance_meters: number | null;
  heart_rate_json: string;
};

export async function getMatchHealth(
  healthDatabase: SqlExecutor,
  matchId: string,
): Promise<MatchHealth | null> {
  const [row] = await healthDatabase.executeSql<MatchHealthRow>(
    'SELECT * FROM match_health WHERE match_id = ?',
    [matchId],
  );
  return row
    ? {
        heartRateSamples: JSON.parse(row.heart_rate_json),
        calories: row.calories,
        stepCount: row.step_count,
        distanceMeters: row.distance_meters,
      }
    : null;
}

export async function saveMatchHealth(
  healthDatabase: SqlExecutor,
  matchId: string,
  health: MatchHealth,
): Promise<void> {
  await healthDatabase.executeSql(
    `INSERT OR REPLACE INTO match_health (match_id, calories, step_count, distance_meters, heart_rate_json)
     VALUES (?, ?, ?, ?, ?)`,
    [
      matchId,
      health.calories,
      health.stepCount,
      health.distanceMeters,
      JSON.stringify(health.heartRateSamples),
    ],
  );
}

export async function deleteMatchHealth(
  healthDatabase: SqlExecutor,
  matchId: string,
): Promise<void> {
  await healthDatabase.executeSql(
    'DELETE FROM match_health WHERE match_id = ?',
    [matchId],
  );
}
