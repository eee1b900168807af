import {format} from 'date-fns/format';

import {showNotice} from 'data/redux/notice/slice';
import {invalidateRecords} from 'data/redux/recordsApi';
import {refreshRecords} from 'data/redux/sync/refreshRecords';
import {syncLock} from 'data/redux/sync/thunks';
import type {AppThunk} from 'data/redux/types';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  type Backup,
  type BackupOptions,
  type BackupRefusal,
  type ImportCounts,
} from 'features/backup';
import {translate} from 'i18n';
import {exportBackup, importBackup, previewImport} from 'repositories/backup';
import {listCrews} from 'repositories/crews';
import {updateSyncState} from 'repositories/syncState';

import {createMatchesCsv} from './matchesCsv';

type ImportPreview = {backup: Backup; counts: ImportCounts};
export type PickedBackup = ImportPreview | {refusal: BackupRefusal};

function createFileName(kind: string, extension: string): string {
  return `rallycall-${kind}-${format(Date.now(), 'yyyy-MM-dd')}.${extension}`;
}

/** Resolves with false when no file was saved. */
export function saveBackupFile(
  options: BackupOptions,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, context) => {
    const {database, services} = context;
    const createdAt = Date.now();
    const crewIds = (await listCrews(database)).map(crew => crew.id);
    const text = await syncLock.runExclusive(() =>
      exportBackup(context, options, createdAt),
    );
    if (text.length > MAX_BACKUP_BYTE_COUNT) {
      const message = translate('backup.save.tooLarge', {
        megabytes: MAX_BACKUP_MEGABYTES,
      });
      dispatch(showNotice({text: message, tone: 'error'}));
      return false;
    }
    const name = createFileName('backup', 'json');
    const mimeType = 'application/json';
    const isSaved = await services.files.saveFile({name, mimeType, text});
    if (isSaved) {
      await updateSyncState(database, {
        lastBackupAt: createdAt,
        ...(options.hasCrewAccess && {backedUpCrewIds: crewIds}),
      });
      dispatch(invalidateRecords(['sync']));
      dispatch(
        showNotice({text: translate('backup.save.done'), tone: 'success'}),
      );
    }
    return isSaved;
  };
}

export function saveMatchesCsv(): AppThunk {
  return async (dispatch, _getState, {database, services}) => {
    const isSaved = await services.files.saveFile({
      name: createFileName('matches', 'csv'),
      mimeType: 'text/csv',
      text: await createMatchesCsv(database),
    });
    if (isSaved) {
      dispatch(
        showNotice({text: translate('backup.csv.done'), tone: 'success'}),
      );
    }
  };
}

/** Validates the whole file and changes no record. Resolves with null when the user cancels. */
export function pickBackupFile(): AppThunk<Promise<PickedBackup | null>> {
  return async (_dispatch, _getState, context) => {
    const file = await context.services.files.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (file.type === 'cancelled') {
      return null;
    }
    if (file.type === 'tooLarge') {
      return {refusal: 'tooLarge'};
    }
    const result = parseBackup(file.text);
    if ('refusal' in result) {
      return result;
    }
    const counts = await syncLock.runExclusive(() =>
      previewImport(context, result.backup),
    );
    return {...result, counts};
  };
}

export function importBackupFile(backup: Backup): AppThunk {
  return async (dispatch, _getState, context) => {
    await syncLock.runExclusive(() => importBackup(context, backup));
    await dispatch(
      refreshRecords(new Set(backup.entries.map(entry => entry.type))),
    );
    dispatch(
      showNotice({text: translate('backup.import.done'), tone: 'success'}),
    );
  };
}
