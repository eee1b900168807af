import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from 'data/redux/types';
import type {PreparedPhoto} from 'features/crews';

type ConnectionStatus =
  | 'idle'
  | 'connecting'
  | 'connected'
  | 'offline'
  | 'unreachable';

type Draft = {text: string; photo: PreparedPhoto | null};

const EMPTY_DRAFT: Draft = {text: '', photo: null};

/** An invite link or a pressed notification. */
type OpenRequest = {link: string} | {crewId: string};

type CrewsState = {
  connection: ConnectionStatus;
  isForeground: boolean;
  /** The crew whose feed is the focused scene. */
  openCrewId: string | null;
  openRequest: OpenRequest | null;
  /** The unsent content of each crew's composer, by crew id. */
  drafts: Record<string, Draft>;
};

const initialState: CrewsState = {
  connection: 'idle',
  isForeground: true,
  openCrewId: null,
  openRequest: null,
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
    setOpenRequest(state, {payload}: PayloadAction<OpenRequest | null>) {
      state.openRequest = payload;
    },
    changeDraft(
      state,
      {payload}: PayloadAction<Partial<Draft> & {crewId: string}>,
    ) {
      const {crewId, ...changes} = payload;
      state.drafts[crewId] = {
        ...EMPTY_DRAFT,
        ...state.drafts[crewId],
        ...changes,
      };
    },
  },
});

export const {
  setConnection,
  setForeground,
  setOpenCrew,
  setOpenRequest,
  changeDraft,
} = crewsSlice.actions;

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

export function selectDraft({crews}: RootState, crewId: string): Draft {
  return crews.drafts[crewId] ?? EMPTY_DRAFT;
}
