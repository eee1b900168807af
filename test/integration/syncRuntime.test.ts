import {startRuntime} from 'data/redux/store';
import {eraseAllData, syncNow} from 'data/redux/sync/thunks';
import {changeWatchState} from 'data/redux/watch/slice';
import {receiveWatchMessage} from 'data/redux/watch/thunks';
import {appendAction} from 'features/matches';
import {saveMatchLog} from 'repositories/matches';
import {buildMatch} from 'test/builders/matches';
import {createSyncedServices, openDevice} from 'test/sync/devices';
import {buildWonMatch} from 'test/sync/records';

let device, runtime;

beforeEach(async () => {
  device = await openDevice();
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
});

afterEach(async () => {
  await runtime.stopRuntime();
  jest.useRealTimers();
});

async function launchStore() {
  const starting = startRuntime(device.services);
  await jest.advanceTimersByTimeAsync(100);
  runtime = await starting;
  return runtime.store;
}

function countRequests(operation) {
  return device.store.requests.filter(
    request => request.operation === operation,
  ).length;
}

test('an open app polls every 20 seconds', async () => {
  await launchStore();
  await jest.advanceTimersByTimeAsync(3000);
  device.store.requests = [];
  await jest.advanceTimersByTimeAsync(60_000);
  expect(countRequests('list')).toBe(3);
});

test('it does not poll during a live match', async () => {
  await device.addMatch(buildMatch());
  await launchStore();
  await jest.advanceTimersByTimeAsync(3000);
  device.store.requests = [];
  await jest.advanceTimersByTimeAsync(60_000);
  expect(countRequests('list')).toBe(0);
});

describe('a live match that another device has finished', () => {
  const finishedMatch = buildWonMatch();
  const buildLiveMatch = winners =>
    buildMatch({setup: finishedMatch.setup, courtId: 'court-1', winners});

  beforeEach(async () => {
    const oldPhone = await openDevice(createSyncedServices(device.store.cloud));
    await oldPhone.addMatch(buildLiveMatch('AA'));
    await oldPhone.writeRecords(transaction =>
      saveMatchLog(transaction, finishedMatch),
    );
    await oldPhone.runSync();
  });

  test('ends here too when the finished log continues this one', async () => {
    await device.addMatch(buildLiveMatch('AA'));
    const store = await launchStore();
    expect(store.getState().liveMatch.match).toBeNull();
    expect(await device.getMatch('match-1')).toEqual(finishedMatch);
  });

  test('stays live when it has a rally of its own', async () => {
    const ownRally = {type: 'rally', winner: 'B'} as const;
    const liveMatch = appendAction(buildLiveMatch('AA'), ownRally, Date.now());
    await device.addMatch(liveMatch);
    await launchStore();
    expect(await device.getMatch('match-1')).toEqual(liveMatch);
  });
});

describe('a damaged file', () => {
  const FILE_NAME = 'rallycall-records-v1-0-0.json';
  let store;

  beforeEach(async () => {
    device.store.cloud.set(FILE_NAME, '{"entries":[');
    store = await launchStore();
    await jest.advanceTimersByTimeAsync(3000);
    device.store.requests = [];
  });

  test('stays reported without another download', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect(countRequests('read')).toBe(0);
    expect(store.getState().sync.status).toBe('damagedFile');
  });

  test('is read again by Sync now', async () => {
    device.store.cloud.set(FILE_NAME, '{"entries":[]}');
    store.dispatch(syncNow());
    await jest.advanceTimersByTimeAsync(100);
    expect(store.getState().sync.status).toBe('synced');
  });
});

describe('after Delete all my data', () => {
  const watchMatch = buildMatch({source: 'watch', winners: 'AB'});
  let store;

  beforeEach(async () => {
    await device.addMatch(watchMatch);
    store = await launchStore();
    store.dispatch(changeWatchState({status: 'reachable'}));
    await store.dispatch(eraseAllData('device'));
  });

  test('a snapshot from the watch does not recreate its match', async () => {
    await store.dispatch(
      receiveWatchMessage({type: 'snapshot', revision: 3, match: watchMatch}),
    );
    expect(store.getState().liveMatch.match).toBeNull();
  });

  test('the watch is still reachable', () => {
    expect(store.getState().watch.status).toBe('reachable');
  });
});
