import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {resetInvite} from 'data/redux/crews/managementThunks';
import {showNotice} from 'data/redux/notice/slice';
import {getInviteLink, isCrewOwner, type Crew} from 'features/crews';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';
import {formatCrewName} from 'i18n/crewText';
import {colors} from 'theme/tokens';

import {MenuSheet} from './parts/MenuSheet';
import {useCrewCommand} from './parts/useCrewCommand';

const QR_CODE_SIZE = 188;

function InviteLink({link}: {link: string}): ReactElement {
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={translate('crews.invite.qrCode')}
        className="self-center rounded-lg bg-white p-4">
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <Text variant="caption" tone="secondary" className="text-center">
        {translate('crews.invite.hint')}
      </Text>
      <View className="rounded-md border border-controlBorder bg-surface p-3">
        <Text selectable variant="captionStrong" numberOfLines={1}>
          {link}
        </Text>
      </View>
    </>
  );
}

export function InviteSheet({
  crew,
  onClose,
}: {
  crew: Crew;
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const {crewServer, sharing} = useServices();
  const {isRunning, runCommand} = useCrewCommand();
  const link = getInviteLink(crew, crewServer.url);
  const crewName = formatCrewName(crew);

  function shareLink(url: string): void {
    const text = translate('crews.invite.message', {crew: crewName, link: url});
    runCommand(() => sharing.shareText(text), 'common.shareFailed');
  }

  function resetLink(): Promise<void> {
    return runCommand(async () => {
      await dispatch(resetInvite(crew));
      const text = translate('crews.invite.resetDone');
      dispatch(showNotice({text, tone: 'success'}));
    });
  }

  return (
    <MenuSheet
      title={translate('crews.invite.title', {crew: crewName})}
      isBusy={isRunning}
      onClose={onClose}
      actions={[
        isCrewOwner(crew) && {
          icon: RotateCcw,
          title: translate('crews.invite.reset'),
          confirmation: {
            title: translate('crews.invite.resetTitle'),
            message: translate('crews.invite.resetMessage'),
            label: translate('crews.invite.reset'),
          },
          onPress: resetLink,
        },
      ]}
      footer={
        link && (
          <Button
            label={translate('crews.invite.share')}
            icon={Share}
            onPress={() => shareLink(link)}
          />
        )
      }>
      {link ? (
        <InviteLink link={link} />
      ) : (
        <Banner text={translate('crews.invite.missing')} />
      )}
    </MenuSheet>
  );
}
