import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';

import {
  EMPTY_MATCH_HEALTH,
  type HealthAccess,
  type MatchHealth,
  type Workout,
  type WorkoutPeriod,
} from 'features/health';

import type {Health} from '.';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
const HEALTH_APP_URL = 'x-apple-health://';
const NO_LIMIT = 0;

/** HealthKit has no type for padel, and `paddleSports` is a water sport. */
const ACTIVITY_TYPES = {
  padel: WorkoutActivityType.tennis,
  pickleball: WorkoutActivityType.pickleball,
};

const ACCESS_BY_STATUS: Record<AuthorizationStatus, HealthAccess> = {
  [AuthorizationStatus.notDetermined]: 'notRequested',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

async function getAccess(): Promise<HealthAccess> {
  return isHealthDataAvailable()
    ? ACCESS_BY_STATUS[authorizationStatusFor(WORKOUT_TYPE)]
    : 'unavailable';
}

async function requestAccess(): Promise<void> {
  await requestAuthorization({
    toShare: [WORKOUT_TYPE],
    toRead: [WORKOUT_TYPE, HEART_RATE_TYPE, STEP_COUNT_TYPE],
  });
}

/** The watch app writes the same metadata key. An app's own workouts are returned even without read access. */
function queryMatchWorkouts(
  matchId: string,
): ReturnType<typeof queryWorkoutSamples> {
  return queryWorkoutSamples({
    filter: {metadata: {withMetadataKey: 'matchId', value: matchId}},
    limit: NO_LIMIT,
  });
}

/** The phone writes only matches that it scored alone, which have no measurements. */
async function saveWorkout({
  matchId,
  sport,
  startedAt,
  endedAt,
}: Workout): Promise<void> {
  const uuids = (await queryMatchWorkouts(matchId)).map(({uuid}) => uuid);
  if (uuids.length > 0) {
    await deleteObjects(WORKOUT_TYPE, {uuids});
  }
  await saveWorkoutSample(
    ACTIVITY_TYPES[sport],
    [],
    new Date(startedAt),
    new Date(endedAt),
    undefined,
    {matchId, sport},
  );
}

async function readMatchHealth({matchId}: WorkoutPeriod): Promise<MatchHealth> {
  const [workout] = await queryMatchWorkouts(matchId);
  if (!workout) {
    return EMPTY_MATCH_HEALTH;
  }
  const filter = {
    date: {startDate: workout.startDate, endDate: workout.endDate},
  };
  const heartRateSamples = await queryQuantitySamples(HEART_RATE_TYPE, {
    filter,
    unit: 'count/min',
    ascending: true,
    limit: NO_LIMIT,
  });
  const {sumQuantity: steps} = await queryStatisticsForQuantity(
    STEP_COUNT_TYPE,
    ['cumulativeSum'],
    {filter, unit: 'count'},
  );
  return {
    heartRateSamples: heartRateSamples.map(({startDate, quantity}) => ({
      timestampMs: startDate.getTime(),
      bpm: Math.round(quantity),
    })),
    calories: workout.totalEnergyBurned?.quantity ?? null,
    stepCount: steps ? Math.round(steps.quantity) : null,
    distanceMeters: workout.totalDistance?.quantity ?? null,
  };
}

export function createDeviceHealth(): Health {
  return {
    store: 'appleHealth',
    getAccess,
    requestAccess,
    // The app's page in Settings does not list health permissions.
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
    saveWorkout,
    readMatchHealth,
  };
}
