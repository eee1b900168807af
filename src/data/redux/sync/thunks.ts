import {Mutex} from 'async-mutex';

import {unpairDisplay} from 'data/redux/display/slice';
import {showNotice} from 'data/redux/notice/slice';
import {invalidateRecords, RECORD_TAGS} from 'data/redux/recordsApi';
import {resetUserState} from 'data/redux/resetUserState';
import type {AppThunk} from 'data/redux/types';
import {changeWatchState} from 'data/redux/watch/slice';
import type {Entry, SyncStatus} from 'features/sync';
import {formatNumber, translate} from 'i18n';
import {eraseCrewData} from 'repositories/crewAccess';
import {saveCrewsMuted} from 'repositories/crewPreferences';
import {eraseDatabases} from 'repositories/eraseData';
import {saveLeaderboardOptIn} from 'repositories/leaderboards';
import {
  getSyncState,
  updateSyncState,
  type SyncState,
} from 'repositories/syncState';

import {eraseCloud, syncWithCloud} from './cloud';
import type {DownloadListener} from './download';
import {refreshRecords} from './refreshRecords';
import {
  finishSync,
  reportSyncProgress,
  requestSync,
  setStoredState,
} from './slice';

/** Sync, backup and erase each claim or delete revisions, so only one runs at a time. */
export const syncLock = new Mutex();

function loadStoredState(): AppThunk {
  return async (dispatch, _getState, {database}) => {
    dispatch(setStoredState(await getSyncState(database)));
  };
}

function syncAndRefresh(
  damagedFileNames: Set<string>,
): AppThunk<Promise<SyncStatus>> {
  return async (dispatch, getState, context) => {
    const isRestore = !(await getSyncState(context.database)).lastSyncedAt;
    const changedTypes = new Set<Entry['type']>();
    let matchCount = 0;
    try {
      const listener: DownloadListener = {
        onProgress(ratio) {
          const percent = isRestore ? Math.floor(ratio * 100) : null;
          const {isSyncing, restorePercent} = getState().sync;
          if (!isSyncing || restorePercent !== percent) {
            dispatch(reportSyncProgress(percent));
          }
        },
        onRecordChange({type, value}) {
          changedTypes.add(type);
          matchCount += type === 'match' && value ? 1 : 0;
        },
      };
      return await syncWithCloud(context, listener, damagedFileNames);
    } finally {
      await dispatch(refreshRecords(changedTypes));
      await dispatch(loadStoredState());
      if (isRestore && matchCount > 0) {
        const text = translate('sync.restored', {
          count: matchCount,
          number: formatNumber(matchCount),
        });
        dispatch(showNotice({text, tone: 'success'}));
      }
    }
  };
}

/** Never rejects: a failure becomes the status. */
export function runSync(
  damagedFileNames: Set<string>,
): AppThunk<Promise<SyncStatus>> {
  return dispatch =>
    syncLock.runExclusive(async () => {
      const status = await dispatch(syncAndRefresh(damagedFileNames)).catch(
        (): SyncStatus => 'failed',
      );
      dispatch(finishSync(status));
      return status;
    });
}

/** A sync that the user asked for, so it shows even when nothing has changed. */
export function syncNow(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(reportSyncProgress(getState().sync.restorePercent));
    dispatch(requestSync());
  };
}

function changeSyncState(changes: Partial<SyncState>): AppThunk {
  return async (dispatch, _getState, {database}) => {
    await updateSyncState(database, changes);
    await dispatch(loadStoredState());
    dispatch(syncNow());
  };
}

export function setSyncEnabled(isEnabled: boolean): AppThunk {
  return changeSyncState({isEnabled});
}

/** Answers a `SyncQuestion`: merges this device's records with the signed-in account. */
export function acceptCloudAccount(): AppThunk {
  return changeSyncState({accountLink: null, lastSyncedAt: null});
}

export function signInToCloud(): AppThunk {
  return async (dispatch, _getState, {services}) => {
    // The account must not change in the middle of a sync.
    await syncLock.runExclusive(() => services.syncStore.signIn());
    dispatch(syncNow());
  };
}

export type EraseScope = 'device' | 'everywhere';

/** When the cloud cannot be erased, it rejects before anything local is deleted. */
export function eraseAllData(scope: EraseScope): AppThunk {
  return (dispatch, getState, context) =>
    syncLock.runExclusive(async () => {
      const {database, services} = context;
      if (scope === 'everywhere') {
        await eraseCloud(services.syncStore);
      }
      await eraseCrewData(database, services);
      await saveCrewsMuted(services.keyValueStorage, false);
      await saveLeaderboardOptIn(services.keyValueStorage, false);
      const {isEnabled} = await getSyncState(database);
      // With sync on, the cloud's records would return at once.
      await eraseDatabases(context, {
        isSyncEnabled: isEnabled && scope === 'everywhere',
      });
      // The reset alone would leave the display's socket open.
      dispatch(unpairDisplay());
      // The watch link reports its status only when that changes.
      const {status} = getState().watch;
      dispatch(resetUserState());
      dispatch(changeWatchState({status}));
      dispatch(invalidateRecords([...RECORD_TAGS]));
      dispatch(requestSync());
    });
}
