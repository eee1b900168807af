import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {OptionGroup} from 'components/OptionGroup';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import type {EraseScope} from 'data/redux/sync/thunks';
import {translate} from 'i18n';

import type {BackupViewModel} from './useBackupViewModel';

const SCOPES: EraseScope[] = ['device', 'everywhere'];

export function EraseSheet({
  viewModel,
}: {
  viewModel: BackupViewModel;
}): ReactElement {
  const [scope, setScope] = useState<EraseScope>('device');
  const [isConfirming, setIsConfirming] = useState(false);
  const textValues = {provider: viewModel.providerName};

  // Cancel takes the position of Continue, so a double tap deletes nothing.
  if (isConfirming) {
    return (
      <Sheet
        title={translate('backup.erase.confirmTitle')}
        onClose={viewModel.closeSheet}
        footer={
          <>
            <Button
              label={translate('backup.erase.confirm')}
              icon={Trash2}
              isBusy={viewModel.isBusy}
              onPress={() => viewModel.eraseData(scope)}
            />
            <Button
              label={translate('common.cancel')}
              variant="secondary"
              isDisabled={viewModel.isBusy}
              onPress={viewModel.closeSheet}
            />
          </>
        }>
        <Text tone="secondary">
          {translate(`backup.erase.confirmMessage.${scope}`, textValues)}
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={translate('backup.erase.title')}
      onClose={viewModel.closeSheet}
      footer={
        <Button
          label={translate('backup.erase.continue')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }>
      <Text tone="secondary">{translate('backup.erase.message')}</Text>
      <OptionGroup<EraseScope>
        label={translate('backup.erase.where')}
        options={SCOPES.map(value => ({
          value,
          label: translate(`backup.erase.scope.${value}`),
        }))}
        value={scope}
        onChange={setScope}
        hint={translate(`backup.erase.scopeHint.${scope}`, textValues)}
      />
      {viewModel.summary?.isCrewOwner && (
        <Banner text={translate('backup.erase.ownerWarning')} />
      )}
    </Sheet>
  );
}
