import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';

import {
  mergeEventRecords,
  subtractEventRecords,
  type EventRecords,
} from 'features/events';

type RunningEventState = {
  /** The changed records that are shown but not stored yet, by event id. */
  unsavedRecords: Partial<Record<string, EventRecords>>;
  hasSaveFailed: boolean;
};

type RecordsAction = PayloadAction<{eventId: string; records: EventRecords}>;

const initialState: RunningEventState = {
  unsavedRecords: {},
  hasSaveFailed: false,
};

export const runningEventSlice = createSlice({
  name: 'runningEvent',
  initialState,
  reducers: {
    addUnsavedRecords(state, {payload: {eventId, records}}: RecordsAction) {
      state.unsavedRecords[eventId] = mergeEventRecords(
        getOriginalRecords(state, eventId),
        records,
      );
    },
    /** A record that changed again during the write stays unsaved. */
    markRecordsSaved(state, {payload: {eventId, records}}: RecordsAction) {
      const remaining = subtractEventRecords(
        getOriginalRecords(state, eventId),
        records,
      );
      state.hasSaveFailed = false;
      if (remaining) {
        state.unsavedRecords[eventId] = remaining;
      } else {
        delete state.unsavedRecords[eventId];
      }
    },
    discardUnsavedRecords(state, {payload: eventId}: PayloadAction<string>) {
      delete state.unsavedRecords[eventId];
      state.hasSaveFailed &&= Object.keys(state.unsavedRecords).length > 0;
    },
    reportEventSaveFailure(state) {
      state.hasSaveFailed = true;
    },
  },
});

/** Records are compared by identity, which Immer's drafts hide. */
function getOriginalRecords(
  state: RunningEventState,
  eventId: string,
): EventRecords {
  return original(state)?.unsavedRecords[eventId] ?? {games: []};
}

export const {
  addUnsavedRecords,
  markRecordsSaved,
  discardUnsavedRecords,
  reportEventSaveFailure,
} = runningEventSlice.actions;
