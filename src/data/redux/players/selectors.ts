import {createSelector} from '@reduxjs/toolkit';

import type {Player} from 'features/players';

import {playersApi} from './queries';

/** Includes the user and removed players. The store loads them before the first scene. */
export const selectPlayers = createSelector(
  playersApi.endpoints.listPlayers.select(),
  (query): Player[] => query.data ?? [],
);

export const selectPlayersById = createSelector(
  selectPlayers,
  players => new Map(players.map(player => [player.id, player])),
);
