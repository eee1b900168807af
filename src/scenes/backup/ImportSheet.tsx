import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import type {PickedBackup} from 'data/redux/backup/thunks';
import {
  listImportCountNames,
  MAX_BACKUP_MEGABYTES,
  type ImportCounts,
} from 'features/backup';
import {formatNumber, translate} from 'i18n';
import {formatDayAndTime} from 'i18n/syncText';

import type {BackupViewModel} from './useBackupViewModel';

type ImportSheetProps = {viewModel: BackupViewModel; picked: PickedBackup};

function CountTiles({counts}: {counts: ImportCounts}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {listImportCountNames(counts).map(name => (
        <View
          key={name}
          accessible
          className="grow basis-1/4 items-center rounded-md bg-surface px-2 py-3">
          <Text variant="title" tone={name === 'updated' ? 'primary' : 'teamA'}>
            {formatNumber(counts[name])}
          </Text>
          <Text variant="caption" tone="secondary" isCompact>
            {translate(`backup.import.count.${name}`, {count: counts[name]})}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ImportSheet({
  viewModel,
  picked,
}: ImportSheetProps): ReactElement {
  if ('refusal' in picked) {
    return (
      <Sheet
        title={translate('backup.import.refusedTitle')}
        onClose={viewModel.closeSheet}
        footer={
          <Button
            label={translate('backup.import.chooseAnother')}
            isBusy={viewModel.isPicking}
            onPress={viewModel.pickBackup}
          />
        }>
        <Banner
          text={translate(`backup.import.refusal.${picked.refusal}`, {
            megabytes: MAX_BACKUP_MEGABYTES,
          })}
        />
        <Text tone="secondary">{translate('backup.import.unchanged')}</Text>
      </Sheet>
    );
  }

  const {backup, counts} = picked;
  if (listImportCountNames(counts).length === 0) {
    return (
      <Sheet
        title={translate('backup.import.nothingNew.title')}
        onClose={viewModel.closeSheet}
        footer={
          <Button
            label={translate('common.done')}
            onPress={viewModel.closeSheet}
          />
        }>
        <Text tone="secondary">
          {translate('backup.import.nothingNew.message')}
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={translate('backup.import.previewTitle')}
      onClose={viewModel.closeSheet}
      footer={
        <Button
          label={translate('backup.import.confirm')}
          isBusy={viewModel.isBusy}
          onPress={() => viewModel.importBackup(backup)}
        />
      }>
      <Text variant="label" tone="secondary">
        {translate('backup.import.savedAt', {
          time: formatDayAndTime(backup.createdAt),
        })}
      </Text>
      <CountTiles counts={counts} />
      <Text tone="secondary">{translate('backup.import.keeps')}</Text>
    </Sheet>
  );
}
