import {useState} from 'react';

import {
  useGetBackupSummaryQuery,
  type BackupSummary,
} from 'data/redux/backup/queries';
import {
  importBackupFile,
  pickBackupFile,
  saveBackupFile,
  saveMatchesCsv,
  type PickedBackup,
} from 'data/redux/backup/thunks';
import {showNotice} from 'data/redux/notice/slice';
import {
  eraseAllData,
  setSyncEnabled,
  signInToCloud,
  type EraseScope,
} from 'data/redux/sync/thunks';
import type {Backup, BackupOptions} from 'features/backup';
import {useCommand} from 'hooks/useCommand';
import {useServices} from 'hooks/useServices';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {getProviderName} from 'i18n/syncText';
import {useRouteParams, useStackNavigation} from 'scenes/navigation/routes';

type OpenSheet =
  | {type: 'save'}
  | {type: 'erase'}
  | {type: 'import'; picked: PickedBackup};

export type BackupViewModel = {
  /** Undefined while it loads. */
  summary: BackupSummary | undefined;
  providerName: string;
  isSyncEnabled: boolean;
  canChangeAccount: boolean;
  sheet: OpenSheet | null;
  isBusy: boolean;
  isPicking: boolean;
  openSheet(type: 'save' | 'erase'): void;
  closeSheet(): void;
  setSyncEnabled(isEnabled: boolean): void;
  changeAccount(): void;
  saveBackup(options: BackupOptions): void;
  pickBackup(): void;
  importBackup(backup: Backup): void;
  exportCsv(): void;
  eraseData(scope: EraseScope): void;
};

export function useBackupViewModel(): BackupViewModel {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {provider} = useServices().syncStore;
  const status = useAppSelector(state => state.sync.status);
  const {isRunning, runCommand} = useCommand();
  const pickCommand = useCommand();
  const accountCommand = useCommand();
  const [sheet, setSheet] = useState<OpenSheet | null>(
    useRouteParams<'Backup'>()?.shouldOpenSave ? {type: 'save'} : null,
  );
  const isSyncEnabled = useAppSelector(state => state.sync.isEnabled);

  return {
    summary: useGetBackupSummaryQuery().data,
    providerName: getProviderName(provider),
    isSyncEnabled,
    canChangeAccount:
      provider === 'googleDrive' && isSyncEnabled && status !== 'signedOut',
    sheet,
    isBusy: isRunning,
    isPicking: pickCommand.isRunning,
    openSheet: type => setSheet({type}),
    closeSheet: () => setSheet(null),
    setSyncEnabled: isEnabled =>
      accountCommand.runCommand(() => dispatch(setSyncEnabled(isEnabled))),
    changeAccount: () =>
      accountCommand.runCommand(
        () => dispatch(signInToCloud()),
        'sync.signInFailed',
      ),
    saveBackup: options =>
      runCommand(async () => {
        if (await dispatch(saveBackupFile(options))) {
          setSheet(null);
        }
      }, 'backup.save.failed'),
    pickBackup: () =>
      pickCommand.runCommand(async () => {
        const picked = await dispatch(pickBackupFile());
        if (picked) {
          setSheet({type: 'import', picked});
        }
      }, 'backup.import.pickFailed'),
    importBackup: backup =>
      runCommand(async () => {
        await dispatch(importBackupFile(backup));
        setSheet(null);
      }, 'backup.import.failed'),
    exportCsv: () =>
      runCommand(() => dispatch(saveMatchesCsv()), 'backup.save.failed'),
    eraseData: scope =>
      runCommand(async () => {
        await dispatch(eraseAllData(scope));
        setSheet(null);
        navigation.popTo('Tabs', {tab: 'home'});
        dispatch(
          showNotice({text: translate('backup.erase.done'), tone: 'success'}),
        );
      }, `backup.erase.failed.${scope}`),
  };
}
