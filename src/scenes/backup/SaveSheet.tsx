import FileDown from 'lucide-react-native/icons/file-down';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import type {BackupViewModel} from './useBackupViewModel';

export function SaveSheet({
  viewModel,
}: {
  viewModel: BackupViewModel;
}): ReactElement {
  const [hasHealth, setHasHealth] = useState(false);
  const [hasCrewAccess, setHasCrewAccess] = useState(false);
  return (
    <Sheet
      title={translate('backup.save.title')}
      onClose={viewModel.closeSheet}
      footer={
        <Button
          label={translate('backup.save.confirm')}
          icon={FileDown}
          isBusy={viewModel.isBusy}
          onPress={() => viewModel.saveBackup({hasHealth, hasCrewAccess})}
        />
      }>
      <Text tone="secondary">{translate('backup.save.hint')}</Text>
      <View>
        <SwitchRow
          label={translate('backup.save.health')}
          hint={translate('backup.save.healthHint')}
          isOn={hasHealth}
          onChange={setHasHealth}
        />
        <SwitchRow
          label={translate('backup.save.crews')}
          hint={translate('backup.save.crewsHint')}
          isOn={hasCrewAccess}
          onChange={setHasCrewAccess}
        />
      </View>
      {viewModel.summary?.isCrewOwner && !hasCrewAccess && (
        <Banner text={translate('backup.save.ownerWarning')} />
      )}
    </Sheet>
  );
}
