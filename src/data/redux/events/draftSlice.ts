import {createSlice} from '@reduxjs/toolkit';

export const eventDraftSlice = createSlice({
  name: 'eventDraft',
  initialState: {},
  reducers: {},
});
