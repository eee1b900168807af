import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';

import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Columns} from 'components/Columns';
import {ListRow} from 'components/ListRow';
import {MyNameSheet} from 'components/MyNameSheet';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {CrewSection} from './CrewSection';
import {DisplaySection} from './DisplaySection';
import {HealthSection} from './HealthSection';
import {PreferenceSections} from './PreferenceSections';
import {ProSection} from './ProSection';
import {SyncSection} from './SyncSection';
import {useSettingsViewModel} from './useSettingsViewModel';
import {WatchSection} from './WatchSection';

export default function Settings(): ReactElement {
  const viewModel = useSettingsViewModel();
  const {myName} = viewModel;

  const personalSections = (
    <>
      <Card padding="rows">
        <ListRow
          icon={UserRound}
          leading={myName && <Avatar name={myName} isMe size={42} />}
          title={myName ?? translate('settings.addName')}
          subtitle={translate('settings.nameHint')}
          onPress={() => viewModel.setIsNameSheetOpen(true)}
        />
      </Card>
      <ProSection />
      <PreferenceSections viewModel={viewModel} />
      <DisplaySection />
    </>
  );

  const connectionSections = (
    <>
      <WatchSection />
      <HealthSection />
      <SyncSection />
      <CrewSection />
      <SectionLabel label={translate('settings.about')} />
      <Card padding="rows">
        <ListRow
          icon={ShieldCheck}
          title={translate('settings.privacy')}
          onPress={() => viewModel.openLegalPage('privacy')}
        />
        <ListRow
          icon={FileText}
          title={translate('settings.terms')}
          onPress={() => viewModel.openLegalPage('terms')}
        />
      </Card>
      <Text variant="caption" tone="secondary">
        {translate('common.estimates')}
      </Text>
    </>
  );

  return (
    <Screen title={translate('settings.title')} isWide>
      <Columns first={personalSections} second={connectionSections} />
      {viewModel.isNameSheetOpen && (
        <MyNameSheet onClose={() => viewModel.setIsNameSheetOpen(false)} />
      )}
    </Screen>
  );
}
