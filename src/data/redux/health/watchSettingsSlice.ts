import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Wrist} from 'features/health';

// Most players wear the watch on their free arm, whose motion is no shot.
const initialState: Wrist = {watchArm: 'left', isRacketArm: false};

export const watchSettingsSlice = createSlice({
  name: 'watchSettings',
  initialState,
  reducers: {
    changeWatchSettings: (state, {payload}: PayloadAction<Partial<Wrist>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {changeWatchSettings} = watchSettingsSlice.actions;
