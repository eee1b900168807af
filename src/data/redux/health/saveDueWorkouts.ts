import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppContext, AppThunk} from 'data/redux/types';
import type {Workout} from 'features/health';
import {getMatchHealth} from 'repositories/matchHealth';
import {
  finishWorkoutSave,
  listDueWorkouts,
  saveWorkoutRecord,
} from 'repositories/workouts';

async function saveWorkout(
  {database, healthDatabase, services}: AppContext,
  workout: Omit<Workout, 'health'>,
): Promise<void> {
  const {matchId} = workout;
  await saveWorkoutRecord(database, matchId, {
    writer: 'phone',
    status: 'saving',
  });
  let status: 'saved' | 'failed' = 'saved';
  try {
    const health = await getMatchHealth(healthDatabase, matchId);
    await services.health.saveWorkout({...workout, health});
  } catch {
    status = 'failed';
  }
  await finishWorkoutSave(database, workout, status);
}

/** Brings the health store in line with the stored matches. Run one at a time. */
export function saveDueWorkouts(): AppThunk {
  return async (dispatch, _getState, context) => {
    const workouts = await listDueWorkouts(context.database);
    if (
      workouts.length === 0 ||
      (await context.services.health.getAccess()) !== 'granted'
    ) {
      return;
    }
    for (const workout of workouts) {
      await saveWorkout(context, workout);
    }
    dispatch(invalidateRecords(['health']));
  };
}
