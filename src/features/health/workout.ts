import type {Match} from 'features/matches';
import type {Sport} from 'features/scoring';

import type {MatchHealth} from './matchHealth';

export type HealthStore = 'appleHealth' | 'healthConnect';

/** Whether this app may write workouts to the phone's health store. */
export type HealthAccess =
  | 'granted'
  | 'notRequested'
  | 'denied'
  | 'updateRequired'
  | 'unavailable';

export type WorkoutPeriod = {
  matchId: string;
  startedAt: number;
  endedAt: number;
};

export type Workout = WorkoutPeriod & {
  sport: Sport;
  health: MatchHealth | null;
};

/** The state of a workout that this phone or its watch is responsible for. */
export type WorkoutRecord = {
  writer: 'phone' | 'watch';
  /** Only a watch reports `denied`; the phone's own access is read from the health store. */
  status: 'pending' | 'saving' | 'saved' | 'failed' | 'denied';
};

export type WorkoutProblem =
  | Exclude<HealthAccess, 'granted'>
  | 'failed'
  | 'watchPending'
  | 'watchDenied'
  | 'watchFailed';

/**
 * An Apple Watch saves its own workout, and the phone never adds one: HealthKit
 * may take minutes to show the watch's. A Wear OS watch cannot write Health Connect.
 */
export function getWorkoutWriter(
  source: Match['source'],
  store: HealthStore,
): WorkoutRecord['writer'] {
  return source === 'watch' && store === 'appleHealth' ? 'watch' : 'phone';
}

/** True for a live match that starts on this phone or runs on its watch; false for one that was reopened. */
export function isStartedHere(match: Match): boolean {
  return (
    match.status === 'live' &&
    match.source !== 'manual' &&
    (match.writer === 'watch' || match.actions.length === 0)
  );
}

/** Why a match has no workout. Null when it has one, or is about to. */
export function findWorkoutProblem(
  {writer, status}: WorkoutRecord,
  access: HealthAccess,
): WorkoutProblem | null {
  if (status === 'saved') {
    return null;
  }
  if (writer === 'watch') {
    if (status === 'denied') {
      return 'watchDenied';
    }
    return status === 'failed' ? 'watchFailed' : 'watchPending';
  }
  if (access !== 'granted') {
    return access;
  }
  return status === 'failed' ? 'failed' : null;
}
