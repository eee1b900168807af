import {useState} from 'react';

import {
  acceptCloudAccount,
  setSyncEnabled,
  signInToCloud,
  syncNow,
} from 'data/redux/sync/thunks';
import {
  isSyncOff,
  isSyncQuestion,
  type SyncQuestion,
  type SyncStatus,
} from 'features/sync';
import {useCommand} from 'hooks/useCommand';
import {useServices} from 'hooks/useServices';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {formatDayAndTime, getProviderName} from 'i18n/syncText';

export type SyncAppearance =
  | 'synced'
  | 'syncing'
  | 'restoring'
  | 'off'
  | 'paused'
  | 'update';

type Action = {label: string; onPress(): void};

type SyncStatusViewModel = {
  appearance: SyncAppearance;
  message: string;
  providerName: string;
  restorePercent: number | null;
  /** The way out of a status that needs the user. */
  action: Action | null;
  openQuestion: SyncQuestion | null;
  isBusy: boolean;
  syncNow(): void;
  acceptAccount(): void;
  closeQuestion(): void;
};

function getAppearance(status: SyncStatus): SyncAppearance {
  switch (status) {
    case 'synced':
    case 'damagedFile':
      return 'synced';
    case 'waitingForFiles':
      return 'syncing';
    case 'updateRequired':
      return 'update';
    default:
      return isSyncOff(status) ? 'off' : 'paused';
  }
}

export function useSyncStatusViewModel(): SyncStatusViewModel {
  const dispatch = useAppDispatch();
  const {provider} = useServices().syncStore;
  const sync = useAppSelector(state => state.sync);
  const {isRunning, runCommand} = useCommand();
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);
  const {restorePercent, lastSyncedAt} = sync;
  const status = sync.isSyncing ? null : sync.status;
  const activity = restorePercent === null ? 'syncing' : 'restoring';
  const providerName = getProviderName(provider);

  function getAction(): Action | null {
    if (isSyncQuestion(status)) {
      const onPress = (): void => setIsQuestionOpen(true);
      return {label: translate('sync.action.decide'), onPress};
    }
    switch (status) {
      case 'turnedOff':
        return {
          label: translate('sync.action.turnOn'),
          onPress: () => runCommand(() => dispatch(setSyncEnabled(true))),
        };
      case 'signedOut':
        return {
          label: translate(
            provider === 'icloud'
              ? 'common.openSettings'
              : 'sync.action.signIn',
          ),
          onPress: () =>
            runCommand(() => dispatch(signInToCloud()), 'sync.signInFailed'),
        };
      case 'full':
      case 'failed':
        return {
          label: translate('common.retry'),
          onPress: () => dispatch(syncNow()),
        };
      default:
        return null;
    }
  }

  return {
    appearance: status ? getAppearance(status) : activity,
    message:
      status === 'signedOut'
        ? translate(`sync.signedOut.${provider}`)
        : translate(`sync.message.${status ?? activity}`, {
            provider: providerName,
            time: lastSyncedAt === null ? '' : formatDayAndTime(lastSyncedAt),
          }),
    providerName,
    restorePercent,
    action: getAction(),
    openQuestion: isQuestionOpen && isSyncQuestion(status) ? status : null,
    isBusy: isRunning,
    syncNow: () => dispatch(syncNow()),
    acceptAccount: () =>
      runCommand(async () => {
        await dispatch(acceptCloudAccount());
        setIsQuestionOpen(false);
      }),
    closeQuestion: () => setIsQuestionOpen(false),
  };
}
