import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {DEFAULT_MATCH_DRAFT, type MatchDraft} from 'features/players';

/** The last choices of Match Setup, kept for the next match. */
export const matchSetupSlice = createSlice({
  name: 'matchSetup',
  initialState: DEFAULT_MATCH_DRAFT,
  reducers: {
    changeMatchDraft: (
      state,
      {payload}: PayloadAction<Partial<MatchDraft>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {changeMatchDraft} = matchSetupSlice.actions;
