import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';

import {Banner} from 'components/Banner';
import {useGetBackupSummaryQuery} from 'data/redux/backup/queries';
import {isSyncOff} from 'features/sync';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

/** Shown while this device holds the only copy of a crew owner's access. */
export function CrewBackupBanner({
  onSaveBackup,
}: {
  onSaveBackup(): void;
}): ReactElement | null {
  const isOff = useAppSelector(state => isSyncOff(state.sync.status));
  const {data} = useGetBackupSummaryQuery(undefined, {skip: !isOff});
  return isOff && data?.needsCrewBackup ? (
    <Banner
      icon={KeyRound}
      text={translate('sync.crewBackup.text')}
      action={{
        label: translate('sync.crewBackup.action'),
        onPress: onSaveBackup,
      }}
    />
  ) : null;
}
