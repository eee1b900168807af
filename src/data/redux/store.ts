import {configureStore, type Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import createSagaMiddleware from 'redux-saga';

import {NewerSchemaError} from 'data/sqlite/migrate';
import {openDatabases} from 'data/sqlite/openDatabases';
import {resolveLocale, setLocale, type LanguagePreference} from 'i18n';
import type {AppServices} from 'services';
import type {DeviceLocale} from 'services/locale';

import {loadLiveMatch} from './liveMatch/thunks';
import {playersApi} from './players/queries';
import {recordsApi} from './recordsApi';
import {PERSISTED_SLICES, rootReducer} from './rootReducer';
import {SAGAS} from './sagas';
import type {AppContext, AppDispatch, RootState} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export type AppRuntime = {
  store: AppStore;
  /** Ends the sagas and closes the databases. */
  stopRuntime(): Promise<void>;
};

export function isNewerSchemaError(error: unknown): boolean {
  return error instanceof NewerSchemaError;
}

/** Subscribes before any component does, so the locale changes before the scenes render again. */
function followLanguageSetting(store: AppStore, locale: DeviceLocale): void {
  let appliedLanguage: LanguagePreference | undefined;
  function applyLanguage(): void {
    const {language} = store.getState().settings;
    if (language !== appliedLanguage) {
      appliedLanguage = language;
      setLocale(resolveLocale(language, locale.getLanguageTags()));
    }
  }
  applyLanguage();
  store.subscribe(applyLanguage);
}

/** Opens the databases, restores the persisted slices and the live match, and starts the sagas. */
export async function startRuntime(services: AppServices): Promise<AppRuntime> {
  const context: AppContext = {
    ...(await openDatabases(services.databaseFiles)),
    services,
  };
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'rallycall',
        version: 1,
        storage: services.keyValueStorage,
        whitelist: PERSISTED_SLICES,
        // A field added by a later release keeps its default.
        stateReconciler: autoMergeLevel2,
        // After the default timeout, defaults would overwrite the stored values.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk every cached page on each tap.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(recordsApi.middleware, sagaMiddleware),
  });
  const dispatch: AppDispatch = store.dispatch;

  await Promise.all([
    new Promise<void>(resolve => persistStore(store, null, resolve)),
    dispatch(loadLiveMatch()),
    // Nearly every scene shows names, so this subscription lasts as long as the store.
    dispatch(playersApi.endpoints.listPlayers.initiate()).unwrap(),
  ]);
  followLanguageSetting(store, services.locale);
  const tasks = SAGAS.map(saga =>
    sagaMiddleware.run(saga, {...context, dispatch}),
  );

  return {
    store,
    async stopRuntime() {
      tasks.forEach(task => task.cancel());
      dispatch(recordsApi.util.resetApiState());
      await context.database.closeDatabase();
      await context.healthDatabase.closeDatabase();
    },
  };
}
