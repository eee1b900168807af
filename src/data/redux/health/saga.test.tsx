import type {UnknownAction} from '@reduxjs/toolkit';

import {saveWatchMeasurements} from 'data/redux/health/thunks';
import {setLiveMatch} from 'data/redux/liveMatch/slice';
import {
  recordRally,
  reopenMatch,
  saveAsUnfinished,
  startDraftMatch,
} from 'data/redux/liveMatch/thunks';
import {deleteMatch} from 'data/redux/matches/thunks';
import {invalidateRecords} from 'data/redux/recordsApi';
import {startRuntime, type AppRuntime} from 'data/redux/store';
import type {AppThunk} from 'data/redux/types';
import {openDatabases, type Databases} from 'data/sqlite/openDatabases';
import type {WatchMeasurements} from 'features/health';
import type {Match} from 'features/matches';
import {createMatchRecord} from 'repositories/matches';
import {getMatchHealth} from 'repositories/matchHealth';
import {listMatchShots} from 'repositories/shots';
import {getWorkoutRecord} from 'repositories/workouts';
import {buildMatch, buildPickleballSetup} from 'test/builders/matches';
import {buildMeasurements, MEASURED_HEALTH} from 'test/builders/measurements';
import {createFakeServices, type FakeServices} from 'test/fakes';

const FINISHED = {setup: buildPickleballSetup(), winners: 'A'.repeat(11)};

let services: FakeServices;
let runtime: AppRuntime;
let databases: Databases;

const flushSagas = () => new Promise(resolve => setTimeout(resolve, 0));

/** Dispatches `action` and lets the sagas react to it. */
async function dispatch(action: AppThunk<Promise<unknown>> | UnknownAction) {
  await runtime.store.dispatch(action);
  await flushSagas();
}

async function restartApp() {
  await runtime.stopRuntime();
  runtime = await startRuntime(services);
  await flushSagas();
}

async function startMatch(source: 'phone' | 'watch' = 'phone') {
  const match = await runtime.store.dispatch(startDraftMatch(source));
  await flushSagas();
  jest.spyOn(Date, 'now').mockReturnValue(match.startedAt + 60_000);
  return match;
}

async function playPhoneMatch() {
  const match = await startMatch();
  await dispatch(recordRally('A'));
  await dispatch(saveAsUnfinished());
  return match;
}

async function takeOverWatchMatch() {
  const match = await startMatch('watch');
  await dispatch(setLiveMatch({...match, writer: 'phone'}));
  return match;
}

async function storeMatch(match: Match) {
  await databases.database.runTransaction(transaction =>
    createMatchRecord(transaction, match),
  );
  await dispatch(invalidateRecords(['matches']));
}

async function receiveWatchMatch(overrides?: Partial<WatchMeasurements>) {
  const match = buildMatch({...FINISHED, source: 'watch'});
  await storeMatch(match);
  await dispatch(saveWatchMeasurements(match.id, buildMeasurements(overrides)));
  return match;
}

beforeEach(async () => {
  services = createFakeServices();
  runtime = await startRuntime(services);
  databases = await openDatabases(services.databaseFiles);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await runtime.stopRuntime();
});

describe('a match scored on the phone', () => {
  test('gets a workout with its period and no invented values', async () => {
    const {id: matchId, startedAt} = await playPhoneMatch();

    const endedAt = startedAt + 60_000;
    expect(services.health.workouts).toEqual([
      {matchId, sport: 'padel', startedAt, endedAt, health: null},
    ]);
  });

  test('gets no workout while it is live', async () => {
    await startMatch();
    await dispatch(invalidateRecords(['matches']));

    expect(services.health.workouts).toEqual([]);
  });

  test('is not written again after a restart', async () => {
    await playPhoneMatch();
    await restartApp();

    expect(services.health.saveCount).toBe(1);
  });

  test('gets its workout when the app restarted during play', async () => {
    await startMatch();
    await dispatch(recordRally('A'));
    await restartApp();
    await dispatch(saveAsUnfinished());

    expect(services.health.saveCount).toBe(1);
  });

  test('gets its workout at the next launch after a failure', async () => {
    services.health.isFailing = true;
    await playPhoneMatch();
    services.health.isFailing = false;
    await restartApp();

    expect(services.health.saveCount).toBe(1);
  });

  test('needs no workout once it is deleted', async () => {
    services.health.access = 'denied';
    const {id} = await playPhoneMatch();
    await dispatch(deleteMatch(id));

    expect(await getWorkoutRecord(databases.database, id)).toBeNull();
  });
});

describe('permission', () => {
  beforeEach(() => {
    services.health.access = 'notRequested';
  });

  test('is not requested before a match ends', async () => {
    await startMatch();
    await dispatch(recordRally('A'));

    expect(services.health.dialogCount).toBe(0);
  });

  test('given at the end of a match saves that match', async () => {
    await playPhoneMatch();

    expect(services.health.workouts).toHaveLength(1);
  });

  test('is not requested again after a refusal', async () => {
    services.health.dialogAnswer = 'denied';
    await playPhoneMatch();
    await playPhoneMatch();

    expect(services.health.dialogCount).toBe(1);
  });
});

describe('a match from elsewhere', () => {
  test.each(['phone', 'watch', 'manual'] as const)(
    'gets no workout when its source is %s',
    async source => {
      await storeMatch(buildMatch({...FINISHED, source}));
      await restartApp();

      expect(services.health.workouts).toEqual([]);
    },
  );

  test('gets no workout when it is reopened and ended here', async () => {
    const match = buildMatch(FINISHED);
    await storeMatch(match);
    await dispatch(reopenMatch(match));
    await dispatch(recordRally('A'));

    expect(services.health.workouts).toEqual([]);
  });
});

describe('a Wear OS match', () => {
  test('gets one workout with its measurements, also when it arrives twice', async () => {
    await receiveWatchMatch();
    await receiveWatchMatch();

    expect(services.health.workouts).toMatchObject([{health: MEASURED_HEALTH}]);
  });

  test('gets its workout when the phone takes over from the watch', async () => {
    await takeOverWatchMatch();
    await dispatch(saveAsUnfinished());

    expect(services.health.workouts).toMatchObject([{health: null}]);
  });

  test('keeps measurements that arrive while its workout is being saved', async () => {
    const {id} = await takeOverWatchMatch();
    jest
      .spyOn(services.health, 'saveWorkout')
      .mockImplementationOnce(() =>
        runtime.store.dispatch(saveWatchMeasurements(id, buildMeasurements())),
      );
    await dispatch(saveAsUnfinished());

    expect(services.health.workouts).toMatchObject([{health: MEASURED_HEALTH}]);
  });
});

describe('an Apple Watch match', () => {
  beforeEach(() => {
    services.health.store = 'appleHealth';
  });

  test.each([
    {status: 'saved', workoutId: 'uuid'},
    {status: 'denied'},
    {status: 'failed'},
  ] as const)('is not written by the phone after $status', async workout => {
    await receiveWatchMatch({workout});

    expect(services.health.workouts).toEqual([]);
  });

  test('is not written by the phone that took over from the watch', async () => {
    await takeOverWatchMatch();
    await dispatch(saveAsUnfinished());

    expect(services.health.workouts).toEqual([]);
  });
});

describe('watch measurements', () => {
  test.each([
    [true, ['forehand']],
    [false, []],
  ])('with isRacketArm %s give the shots %j', async (isRacketArm, types) => {
    const {id} = await receiveWatchMatch({
      wrist: {watchArm: 'right', isRacketArm},
    });

    const shots = await listMatchShots(databases.database, id);
    expect(shots.map(({type}) => type)).toEqual(types);
  });

  test('of an unknown match are dropped', async () => {
    await dispatch(saveWatchMeasurements('other', buildMeasurements()));

    expect(await getMatchHealth(databases.healthDatabase, 'other')).toBeNull();
  });
});
