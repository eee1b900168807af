import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import type {
  HealthAccess,
  MatchHealth,
  Workout,
  WorkoutPeriod,
} from 'features/health';

import type {Health} from '.';
import {
  createWorkoutRecords,
  formatInterval,
  getClientRecordId,
} from './healthConnectRecords';

const RECORD_TYPES = [
  'ExerciseSession',
  'HeartRate',
  'TotalCaloriesBurned',
  'Steps',
  'Distance',
] as const;

/** Health Connect does not tell a refusal from a permission that was never requested. */
const REQUESTED_KEY = 'healthConnect.wasRequested';
const STORE_PAGE_URL = 'market://details?id=com.google.android.apps.healthdata';

async function listWritableTypes(): Promise<string[]> {
  await initialize();
  return (await getGrantedPermissions())
    .filter(({accessType}) => accessType === 'write')
    .map(({recordType}) => recordType);
}

async function getAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) {
    return 'unavailable';
  }
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return 'updateRequired';
  }
  if ((await listWritableTypes()).includes('ExerciseSession')) {
    return 'granted';
  }
  return (await AsyncStorage.getItem(REQUESTED_KEY))
    ? 'denied'
    : 'notRequested';
}

async function requestAccess(): Promise<void> {
  await initialize();
  await requestPermission(
    RECORD_TYPES.map(recordType => ({accessType: 'write', recordType})),
  );
  await AsyncStorage.setItem(REQUESTED_KEY, 'true');
}

async function openSettings(): Promise<void> {
  if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) {
    openHealthConnectSettings();
  } else {
    await Linking.openURL(STORE_PAGE_URL);
  }
}

/** Leaves out a measurement that the user did not allow. */
async function saveWorkout(workout: Workout): Promise<void> {
  const writableTypes = await listWritableTypes();
  const records = createWorkoutRecords(workout, Date.now()).filter(
    ({recordType}) =>
      recordType === 'ExerciseSession' || writableTypes.includes(recordType),
  );
  for (const record of records) {
    // One call accepts one record type.
    await insertRecords([record]);
  }
}

/** Write access to a type lets an app read its own records of that type. */
async function readMatchHealth({
  matchId,
  startedAt,
  endedAt,
}: WorkoutPeriod): Promise<MatchHealth> {
  const writableTypes = await listWritableTypes();

  async function findRecord<Type extends (typeof RECORD_TYPES)[number]>(
    recordType: Type,
  ): Promise<RecordResult<Type> | undefined> {
    if (!writableTypes.includes(recordType)) {
      return undefined;
    }
    const {records} = await readRecords(recordType, {
      timeRangeFilter: {
        operator: 'between',
        ...formatInterval(startedAt, endedAt),
      },
    });
    const clientRecordId = getClientRecordId(matchId, recordType);
    return records.find(
      ({metadata}) => metadata?.clientRecordId === clientRecordId,
    );
  }

  const samples = (await findRecord('HeartRate'))?.samples ?? [];
  return {
    heartRateSamples: samples.map(({time, beatsPerMinute}) => ({
      timestampMs: Date.parse(time),
      bpm: beatsPerMinute,
    })),
    calories:
      (await findRecord('TotalCaloriesBurned'))?.energy.inKilocalories ?? null,
    stepCount: (await findRecord('Steps'))?.count ?? null,
    distanceMeters: (await findRecord('Distance'))?.distance.inMeters ?? null,
  };
}

export function createDeviceHealth(): Health {
  return {
    store: 'healthConnect',
    getAccess,
    requestAccess,
    openSettings,
    saveWorkout,
    readMatchHealth,
  };
}
