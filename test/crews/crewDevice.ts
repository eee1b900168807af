import {configureStore} from '@reduxjs/toolkit';
import {setTimeout as sleep} from 'node:timers/promises';
import createSagaMiddleware from 'redux-saga';

import {
  createCrew,
  createCrewKey,
  joinCrew,
} from 'data/redux/crews/membershipThunks';
import {postMessage} from 'data/redux/crews/postThunks';
import {runCrewsSaga} from 'data/redux/crews/saga';
import {rootReducer} from 'data/redux/rootReducer';
import type {AppContext} from 'data/redux/types';
import {openDatabases} from 'data/sqlite/openDatabases';
import type {CrewInvite} from 'features/crewProtocol';
import type {PhotoData} from 'features/crews';
import {listOutboxEntries} from 'repositories/crewOutbox';
import {listPosts} from 'repositories/crewPostQueries';
import {listCrews} from 'repositories/crews';

import type {CrewServices} from './nodeClient';

const WAIT_TIMEOUT_MS = 20_000;

/** Repeats `assert` until it stops throwing. */
export async function waitUntil(assert: () => unknown): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      await assert();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(20);
    }
  }
}

/** The app's store, crew saga and databases without its scenes. Its helpers act on the device's first crew. */
export async function startCrewDevice(services: CrewServices) {
  const databases = await openDatabases(services.databaseFiles);
  const context = {...databases, services} as unknown as AppContext;
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: context}}).concat(
        sagaMiddleware,
      ),
  });
  const {dispatch} = store;
  const {database} = databases;
  const task = sagaMiddleware.run(runCrewsSaga, {...context, dispatch});
  const getCrew = async () => (await listCrews(database))[0];
  const getPosts = async () =>
    (await listPosts(database, (await getCrew()).id, {limit: 1000})).reverse();
  const waitForConnection = (status = 'connected') =>
    waitUntil(() => expect(store.getState().crews.connection).toBe(status));

  return {
    services,
    dispatch,
    database,
    stopSaga: () => task.cancel(),
    getCrew,
    getPosts,
    waitForConnection,
    listOutbox: () => listOutboxEntries(services.keyValueStorage),
    getNoticeText: () => store.getState().notice.current?.text,
    async createCrew(
      name: string,
      memberName: string,
      photo: PhotoData | null = null,
    ) {
      await dispatch(createCrew(createCrewKey(), {name, memberName, photo}));
      await waitForConnection();
    },
    async joinCrew(invite: CrewInvite, memberName: string) {
      await dispatch(joinCrew(invite, memberName));
      await waitForConnection();
    },
    async getInvite(): Promise<CrewInvite> {
      const {id, key, inviteToken} = await getCrew();
      return {crewId: id, crewKey: key, inviteToken: inviteToken ?? ''};
    },
    async postTexts(...texts: string[]) {
      for (const text of texts) {
        await dispatch(postMessage((await getCrew()).id, text));
      }
    },
    waitForTexts: (expectedTexts: string[]) =>
      waitUntil(async () =>
        expect((await getPosts()).map(post => post.content?.text)).toEqual(
          expectedTexts,
        ),
      ),
    async setOnline(isOnline: boolean) {
      services.networkState.setOnline(isOnline);
      await waitForConnection(isOnline ? 'connected' : 'offline');
    },
  };
}

export type CrewDevice = Awaited<ReturnType<typeof startCrewDevice>>;
