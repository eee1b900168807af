import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {CrewBackupBanner} from 'components/CrewBackupBanner';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {SyncStatusCard} from 'components/SyncStatusCard';
import {translate} from 'i18n';
import {useStackNavigation} from 'scenes/navigation/routes';

export function SyncSection(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <>
      <SectionLabel label={translate('sync.title')} />
      <SyncStatusCard />
      <CrewBackupBanner
        onSaveBackup={() =>
          navigation.navigate('Backup', {shouldOpenSave: true})
        }
      />
      <Card padding="rows">
        <ListRow
          icon={Archive}
          title={translate('sync.manage')}
          onPress={() => navigation.navigate('Backup')}
        />
      </Card>
    </>
  );
}
