import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Notice = {text: string; tone: 'success' | 'error'};

const initialState: {current: Notice | null} = {current: null};

/** The short message shown over the current scene. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    showNotice(state, {payload}: PayloadAction<Notice>) {
      state.current = payload;
    },
    dismissNotice(state) {
      state.current = null;
    },
  },
});

export const {showNotice, dismissNotice} = noticeSlice.actions;
