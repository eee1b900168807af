import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LanguagePreference, Units} from 'i18n';

export type Settings = {
  language: LanguagePreference;
  /** Null follows the device's region. */
  units: Units | null;
  isScoreSpoken: boolean;
  isHapticsEnabled: boolean;
  isSunlightMode: boolean;
};

const initialState: Settings = {
  language: 'device',
  units: null,
  isScoreSpoken: false,
  isHapticsEnabled: true,
  isSunlightMode: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {changeSettings} = settingsSlice.actions;
