import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {CrewBackupBanner} from 'components/CrewBackupBanner';
import {SyncStatusCard} from 'components/SyncStatusCard';
import type {RootState} from 'data/redux/types';
import {isSyncQuestion} from 'features/sync';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

function selectNeedsAttention({sync}: RootState): boolean {
  return (
    sync.restorePercent !== null ||
    (sync.status === 'waitingForFiles' && sync.lastSyncedAt === null) ||
    sync.status === 'full' ||
    sync.status === 'updateRequired' ||
    isSyncQuestion(sync.status)
  );
}

/** What must not wait for a visit to Settings: a restore in progress, or a sync that needs the user. */
export function SyncPrompts(): ReactElement {
  const navigation = useStackNavigation();
  const needsAttention = useAppSelector(selectNeedsAttention);
  return (
    <>
      {needsAttention && <SyncStatusCard />}
      <CrewBackupBanner
        onSaveBackup={() =>
          navigation.navigate('Backup', {shouldOpenSave: true})
        }
      />
    </>
  );
}

/** On first use, the way to a cloud sign-in or a backup file. */
export function RestoreButton(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Button
      label={translate('sync.restore')}
      variant="plain"
      size="small"
      icon={CloudDownload}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
