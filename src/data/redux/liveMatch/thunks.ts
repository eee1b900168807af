import {selectPlayers} from 'data/redux/players/selectors';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import {
  abandonMatch,
  appendAction,
  createMatch,
  isDoubleTap,
  undoLastAction,
  type Match,
} from 'features/matches';
import {
  createSetupFromDraft,
  dropUnavailablePlayers,
  getLineup,
  resolveLineup,
} from 'features/players';
import type {MatchAction, MatchSetup, Team} from 'features/scoring';
import {createMatchRecord, saveMatchLog} from 'repositories/matches';
import {getLiveMatch} from 'repositories/matchQueries';
import {createRandomId} from 'services/random';

import {
  clearLiveMatch,
  reportSaveFailure,
  reportSaveSuccess,
  setLiveMatch,
} from './slice';

/** Replaces the live match in the store with the stored one. */
export function loadLiveMatch(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(setLiveMatch(await getLiveMatch(database)));
  };
}

/** Never rejects: a failure sets `hasSaveFailed`, and the saga retries. */
export function saveLiveMatch(): AppThunk {
  return async (dispatch, getState, {database}) => {
    const {match} = getState().liveMatch;
    if (!match) {
      return;
    }
    try {
      await database.runTransaction(transaction =>
        saveMatchLog(transaction, match),
      );
    } catch {
      dispatch(reportSaveFailure());
      return;
    }
    if (getState().liveMatch.hasSaveFailed) {
      dispatch(reportSaveSuccess());
    }
    // An undo during the write has replaced `match`, which is then live again.
    if (match.status !== 'live' && getState().liveMatch.match === match) {
      dispatch(invalidateRecords(['matches']));
      dispatch(clearLiveMatch(match.id));
    }
  };
}

/** Shows the change at once, then stores it. Only the writer of a match may change it. */
function changeLiveMatch(getNextMatch: (match: Match) => Match): AppThunk {
  return async (dispatch, getState) => {
    const {match} = getState().liveMatch;
    const nextMatch = match?.writer === 'phone' ? getNextMatch(match) : match;
    if (nextMatch !== match) {
      dispatch(setLiveMatch(nextMatch));
      await dispatch(saveLiveMatch());
    }
  };
}

export function recordRally(winner: Team): AppThunk {
  return changeLiveMatch(match => {
    const timestampMs = Date.now();
    return isDoubleTap(match, winner, timestampMs)
      ? match
      : appendAction(match, {type: 'rally', winner}, timestampMs);
  });
}

export function recordCorrection(action: MatchAction): AppThunk {
  return changeLiveMatch(match => appendAction(match, action, Date.now()));
}

export function undoLiveAction(): AppThunk {
  return changeLiveMatch(undoLastAction);
}

export function saveAsUnfinished(): AppThunk {
  return changeLiveMatch(match => abandonMatch(match, Date.now()));
}

function assertNoLiveMatch(liveMatch: Match | null): void {
  if (liveMatch) {
    throw new Error(`Match ${liveMatch.id} is still live`);
  }
}

/** Creates a match with the setup that `createSetup` returns for its id. */
function startMatch(
  createSetup: (matchId: string) => MatchSetup,
  options: Pick<Match, 'courtId' | 'source'>,
): AppThunk<Promise<Match>> {
  return async (dispatch, getState, {database}) => {
    assertNoLiveMatch(getState().liveMatch.match);
    const id = createRandomId();
    const match = createMatch({
      ...options,
      id,
      setup: createSetup(id),
      startedAt: Date.now(),
    });
    await database.runTransaction(transaction =>
      createMatchRecord(transaction, match),
    );
    dispatch(setLiveMatch(match));
    return match;
  };
}

/** Starts the match of the Match Setup draft. `source` is the device that scores it. */
export function startDraftMatch(
  source: 'phone' | 'watch',
): AppThunk<Promise<Match>> {
  return (dispatch, getState) => {
    const state = getState();
    const draft = dropUnavailablePlayers(
      state.matchSetup,
      selectPlayers(state),
    );
    return dispatch(
      startMatch(matchId => createSetupFromDraft(draft, matchId), {
        courtId: draft.courtId,
        source,
      }),
    );
  };
}

export function startRematch({
  setup,
  courtId,
}: Match): AppThunk<Promise<Match>> {
  return startMatch(
    matchId => ({...setup, ...resolveLineup(getLineup(setup), matchId)}),
    {courtId, source: 'phone'},
  );
}

/** Makes an ended match live on the phone. A finished one loses its match point. */
export function reopenMatch(match: Match): AppThunk {
  return async (dispatch, getState, {database}) => {
    assertNoLiveMatch(getState().liveMatch.match);
    const reopened: Match = {
      ...(match.status === 'finished' ? undoLastAction(match) : match),
      status: 'live',
      endedAt: null,
      writer: 'phone',
    };
    await database.runTransaction(transaction =>
      saveMatchLog(transaction, reopened),
    );
    dispatch(setLiveMatch(reopened));
    dispatch(invalidateRecords(['matches']));
  };
}
