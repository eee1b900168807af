import {createSlice} from '@reduxjs/toolkit';

export const watchSettingsSlice = createSlice({
  name: 'watchSettings',
  initialState: {},
  reducers: {},
});
