import {createSlice} from '@reduxjs/toolkit';

export const crewsSlice = createSlice({
  name: 'crews',
  initialState: {},
  reducers: {},
});
