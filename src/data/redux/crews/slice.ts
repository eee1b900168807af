import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from 'data/redux/types';

export type ConnectionStatus =
  | 'idle'
  | 'connecting'
  | 'connected'
  | 'offline'
  | 'unreachable';

type CrewsState = {
  connection: ConnectionStatus;
  isForeground: boolean;
  /** The crew whose feed is the focused scene. */
  openCrewId: string | null;
  /** The unsent text of each crew's composer, by crew id. */
  drafts: Record<string, string>;
};

const initialState: CrewsState = {
  connection: 'idle',
  isForeground: true,
  openCrewId: null,
  drafts: {},
};

export const crewsSlice = createSlice({
  name: 'crews',
  initialState,
  reducers: {
    setConnection(state, {payload}: PayloadAction<ConnectionStatus>) {
      state.connection = payload;
    },
    setForeground(state, {payload}: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    setOpenCrew(state, {payload}: PayloadAction<string | null>) {
      state.openCrewId = payload;
    },
    setDraft(state, {payload}: PayloadAction<{crewId: string; text: string}>) {
      state.drafts[payload.crewId] = payload.text;
    },
  },
});

export const {setConnection, setForeground, setOpenCrew, setDraft} =
  crewsSlice.actions;

/** Makes the outbox send now, without waiting for its backoff. */
export const flushOutbox = createAction('crews/flushOutbox');
/** Replaces the connection now, without waiting for its backoff. */
export const reconnectCrews = createAction('crews/reconnect');

/** The crew whose feed the user can see now. */
export function selectVisibleCrewId({crews}: RootState): string | null {
  return crews.isForeground ? crews.openCrewId : null;
}

export function selectConnection({crews}: RootState): ConnectionStatus {
  return crews.connection;
}
