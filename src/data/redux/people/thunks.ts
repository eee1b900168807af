import {saveUnsavedRecords} from 'data/redux/events/thunks';
import {setLiveMatch} from 'data/redux/liveMatch/slice';
import {selectPlayersById} from 'data/redux/players/selectors';
import {reloadPlayers} from 'data/redux/players/thunks';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {replaceMatchPlayer, type MergeConflict} from 'features/people';
import {nameSchema, normalizeName, type Player} from 'features/players';
import {mergePlayerRecords} from 'repositories/playerMerge';
import {savePlayer} from 'repositories/players';

function changePlayer(playerId: string, changes: Partial<Player>): AppThunk {
  return async (dispatch, getState, {database}) => {
    const player = selectPlayersById(getState()).get(playerId);
    if (!player) {
      throw new Error(`No player with playerId ${playerId}`);
    }
    await database.runTransaction(transaction =>
      savePlayer(transaction, {...player, ...changes}),
    );
    await dispatch(reloadPlayers());
  };
}

export function renamePlayer(playerId: string, text: string): AppThunk {
  return changePlayer(playerId, {name: nameSchema.parse(normalizeName(text))});
}

export function removePlayer(playerId: string): AppThunk {
  return changePlayer(playerId, {isRemoved: true});
}

/** Resolves with the conflict that prevented the merge, or with null. */
export function mergePlayers(
  fromId: string,
  toId: string,
): AppThunk<Promise<MergeConflict | null>> {
  return async (dispatch, getState, {database}) => {
    // A later save of a running event's records would bring `fromId` back.
    await dispatch(saveUnsavedRecords());
    if (getState().runningEvent.hasSaveFailed) {
      throw new Error('runningEvent has records that could not be saved');
    }
    const conflict = await database.runTransaction(transaction =>
      mergePlayerRecords(transaction, fromId, toId),
    );
    if (conflict) {
      return conflict;
    }
    // The live match is changed, not reloaded: the store can hold rallies that are not saved yet.
    const {match} = getState().liveMatch;
    if (match) {
      dispatch(setLiveMatch(replaceMatchPlayer(match, fromId, toId)));
    }
    dispatch(invalidateRecords(['matches', 'events']));
    await dispatch(reloadPlayers());
    return null;
  };
}
