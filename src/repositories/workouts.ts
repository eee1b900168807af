import type {SqlExecutor} from 'data/sqlite/database';
import type {Workout, WorkoutPeriod, WorkoutRecord} from 'features/health';

export async function getWorkoutRecord(
  database: SqlExecutor,
  matchId: string,
): Promise<WorkoutRecord | null> {
  const [record] = await database.executeSql<WorkoutRecord>(
    'SELECT writer, status FROM workouts WHERE match_id = ?',
    [matchId],
  );
  return record ?? null;
}

/** Records that the match needs a workout, unless that is already known. */
export async function addPendingWorkout(
  database: SqlExecutor,
  matchId: string,
  writer: WorkoutRecord['writer'],
): Promise<void> {
  await database.executeSql(
    "INSERT OR IGNORE INTO workouts (match_id, writer, status) VALUES (?, ?, 'pending')",
    [matchId, writer],
  );
}

export async function saveWorkoutRecord(
  database: SqlExecutor,
  matchId: string,
  {writer, status}: WorkoutRecord,
): Promise<void> {
  await database.executeSql(
    'INSERT OR REPLACE INTO workouts (match_id, writer, status) VALUES (?, ?, ?)',
    [matchId, writer, status],
  );
}

/**
 * The ended matches whose workout the phone has yet to write, or wrote with
 * another end time; newest first. Health Connect rejects an empty period.
 */
export function listDueWorkouts(
  database: SqlExecutor,
): Promise<Omit<Workout, 'health'>[]> {
  return database.executeSql(
    `SELECT match_id AS matchId, sport, started_at AS startedAt, ended_at AS endedAt
     FROM workouts JOIN matches ON matches.id = match_id
     WHERE workouts.writer = 'phone' AND ended_at > started_at
       AND (workouts.status != 'saved' OR saved_ended_at != ended_at)
     ORDER BY started_at DESC`,
  );
}

/** Has no effect unless the status is still `saving`: measurements that arrived meanwhile keep the workout due. */
export async function finishWorkoutSave(
  database: SqlExecutor,
  {matchId, endedAt}: WorkoutPeriod,
  status: 'saved' | 'failed',
): Promise<void> {
  await database.executeSql(
    "UPDATE workouts SET status = ?, saved_ended_at = ? WHERE match_id = ? AND status = 'saving'",
    [status, status === 'saved' ? endedAt : null, matchId],
  );
}
