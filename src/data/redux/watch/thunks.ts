import {saveWatchMeasurements} from 'data/redux/health/thunks';
import {clearLiveMatch, setLiveMatch} from 'data/redux/liveMatch/slice';
import {startDraftMatch} from 'data/redux/liveMatch/thunks';
import {selectPlayers} from 'data/redux/players/selectors';
import {invalidateRecords} from 'data/redux/recordsApi';
import type {AppThunk} from 'data/redux/types';
import type {Transaction} from 'data/sqlite/database';
import type {Match} from 'features/matches';
import {
  decideWatchMessage,
  encodeMessage,
  getMessageMatchId,
  type PhoneDecision,
  type PhoneMessage,
  type Receipt,
  type WatchMessage,
} from 'features/watch';
import {resolveLocale} from 'i18n';
import {
  createMatchRecord,
  deleteMatchRecord,
  saveMatchLog,
} from 'repositories/matches';
import {getMatch} from 'repositories/matchQueries';
import {getPhoneRecord, saveWatchReceipt} from 'repositories/watchReceipts';

import {pickPlayerNames, selectWatchPreferences} from './selectors';
import {changeWatchState, selectIsWatchAppInstalled} from './slice';

export function sendToWatch(message: PhoneMessage): AppThunk<void> {
  return (_dispatch, _getState, {services}) =>
    encodeMessage(message).forEach(frame =>
      services.watchLink.sendFrame(frame),
    );
}

export function sendWatchSettings(): AppThunk<void> {
  return (dispatch, getState, {services}) => {
    // On Android the settings leave the app even when no watch is there to read them.
    if (!selectIsWatchAppInstalled(getState())) {
      return;
    }
    const preferences = selectWatchPreferences(getState());
    const {language} = resolveLocale(
      preferences.language,
      services.locale.getLanguageTags(),
    );
    dispatch(
      sendToWatch({type: 'settings', settings: {...preferences, language}}),
    );
  };
}

/** The watch saga sends the handover once the match is live. */
export function startMatchOnWatch(): AppThunk {
  return async (dispatch, _getState, {services}) => {
    await dispatch(startDraftMatch('watch'));
    services.watchLink.launchWatchApp();
  };
}

/** Sends the live match if it is the watch's to score and no snapshot of it has arrived. */
export function sendPendingHandover(): AppThunk {
  return async (dispatch, getState, {database}) => {
    const liveMatch = getState().liveMatch.match;
    const record =
      liveMatch?.writer === 'watch'
        ? await database.runTransaction(transaction =>
            getPhoneRecord(transaction, liveMatch.id),
          )
        : null;
    const match = record?.revision === 0 ? record.match : null;
    dispatch(changeWatchState({pendingHandoverId: match?.id ?? null}));
    if (match?.writer === 'watch') {
      const {teamA, teamB} = match.setup;
      const playerNames = pickPlayerNames(selectPlayers(getState()), [
        ...teamA,
        ...teamB,
      ]);
      dispatch(sendToWatch({type: 'handover', match, playerNames}));
    }
  };
}

async function storeWatchMessage(
  transaction: Transaction,
  message: WatchMessage,
): Promise<PhoneDecision & {previousMatch: Match | null}> {
  const matchId = getMessageMatchId(message);
  const record = await getPhoneRecord(transaction, matchId);
  const decision = decideWatchMessage(record, message);
  const {change, receipt, shouldSaveMeasurements} = decision;
  if (change.type === 'save') {
    const writeMatch = record.match ? saveMatchLog : createMatchRecord;
    await writeMatch(transaction, change.match);
  } else if (change.type === 'delete' && record.match) {
    await deleteMatchRecord(transaction, matchId);
  }
  await saveWatchReceipt(transaction, matchId, {
    revision: receipt.revision,
    isClosed: receipt.status === 'closed' && !shouldSaveMeasurements,
  });
  return {...decision, previousMatch: record.match};
}

function showWatchMatch(
  match: Match,
  previousMatch: Match | null,
): AppThunk<void> {
  return (dispatch, getState) => {
    const liveMatch = getState().liveMatch.match;
    const isLive = match.status === 'live';
    if (liveMatch ? liveMatch.id === match.id : isLive) {
      dispatch(setLiveMatch(match));
    }
    if (!isLive || (previousMatch && previousMatch.status !== 'live')) {
      dispatch(invalidateRecords(['matches']));
    }
    if (!isLive) {
      dispatch(clearLiveMatch(match.id));
    }
  };
}

function trackWatchActivity(
  message: WatchMessage,
  {matchId, status}: Receipt,
): AppThunk<void> {
  return (dispatch, getState) => {
    const {pendingHandoverId, scoringMatchId} = getState().watch;
    if (pendingHandoverId === matchId) {
      dispatch(changeWatchState({pendingHandoverId: null}));
    }
    if (
      status === 'open' &&
      message.type === 'snapshot' &&
      message.match.status === 'live'
    ) {
      dispatch(changeWatchState({scoringMatchId: matchId}));
    } else if (scoringMatchId === matchId) {
      dispatch(changeWatchState({scoringMatchId: null}));
    }
  };
}

/** Sends the receipt only after every write has succeeded, and rejects otherwise. */
export function receiveWatchMessage(message: WatchMessage): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const {change, receipt, shouldSaveMeasurements, previousMatch} =
      await database.runTransaction(transaction =>
        storeWatchMessage(transaction, message),
      );
    const {matchId, revision} = receipt;
    if (change.type === 'save') {
      dispatch(showWatchMatch(change.match, previousMatch));
    } else if (change.type === 'delete') {
      dispatch(clearLiveMatch(matchId));
      dispatch(invalidateRecords(['matches']));
    }
    if (message.type === 'result' && shouldSaveMeasurements) {
      await dispatch(saveWatchMeasurements(matchId, message.measurements));
      await saveWatchReceipt(database, matchId, {revision, isClosed: true});
    }
    dispatch(trackWatchActivity(message, receipt));
    dispatch(sendToWatch(receipt));
  };
}

/** Makes the phone the writer of a live match, from its last stored score on. */
export function takeOverMatch(matchId: string): AppThunk {
  return async (dispatch, _getState, {database}) => {
    const match = await database.runTransaction(async transaction => {
      const stored = await getMatch(transaction, matchId);
      // The watch may have ended the match while the user was confirming.
      if (stored?.status !== 'live') {
        return null;
      }
      const takenOver: Match = {...stored, writer: 'phone'};
      await saveMatchLog(transaction, takenOver);
      return takenOver;
    });
    if (match) {
      dispatch(setLiveMatch(match));
    }
  };
}
