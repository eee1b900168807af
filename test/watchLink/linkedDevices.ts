import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import {loadLiveMatch} from 'data/redux/liveMatch/thunks';
import {playersApi} from 'data/redux/players/queries';
import {recordsApi} from 'data/redux/recordsApi';
import {rootReducer} from 'data/redux/rootReducer';
import type {AppDispatch} from 'data/redux/types';
import {runWatchSaga} from 'data/redux/watch/saga';
import type {Databases} from 'data/sqlite/openDatabases';
import type {Match} from 'features/matches';
import type {Team} from 'features/scoring';
import type {Frame} from 'features/watch';
import type {AppServices} from 'services';
import {createFakeLocale} from 'test/fakes/fakeLocale';
import {createFakeWatchLink} from 'test/fakes/fakeWatchLink';
import {
  createFakeWatchDisk,
  createFakeWearServices,
} from 'test/fakes/fakeWearServices';

import {createWatchController} from '../../wear/src/session/watchController';

const RALLY_DURATION_MS = 1000;
const TICK_INTERVAL_MS = 15_000;

type Packet = {destination: 'phone' | 'watch'; frame: Frame};

/** The devices' timers and `Date.now` then advance only through `jest.advanceTimersByTime`. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** The phone's store and watch saga, without the other sagas. */
async function launchPhone(databases: Databases) {
  const link = createFakeWatchLink();
  const services: Partial<AppServices> = {
    watchLink: link,
    locale: createFakeLocale(),
  };
  const context = {...databases, services: services as AppServices};
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(recordsApi.middleware, sagaMiddleware),
  });
  const dispatch: AppDispatch = store.dispatch;
  await dispatch(loadLiveMatch());
  await dispatch(playersApi.endpoints.listPlayers.initiate());
  const task = sagaMiddleware.run(runWatchSaga, {...context, dispatch});
  return {dispatch, getState: store.getState, link, task};
}

async function launchWatch(
  disk: ReturnType<typeof createFakeWatchDisk>,
  watchMatches: Map<string, Match>,
) {
  const services = createFakeWearServices(disk);
  const controller = createWatchController(services);
  controller.subscribe(() => {
    const match = controller.getState().session.openMatch?.match;
    if (match) {
      watchMatches.set(match.id, match);
    }
  });
  await flushPromises();
  return {...services, controller};
}

/** A phone and a watch, out of range at first. A sent frame waits in `packets` until it is delivered. */
export async function createLinkedDevices(
  databases: Databases,
  disk = createFakeWatchDisk(),
) {
  const packets: Packet[] = [];
  const watchMatches = new Map<string, Match>();
  let isInRange = false;

  function connectDevice(source: Packet['destination']) {
    const destination = source === 'phone' ? 'watch' : 'phone';
    devices[source].link.sentFrames.subscribe(frame => {
      if (isInRange || frame.delivery !== 'immediate') {
        packets.push({destination, frame});
      }
    });
    devices[source].link.setStatus(isInRange ? 'reachable' : 'unreachable');
    return flushPromises();
  }

  const devices = {
    packets,
    /** The last state of each match that the watch has opened. */
    watchMatches,
    phone: await launchPhone(databases),
    watch: await launchWatch(disk, watchMatches),
    getSession: () => devices.watch.controller.getState().session,
    getLiveMatch: () => devices.phone.getState().liveMatch.match,

    async restartPhone() {
      devices.phone.task.cancel();
      devices.phone = await launchPhone(databases);
      await connectDevice('phone');
    },
    async restartWatch() {
      devices.watch = await launchWatch(disk, watchMatches);
      await connectDevice('watch');
    },
    async setInRange(value: boolean) {
      isInRange = value;
      for (const {link} of [devices.phone, devices.watch]) {
        link.setStatus(isInRange ? 'reachable' : 'unreachable');
      }
      await flushPromises();
    },
    async deliverPacket({destination, frame}: Packet) {
      devices[destination].link.receiveFrame(frame.text);
      await flushPromises();
    },
    /** Delivers in order, including the answers, until no frame is left. */
    async deliverAll() {
      await flushPromises();
      for (let packet = packets.shift(); packet; packet = packets.shift()) {
        await devices.deliverPacket(packet);
      }
    },
    async reconnect() {
      await devices.setInRange(true);
      await devices.deliverAll();
    },
    async advanceTicks(tickCount: number) {
      jest.advanceTimersByTime(tickCount * TICK_INTERVAL_MS);
      devices.watch.emitTick();
      await flushPromises();
    },
    /** Taps the watch for each winner in `winners`, such as 'AAB'. */
    async tapRallies(winners: string) {
      for (const winner of winners) {
        jest.advanceTimersByTime(RALLY_DURATION_MS);
        await devices.watch.controller.recordRally(winner as Team);
      }
      await flushPromises();
    },
  };
  await connectDevice('phone');
  await connectDevice('watch');
  return devices;
}

export type LinkedDevices = Awaited<ReturnType<typeof createLinkedDevices>>;
