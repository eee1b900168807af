import * as HealthKit from '@kingstinct/react-native-healthkit';

import {EMPTY_MATCH_HEALTH} from 'features/health';

import {createDeviceHealth} from './deviceHealth.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: {
    notDetermined: 0,
    sharingDenied: 1,
    sharingAuthorized: 2,
  },
  WorkoutActivityType: {tennis: 48, pickleball: 79},
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const library = HealthKit as unknown as Record<
  keyof typeof HealthKit,
  jest.Mock
>;
const health = createDeviceHealth();
const PERIOD = {matchId: 'match-1', startedAt: 1000, endedAt: 9000};
const WORKOUT = {...PERIOD, sport: 'padel', health: null} as const;
const STORED_WORKOUT = {
  uuid: 'uuid-1',
  startDate: new Date(1000),
  endDate: new Date(9000),
};

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.queryWorkoutSamples.mockResolvedValue([]);
});

test.each([
  [0, 'notRequested'],
  [1, 'denied'],
  [2, 'granted'],
])('maps the write status %i to %s', async (status, access) => {
  library.authorizationStatusFor.mockReturnValue(status);

  expect(await health.getAccess()).toBe(access);
});

test('reports a device without HealthKit', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);

  expect(await health.getAccess()).toBe('unavailable');
});

test('requests only the types that it writes and reads', async () => {
  await health.requestAccess();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toShare: ['HKWorkoutTypeIdentifier'],
    toRead: [
      'HKWorkoutTypeIdentifier',
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierStepCount',
    ],
  });
});

test.each([
  ['padel', 48],
  ['pickleball', 79],
] as const)('saves %s as type %i with no totals', async (sport, type) => {
  await health.saveWorkout({...WORKOUT, sport});

  expect(library.saveWorkoutSample.mock.calls).toEqual([
    [
      type,
      [],
      new Date(1000),
      new Date(9000),
      undefined,
      {matchId: 'match-1', sport},
    ],
  ]);
});

test('deletes the earlier workout of the same match', async () => {
  library.queryWorkoutSamples.mockResolvedValue([STORED_WORKOUT]);

  await health.saveWorkout(WORKOUT);

  expect(library.queryWorkoutSamples).toHaveBeenCalledWith({
    filter: {metadata: {withMetadataKey: 'matchId', value: 'match-1'}},
    limit: 0,
  });
  expect(library.deleteObjects).toHaveBeenCalledWith(
    'HKWorkoutTypeIdentifier',
    {
      uuids: ['uuid-1'],
    },
  );
});

test('saves nothing when a locked phone hides the earlier workout', async () => {
  library.queryWorkoutSamples.mockRejectedValue(
    new Error('Protected health data is inaccessible'),
  );

  await expect(health.saveWorkout(WORKOUT)).rejects.toThrow('inaccessible');
  expect(library.saveWorkoutSample).not.toHaveBeenCalled();
});

test('reads the values of a workout', async () => {
  library.queryWorkoutSamples.mockResolvedValue([
    {
      ...STORED_WORKOUT,
      totalEnergyBurned: {unit: 'kcal', quantity: 410},
      totalDistance: {unit: 'meters', quantity: 1850},
    },
  ]);
  library.queryQuantitySamples.mockResolvedValue([
    {startDate: new Date(2000), quantity: 131.6, unit: 'count/min'},
  ]);
  library.queryStatisticsForQuantity.mockResolvedValue({
    sumQuantity: {unit: 'count', quantity: 3200.4},
    sources: [],
  });

  expect(await health.readMatchHealth(PERIOD)).toEqual({
    heartRateSamples: [{timestampMs: 2000, bpm: 132}],
    calories: 410,
    stepCount: 3200,
    distanceMeters: 1850,
  });
});

test('reads no values when read access is denied', async () => {
  library.queryWorkoutSamples.mockResolvedValue([STORED_WORKOUT]);
  library.queryQuantitySamples.mockResolvedValue([]);
  library.queryStatisticsForQuantity.mockResolvedValue({sources: []});

  expect(await health.readMatchHealth(PERIOD)).toEqual(EMPTY_MATCH_HEALTH);
});

test('reads no values for a match without a workout', async () => {
  expect(await health.readMatchHealth(PERIOD)).toEqual(EMPTY_MATCH_HEALTH);
});
