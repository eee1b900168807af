import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {DisplayAddress, DisplayScore} from 'features/display';

import type {ReceiverEvent} from './scoreReceiver';
import type {SenderStatus} from './scoreSender';

export type ListenerState =
  | {status: 'starting' | 'noNetwork' | 'failed'}
  | {status: 'listening'; code: string};

type DisplayState = {
  /** This phone's link to a second device. */
  pairing: {address: DisplayAddress; status: SenderStatus} | null;
  /** What this phone sends over that link. */
  publishedScore: DisplayScore | null;
  /** The rest is this device as the second device. */
  listener: ListenerState;
  isPhoneConnected: boolean;
  /** Stays after the phone disconnects. */
  receivedScore: DisplayScore | null;
};

const initialState: DisplayState = {
  pairing: null,
  publishedScore: null,
  listener: {status: 'starting'},
  isPhoneConnected: false,
  receivedScore: null,
};

export const displaySlice = createSlice({
  name: 'display',
  initialState,
  reducers: {
    pairDisplay(state, {payload}: PayloadAction<DisplayAddress>) {
      state.pairing = {address: payload, status: 'connecting'};
    },
    unpairDisplay(state) {
      state.pairing = null;
    },
    setSenderStatus(state, {payload}: PayloadAction<SenderStatus>) {
      if (state.pairing) {
        state.pairing.status = payload;
      }
    },
    publishScore(state, {payload}: PayloadAction<DisplayScore | null>) {
      state.publishedScore = payload;
    },
    stopListening(state) {
      state.listener = initialState.listener;
      state.isPhoneConnected = false;
      state.receivedScore = null;
    },
    setListenerState(state, {payload}: PayloadAction<ListenerState>) {
      state.listener = payload;
    },
    applyReceiverEvent(state, {payload}: PayloadAction<ReceiverEvent>) {
      state.isPhoneConnected = payload.type === 'score';
      if (payload.type === 'score') {
        state.receivedScore = payload.score;
      }
    },
  },
});

/** Makes this device the second device, with a new code. */
export const startListening = createAction('display/startListening');

export const {
  pairDisplay,
  unpairDisplay,
  setSenderStatus,
  publishScore,
  stopListening,
  setListenerState,
  applyReceiverEvent,
} = displaySlice.actions;
