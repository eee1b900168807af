import {startRuntime} from 'data/redux/store';
import {eraseAllData, syncNow} from 'data/redux/sync/thunks';
import {changeWatchState} from 'data/redux/watch/slice';
import {receiveWatchMessage} from 'data/redux/watch/thunks';
import {buildMatch} from 'test/builders/matches';
import {openDevice} from 'test/sync/devices';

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
