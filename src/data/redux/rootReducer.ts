import {combineReducers, type Action} from '@reduxjs/toolkit';

import {badgesSlice} from './badges/slice';
import {eventDraftSlice} from './events/draftSlice';
import {runningEventSlice} from './events/runningEventSlice';
import {watchSlice} from './watch/slice';
import {watchSettingsSlice} from './health/watchSettingsSlice';
import {displaySlice} from './display/slice';
import {crewsSlice} from './crews/slice';
import {syncSlice} from './sync/slice';
import {liveMatchSlice} from './liveMatch/slice';
import {matchSetupSlice} from './matchSetup/slice';
import {noticeSlice} from './notice/slice';
import {recordsApi} from './recordsApi';
import {resetUserState} from './resetUserState';
import {settingsSlice} from './settings/slice';
import {subscriptionSlice} from './subscription/slice';

const combinedReducer = combineReducers({
  badges: badgesSlice.reducer,
  eventDraft: eventDraftSlice.reducer,
  runningEvent: runningEventSlice.reducer,
  watch: watchSlice.reducer,
  watchSettings: watchSettingsSlice.reducer,
  display: displaySlice.reducer,
  crews: crewsSlice.reducer,
  sync: syncSlice.reducer,
  liveMatch: liveMatchSlice.reducer,
  matchSetup: matchSetupSlice.reducer,
  notice: noticeSlice.reducer,
  records: recordsApi.reducer,
  settings: settingsSlice.reducer,
  subscription: subscriptionSlice.reducer,
});

type CombinedState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: CombinedState | undefined,
  action: Action,
): CombinedState {
  if (state && resetUserState.match(action)) {
    const {records, subscription} = state;
    return combinedReducer({records, subscription}, action);
  }
  return combinedReducer(state, action);
}

/** The slices that redux-persist keeps between launches. */
export const PERSISTED_SLICES = [
  'badges',
  'eventDraft',
  'matchSetup',
  'settings',
  'subscription',
  'watchSettings',
];
