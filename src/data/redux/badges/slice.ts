import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {BadgeKey} from 'features/badges';

type BadgesState = {
  /** The badges that were unlocked at the last evaluation; null before the first one. */
  unlockedKeys: BadgeKey[] | null;
  /** Those of `unlockedKeys` that the user has not been told about. */
  unannouncedKeys: BadgeKey[];
};

const initialState: BadgesState = {unlockedKeys: null, unannouncedKeys: []};

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    /** The first evaluation announces nothing: its badges were earned before this installation. */
    setUnlockedBadges(state, {payload: keys}: PayloadAction<BadgeKey[]>) {
      const previousKeys = state.unlockedKeys ?? keys;
      state.unannouncedKeys = keys.filter(
        key =>
          state.unannouncedKeys.includes(key) || !previousKeys.includes(key),
      );
      state.unlockedKeys = keys;
    },
    markBadgesAnnounced(state) {
      state.unannouncedKeys = [];
    },
  },
});

export const {setUnlockedBadges, markBadgesAnnounced} = badgesSlice.actions;
