import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Entitlement} from 'features/subscription';

/** The last entitlement that the store confirmed. It stays while the store is unreachable. */
const initialState: {entitlement: Entitlement} = {entitlement: {tier: 'free'}};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    setEntitlement(state, {payload}: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
  },
});

export const {setEntitlement} = subscriptionSlice.actions;
