import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {
  appendNames,
  DEFAULT_EVENT_DRAFT,
  type EventDraft,
} from 'features/events';

/** The choices of Event Setup. They outlast the Paywall and a restart. */
export const eventDraftSlice = createSlice({
  name: 'eventDraft',
  initialState: DEFAULT_EVENT_DRAFT,
  reducers: {
    changeEventDraft: (
      state,
      {payload}: PayloadAction<Partial<EventDraft>>,
    ) => ({...state, ...payload}),
    addDraftPlayers(state, {payload}: PayloadAction<string[]>) {
      state.playerNames = appendNames(state.playerNames, payload);
    },
    /** Keeps the sport, type and points for the next event. */
    clearEventDraft: ({sport, type, pointsPerGame}) => ({
      ...DEFAULT_EVENT_DRAFT,
      sport,
      type,
      pointsPerGame,
    }),
  },
});

export const {changeEventDraft, addDraftPlayers, clearEventDraft} =
  eventDraftSlice.actions;
