import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {
  findByName,
  MY_PLAYER_ID,
  nameSchema,
  normalizeName,
  type Player,
} from 'features/players';
import {listPlayers, savePlayer} from 'repositories/players';
import {createRandomId} from 'services/random';

import {playersApi} from './queries';

/** Resolves once `selectPlayers` returns the stored players. */
export function reloadPlayers(): AppThunk {
  return async dispatch => {
    dispatch(invalidateRecords(['players']));
    await dispatch(
      playersApi.util.getRunningQueryThunk('listPlayers', undefined),
    );
  };
}

/** Resolves with one player per name. An existing player of that name is reused, and restored if removed. */
export function findOrCreatePlayers(
  names: string[],
): AppThunk<Promise<Player[]>> {
  return async (dispatch, _getState, {database}) => {
    const players = await database.runTransaction(async transaction => {
      const knownPlayers = await listPlayers(transaction);
      const namedPlayers: Player[] = [];
      for (const text of names) {
        const name = nameSchema.parse(normalizeName(text));
        const existing = findByName([...namedPlayers, ...knownPlayers], name);
        const player: Player = {
          ...(existing ?? {id: createRandomId(), name, createdAt: Date.now()}),
          isRemoved: false,
        };
        if (!existing || existing.isRemoved) {
          await savePlayer(transaction, player);
        }
        namedPlayers.push(player);
      }
      return namedPlayers;
    });
    await dispatch(reloadPlayers());
    return players;
  };
}

export function setMyName(text: string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const name = nameSchema.parse(normalizeName(text));
    await database.runTransaction(transaction =>
      savePlayer(transaction, {
        id: MY_PLAYER_ID,
        name,
        isRemoved: false,
        createdAt: 0,
      }),
    );
    await dispatch(reloadPlayers());
  };
}
