import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';

import {Avatar} from 'components/Avatar';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {QueryContent} from 'components/QueryContent';
import {SectionLabel} from 'components/SectionLabel';
import {SwitchRow} from 'components/SwitchRow';
import {
  setNotificationsEnabled,
  showHiddenPosts,
  unblockAuthor,
} from 'data/redux/crews/postThunks';
import {
  useGetCrewSettingsQuery,
  type CrewSettings,
} from 'data/redux/crews/queries';
import type {AppThunk} from 'data/redux/types';
import {useCommand} from 'hooks/useCommand';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';

const SKELETON_HEIGHTS = [136];

function CrewPreferences({settings}: {settings: CrewSettings}): ReactElement {
  const {blocks, hiddenCount, hasCrew, isMuted, permission} = settings;
  const dispatch = useAppDispatch();
  const {links} = useServices();
  const {runCommand} = useCommand();
  const [hasToggled, setHasToggled] = useState(false);
  // Android reports a denial before it has asked, which happens with the first crew or this switch.
  const isDenied = permission === 'denied' && (hasCrew || hasToggled);
  const runThunk = (thunk: AppThunk): Promise<void> =>
    runCommand(() => dispatch(thunk));
  const renderAction = (label: string, thunk: AppThunk): ReactElement => (
    <Button
      label={label}
      variant="secondary"
      size="small"
      onPress={() => runThunk(thunk)}
    />
  );

  return (
    <>
      <Card padding="rows">
        <SwitchRow
          label={translate('crews.settings.notifications')}
          hint={translate('crews.settings.notificationsHint')}
          isOn={!isMuted && permission === 'granted'}
          onChange={async isOn => {
            await runThunk(setNotificationsEnabled(isOn));
            setHasToggled(true);
          }}
        />
        {blocks.length === 0 && (
          <ListRow
            icon={Ban}
            title={translate('crews.settings.noBlocks')}
            subtitle={translate('crews.settings.noBlocksHint')}
          />
        )}
        {blocks.map(({authorRef, name}) => (
          <ListRow
            key={authorRef}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={translate('crews.members.blocked')}
            trailing={renderAction(
              translate('crews.members.unblock'),
              unblockAuthor(authorRef),
            )}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            icon={EyeOff}
            title={translate('crews.settings.hidden', {count: hiddenCount})}
            trailing={renderAction(
              translate('crews.settings.showHidden'),
              showHiddenPosts(),
            )}
          />
        )}
      </Card>
      {!isMuted && isDenied && (
        <Banner
          icon={BellOff}
          text={translate('crews.settings.notificationsDenied')}
          action={{
            label: translate('common.openSettings'),
            onPress: () => runCommand(links.openAppSettings),
          }}
        />
      )}
    </>
  );
}

export function CrewSection(): ReactElement | null {
  const query = useGetCrewSettingsQuery();
  if (useServices().crewServer.url === null) {
    return null;
  }
  return (
    <>
      <SectionLabel label={translate('common.tabs.crews')} />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {settings => <CrewPreferences settings={settings} />}
      </QueryContent>
    </>
  );
}
