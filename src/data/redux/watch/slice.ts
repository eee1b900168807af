import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {WatchStatus} from 'services/watchLink';

type WatchState = {
  status: WatchStatus;
  /** True while the watch app uses another protocol version. */
  isIncompatible: boolean;
  /** The live match that was handed over and that the watch has not confirmed. */
  pendingHandoverId: string | null;
  /** The match that the watch last reported as live. It ignores a handover until that one ends. */
  scoringMatchId: string | null;
};

const initialState: WatchState = {
  status: 'unpaired',
  isIncompatible: false,
  pendingHandoverId: null,
  scoringMatchId: null,
};

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    changeWatchState: (
      state,
      {payload}: PayloadAction<Partial<WatchState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsWatchAppInstalled: state =>
      state.status === 'reachable' || state.status === 'unreachable',
    selectIsWatchReachable: state =>
      state.status === 'reachable' && !state.isIncompatible,
  },
});

export const {changeWatchState} = watchSlice.actions;
export const {selectIsWatchAppInstalled, selectIsWatchReachable} =
  watchSlice.selectors;
