import {createAction} from '@reduxjs/toolkit';

import {collectChunks} from 'data/redux/collectChunks';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {
  hasMeasurements,
  type WatchMeasurements,
  type WorkoutPeriod,
} from 'features/health';
import {classifySwings, measureMotionWindows, type Shot} from 'features/shots';
import {saveMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';
import {saveMatchShots} from 'repositories/shots';
import {saveWorkoutRecord} from 'repositories/workouts';

/** Has the saga save the workouts that are due. */
export const requestWorkoutSave = createAction('health/requestWorkoutSave');

async function classifyMeasuredShots({
  motionWindows,
  wrist,
}: WatchMeasurements): Promise<Shot[]> {
  if (!wrist.isRacketArm) {
    return [];
  }
  return classifySwings(
    await collectChunks(measureMotionWindows(motionWindows)),
    wrist,
  );
}

/**
 * Replaces what is stored for the match, so a repeated call is harmless. The
 * match must be stored first: the measurements of an unknown or deleted match
 * are dropped. Rejects when a write fails.
 */
export function saveWatchMeasurements(
  matchId: string,
  measurements: WatchMeasurements,
): AppThunk {
  return async (dispatch, _getState, {database, healthDatabase}) => {
    const shots = await classifyMeasuredShots(measurements);
    if (!(await getMatch(database, matchId))) {
      return;
    }
    const {status} = measurements.workout;
    await saveMatchHealth(healthDatabase, matchId, measurements.health);
    await database.runTransaction(async transaction => {
      await saveMatchShots(transaction, matchId, shots);
      await saveWorkoutRecord(
        transaction,
        matchId,
        status === 'delegated'
          ? {writer: 'phone', status: 'pending'}
          : {writer: 'watch', status},
      );
    });
    dispatch(invalidateRecords(['matches', 'health']));
  };
}

/** Shows the permission dialog, unless the user has answered it before. */
export function requestHealthAccess(): AppThunk {
  return async (dispatch, _getState, {services: {health}}) => {
    if ((await health.getAccess()) === 'notRequested') {
      await health.requestAccess();
      dispatch(invalidateRecords(['health']));
      dispatch(requestWorkoutSave());
    }
  };
}

/**
 * Copies a match's health values from its workout, since sync and system backups
 * leave them out. The health store must have been asked for access before.
 */
export function restoreMatchHealth(period: WorkoutPeriod): AppThunk {
  return async (dispatch, _getState, {healthDatabase, services}) => {
    const health = await services.health.readMatchHealth(period);
    if (hasMeasurements(health)) {
      await saveMatchHealth(healthDatabase, period.matchId, health);
      dispatch(invalidateRecords(['health']));
    }
  };
}
