import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {Card} from 'components/Card';
import {Columns} from 'components/Columns';
import {CrewBackupBanner} from 'components/CrewBackupBanner';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {SwitchRow} from 'components/SwitchRow';
import {SyncStatusCard} from 'components/SyncStatusCard';
import {Text} from 'components/Text';
import {formatNumber, translate} from 'i18n';
import {formatDayAndTime} from 'i18n/syncText';
import {colors} from 'theme/tokens';

import {EraseSheet} from './EraseSheet';
import {ImportSheet} from './ImportSheet';
import {SaveSheet} from './SaveSheet';
import {useBackupViewModel, type BackupViewModel} from './useBackupViewModel';

type SectionProps = {viewModel: BackupViewModel};

function CloudSection({viewModel}: SectionProps): ReactElement {
  return (
    <>
      <SectionLabel label={translate('backup.cloud')} />
      <SyncStatusCard />
      <CrewBackupBanner onSaveBackup={() => viewModel.openSheet('save')} />
      <Card padding="rows">
        <SwitchRow
          label={translate('sync.switch', {provider: viewModel.providerName})}
          hint={translate('sync.switchHint')}
          isOn={viewModel.isSyncEnabled}
          onChange={viewModel.setSyncEnabled}
        />
        {viewModel.canChangeAccount && (
          <ListRow
            icon={UserRound}
            title={translate('sync.changeAccount')}
            onPress={viewModel.changeAccount}
          />
        )}
      </Card>
      <View className="flex-row gap-3 px-3.5">
        <Icon icon={HeartPulse} color={colors.teamB} />
        <Text variant="caption" tone="secondary" className="flex-1">
          {translate('sync.healthNote')}
        </Text>
      </View>
    </>
  );
}

function FilesSection({viewModel}: SectionProps): ReactElement {
  const {lastBackupAt = null, matchCount = 0} = viewModel.summary ?? {};
  const loadingText = viewModel.summary ? null : translate('common.loading');
  const saveHint =
    lastBackupAt === null
      ? translate('backup.save.never')
      : translate('backup.save.last', {time: formatDayAndTime(lastBackupAt)});
  const csvHint = translate(
    matchCount > 0 ? 'backup.csv.hint' : 'backup.csv.empty',
    {count: matchCount, number: formatNumber(matchCount)},
  );
  return (
    <>
      <SectionLabel label={translate('backup.files')} />
      <Card padding="rows">
        <ListRow
          icon={FileDown}
          title={translate('backup.save.title')}
          subtitle={loadingText ?? saveHint}
          onPress={() => viewModel.openSheet('save')}
        />
        <ListRow
          icon={FileUp}
          title={translate('backup.import.title')}
          subtitle={translate('backup.import.hint')}
          trailing={
            viewModel.isPicking ? (
              <ActivityIndicator aria-hidden color={colors.text} />
            ) : undefined
          }
          onPress={viewModel.pickBackup}
        />
        <ListRow
          icon={FileSpreadsheet}
          title={translate('backup.csv.title')}
          subtitle={loadingText ?? csvHint}
          onPress={matchCount > 0 ? viewModel.exportCsv : undefined}
        />
      </Card>
      <Card padding="rows">
        <ListRow
          icon={Trash2}
          isDestructive
          title={translate('backup.erase.title')}
          subtitle={translate('backup.erase.hint')}
          onPress={() => viewModel.openSheet('erase')}
        />
      </Card>
    </>
  );
}

export default function Backup(): ReactElement {
  const viewModel = useBackupViewModel();
  const {sheet} = viewModel;
  return (
    <Screen title={translate('sync.title')} isWide>
      <Columns
        first={<CloudSection viewModel={viewModel} />}
        second={<FilesSection viewModel={viewModel} />}
      />
      {sheet?.type === 'save' && <SaveSheet viewModel={viewModel} />}
      {sheet?.type === 'erase' && <EraseSheet viewModel={viewModel} />}
      {sheet?.type === 'import' && (
        <ImportSheet viewModel={viewModel} picked={sheet.picked} />
      )}
    </Screen>
  );
}
