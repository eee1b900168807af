import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {SyncStatus} from 'features/sync';

type SyncSliceState = {
  /** Null until the first sync since launch has ended. */
  status: SyncStatus | null;
  isEnabled: boolean;
  lastSyncedAt: number | null;
  /** A background check that finds nothing to download leaves it false. */
  isSyncing: boolean;
  /** From 0 to 100 while the first sync with an account downloads; otherwise null. */
  restorePercent: number | null;
};

type StoredState = Pick<SyncSliceState, 'isEnabled' | 'lastSyncedAt'>;

const initialState: SyncSliceState = {
  status: null,
  isEnabled: true,
  lastSyncedAt: null,
  isSyncing: false,
  restorePercent: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    reportSyncProgress(state, {payload}: PayloadAction<number | null>) {
      state.isSyncing = true;
      state.restorePercent = payload;
    },
    setStoredState(state, {payload}: PayloadAction<StoredState>) {
      state.isEnabled = payload.isEnabled;
      state.lastSyncedAt = payload.lastSyncedAt;
    },
    finishSync(state, {payload}: PayloadAction<SyncStatus>) {
      state.status = payload;
      state.isSyncing = false;
      state.restorePercent = null;
    },
  },
});

export const {reportSyncProgress, setStoredState, finishSync} =
  syncSlice.actions;

/** Makes the saga sync without its usual delay. */
export const requestSync = createAction('sync/request');
