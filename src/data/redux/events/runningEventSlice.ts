import {createSlice} from '@reduxjs/toolkit';

export const runningEventSlice = createSlice({
  name: 'runningEvent',
  initialState: {},
  reducers: {},
});
