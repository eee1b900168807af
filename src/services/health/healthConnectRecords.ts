import {
  ExerciseType,
  RecordingMethod,
  type HealthConnectRecord,
} from 'react-native-health-connect';

import type {MatchHealth, Workout} from 'features/health';

const SESSION_TITLES = {padel: 'Padel', pickleball: 'Pickleball'};

/** Health Connect rejects a whole record over one value outside this range. */
const MIN_BPM = 1;
const MAX_BPM = 300;

type Interval = {startTime: string; endTime: string};

export function getClientRecordId(matchId: string, recordType: string): string {
  return `${matchId}:${recordType}`;
}

export function formatInterval(startedAt: number, endedAt: number): Interval {
  return {
    startTime: new Date(startedAt).toISOString(),
    endTime: new Date(endedAt).toISOString(),
  };
}

function createMeasurementRecords(
  {startedAt, endedAt}: Workout,
  {heartRateSamples, calories, stepCount, distanceMeters}: MatchHealth,
): HealthConnectRecord[] {
  const interval = formatInterval(startedAt, endedAt);
  const samples = heartRateSamples
    .filter(
      ({timestampMs}) => timestampMs >= startedAt && timestampMs <= endedAt,
    )
    .filter(({bpm}) => bpm >= MIN_BPM && bpm <= MAX_BPM)
    .map(({timestampMs, bpm}) => ({
      time: new Date(timestampMs).toISOString(),
      beatsPerMinute: Math.round(bpm),
    }));
  const records: HealthConnectRecord[] = [];
  if (samples.length > 0) {
    records.push({...interval, recordType: 'HeartRate', samples});
  }
  if (calories) {
    const energy = {value: calories, unit: 'kilocalories'} as const;
    records.push({...interval, recordType: 'TotalCaloriesBurned', energy});
  }
  if (stepCount) {
    records.push({
      ...interval,
      recordType: 'Steps',
      count: Math.ceil(stepCount),
    });
  }
  if (distanceMeters) {
    const distance = {value: distanceMeters, unit: 'meters'} as const;
    records.push({...interval, recordType: 'Distance', distance});
  }
  return records;
}

/**
 * One record per measured type, then the session, so that a session exists only
 * with its measurements. A record with a higher `version` replaces the stored one.
 */
export function createWorkoutRecords(
  workout: Workout,
  version: number,
): HealthConnectRecord[] {
  const session: HealthConnectRecord = {
    ...formatInterval(workout.startedAt, workout.endedAt),
    recordType: 'ExerciseSession',
    // Health Connect has no type for either sport, and `PADDLING` is a water sport.
    exerciseType: ExerciseType.TENNIS,
    title: SESSION_TITLES[workout.sport],
  };
  const measurements = workout.health
    ? createMeasurementRecords(workout, workout.health)
    : [];
  return [...measurements, session].map(record => ({
    ...record,
    metadata: {
      clientRecordId: getClientRecordId(workout.matchId, record.recordType),
      clientRecordVersion: version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  }));
}
