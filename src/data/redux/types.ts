import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {Databases} from 'data/sqlite/openDatabases';
import type {AppServices} from 'services';

import type {rootReducer} from './rootReducer';

/** The extra argument of every thunk and query, and the argument of every saga. */
export type AppContext = Databases & {services: AppServices};

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppContext,
  UnknownAction
>;

/** Sagas get `dispatch` to run thunks, which `put` does not accept in its types. */
export type SagaContext = AppContext & {dispatch: AppDispatch};
