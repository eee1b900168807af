import {createSlice} from '@reduxjs/toolkit';

export const displaySlice = createSlice({
  name: 'display',
  initialState: {},
  reducers: {},
});
