import {Linking} from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import {EMPTY_MATCH_HEALTH, type MatchHealth} from 'features/health';
import {MATCH_START} from 'test/builders/matches';
import {MEASURED_HEALTH} from 'test/builders/measurements';

import {createDeviceHealth} from './deviceHealth.android';

const mockStorage = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockStorage.get(key) ?? null,
  setItem: async (key: string, value: string) => mockStorage.set(key, value),
}));

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = HealthConnect as unknown as Record<
  keyof typeof HealthConnect,
  jest.Mock
>;
const health = createDeviceHealth();
const ALL_TYPES = [
  'HeartRate',
  'TotalCaloriesBurned',
  'Steps',
  'Distance',
  'ExerciseSession',
];
const PERIOD = {
  matchId: 'match-1',
  startedAt: MATCH_START,
  endedAt: MATCH_START + 3_600_000,
};

function grantTypes(recordTypes: string[]) {
  library.getGrantedPermissions.mockResolvedValue(
    recordTypes.map(recordType => ({accessType: 'write', recordType})),
  );
}

/** Resolves with the records of each `insertRecords` call. */
async function saveWorkout(values: MatchHealth | null) {
  await health.saveWorkout({...PERIOD, sport: 'pickleball', health: values});
  return library.insertRecords.mock.calls.map(([records]) => records);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockStorage.clear();
  library.getSdkStatus.mockResolvedValue(3);
  grantTypes(ALL_TYPES);
});

test.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
  [3, 'granted'],
])('maps the SDK status %i to %s', async (status, access) => {
  library.getSdkStatus.mockResolvedValue(status);

  expect(await health.getAccess()).toBe(access);
});

test('reports missing access as not requested before the dialog', async () => {
  grantTypes([]);

  expect(await health.getAccess()).toBe('notRequested');
});

test('reports a grant without exercise sessions as denied', async () => {
  grantTypes(['Steps']);
  await health.requestAccess();

  expect(await health.getAccess()).toBe('denied');
});

test('opens the store page when Health Connect needs an update', async () => {
  library.getSdkStatus.mockResolvedValue(2);

  await health.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'market://details?id=com.google.android.apps.healthdata',
  );
});

test('saves a phone match as a session that a retry replaces', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(42);

  expect(await saveWorkout(null)).toEqual([
    [
      {
        recordType: 'ExerciseSession',
        exerciseType: 76,
        title: 'Pickleball',
        startTime: '2027-01-05T18:00:00.000Z',
        endTime: '2027-01-05T19:00:00.000Z',
        metadata: {
          clientRecordId: 'match-1:ExerciseSession',
          clientRecordVersion: 42,
          recordingMethod: 1,
        },
      },
    ],
  ]);
});

test('saves each measurement in its own call, and the session last', async () => {
  expect(await saveWorkout(MEASURED_HEALTH)).toMatchObject([
    [{samples: [{time: '2027-01-05T18:00:05.000Z', beatsPerMinute: 132}]}],
    [{energy: {value: 410, unit: 'kilocalories'}}],
    [{count: 3200}],
    [{distance: {value: 1850, unit: 'meters'}}],
    [{recordType: 'ExerciseSession'}],
  ]);
});

test('leaves out the measurements that the user did not allow', async () => {
  grantTypes(['ExerciseSession', 'Steps']);

  expect(await saveWorkout(MEASURED_HEALTH)).toMatchObject([
    [{recordType: 'Steps'}],
    [{recordType: 'ExerciseSession'}],
  ]);
});

test('leaves out the values that Health Connect rejects', async () => {
  const heartRateSamples = [
    {timestampMs: MATCH_START - 1, bpm: 120},
    {timestampMs: MATCH_START + 1, bpm: 301},
  ];

  expect(
    await saveWorkout({...EMPTY_MATCH_HEALTH, heartRateSamples, stepCount: 0}),
  ).toMatchObject([[{recordType: 'ExerciseSession'}]]);
});

test('rejects when the permission was withdrawn', async () => {
  library.insertRecords.mockRejectedValue({code: 'PERMISSION_ERROR'});

  await expect(saveWorkout(null)).rejects.toEqual({code: 'PERMISSION_ERROR'});
});

test('reads back the records of the match and no others', async () => {
  const valuesByType: Record<string, object> = {
    HeartRate: {samples: [{time: '2027-01-05T18:00:05Z', beatsPerMinute: 132}]},
    TotalCaloriesBurned: {energy: {inKilocalories: 410}},
    Steps: {count: 3200},
    Distance: {distance: {inMeters: 1850}},
  };
  library.readRecords.mockImplementation(async (type: string) => ({
    records: [
      {metadata: {clientRecordId: `match-2:${type}`}},
      {metadata: {clientRecordId: `match-1:${type}`}, ...valuesByType[type]},
    ],
  }));

  expect(await health.readMatchHealth(PERIOD)).toEqual(MEASURED_HEALTH);
});

test('reads no type without access to it', async () => {
  grantTypes([]);

  expect(await health.readMatchHealth(PERIOD)).toEqual(EMPTY_MATCH_HEALTH);
  expect(library.readRecords).not.toHaveBeenCalled();
});
