import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Match} from 'features/matches';

type LiveMatchState = {
  /** The match in play. An ended match stays here until it is stored. */
  match: Match | null;
  hasSaveFailed: boolean;
};

const initialState: LiveMatchState = {match: null, hasSaveFailed: false};

export const liveMatchSlice = createSlice({
  name: 'liveMatch',
  initialState,
  reducers: {
    setLiveMatch(state, {payload}: PayloadAction<Match | null>) {
      state.match = payload;
    },
    /** The payload is the id of the match; another live match stays. */
    clearLiveMatch: (state, {payload}: PayloadAction<string>) =>
      state.match?.id === payload ? initialState : state,
    reportSaveFailure(state) {
      state.hasSaveFailed = true;
    },
    reportSaveSuccess(state) {
      state.hasSaveFailed = false;
    },
  },
});

export const {
  setLiveMatch,
  clearLiveMatch,
  reportSaveFailure,
  reportSaveSuccess,
} = liveMatchSlice.actions;
