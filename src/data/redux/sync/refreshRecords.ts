import {badgesApi} from 'data/redux/badges/queries';
import {markBadgesAnnounced} from 'data/redux/badges/slice';
import {clearLiveMatch} from 'data/redux/liveMatch/slice';
import {invalidateRecords, type RecordTag} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import type {Entry} from 'features/sync';
import {getLiveMatch} from 'repositories/matchQueries';

const TAGS_BY_TYPE: Record<Entry['type'], RecordTag[]> = {
  player: ['players'],
  court: ['courts'],
  match: ['matches', 'health'],
  matchShots: ['matches'],
  event: ['events'],
  eventGame: ['events'],
  crew: ['crews', 'posts'],
};

/** Removes the live match from the store when a merge has ended it. */
function clearEndedLiveMatch(): AppThunk {
  return async (dispatch, getState, {database}) => {
    const {match} = getState().liveMatch;
    if (match?.status !== 'live' || (await getLiveMatch(database))) {
      return;
    }
    const current = getState().liveMatch;
    // Otherwise the store is ahead of the database.
    if (current.match === match && !current.hasSaveFailed) {
      dispatch(clearLiveMatch(match.id));
    }
  };
}

/** Reloads what shows records of `types`. The badges that they unlock were celebrated on another device. */
export function refreshRecords(types: Set<Entry['type']>): AppThunk {
  return async (dispatch, getState) => {
    if (types.size === 0) {
      return;
    }
    const hasOwnBadges = getState().badges.unannouncedKeys.length > 0;
    dispatch(invalidateRecords([...types].flatMap(type => TAGS_BY_TYPE[type])));
    await dispatch(clearEndedLiveMatch());
    if (!hasOwnBadges) {
      await dispatch(
        badgesApi.endpoints.listBadges.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
      dispatch(markBadgesAnnounced());
    }
  };
}
