import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from 'data/redux/types';
import {mergeEventRecords, type EventState} from 'features/events';

import {eventsApi} from './queries';

/** The stored records with the unsaved ones on top. Undefined until `getEvent` has loaded; null if there is no such event. */
export const selectEventState = createSelector(
  (state: RootState, eventId: string) =>
    eventsApi.endpoints.getEvent.select(eventId)(state).data,
  (state: RootState, eventId: string) =>
    state.runningEvent.unsavedRecords[eventId],
  (stored, unsaved): EventState | null | undefined =>
    stored && unsaved ? mergeEventRecords(stored, unsaved) : stored,
);
