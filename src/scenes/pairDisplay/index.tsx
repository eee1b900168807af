import type {LucideIcon} from 'lucide-react-native';
import Cast from 'lucide-react-native/icons/cast';
import Check from 'lucide-react-native/icons/check';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Button} from 'components/Button';
import {DisplayMessage} from 'components/DisplayMessage';
import {Screen} from 'components/Screen';
import type {SenderStatus} from 'data/redux/display/scoreSender';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {CodeForm} from './CodeForm';
import {
  usePairDisplayViewModel,
  type PairDisplayViewModel,
} from './usePairDisplayViewModel';

/** The statuses in which the link is up or being retried. */
const ACTIVE_STATUS_ICONS: Partial<Record<SenderStatus, LucideIcon>> = {
  connecting: Cast,
  connected: Check,
  unreachable: WifiOff,
};

const STATUS_TONES: Partial<Record<SenderStatus, 'idle' | 'ready'>> = {
  connecting: 'idle',
  connected: 'ready',
};

function PairingStatus({
  status,
  viewModel,
}: {
  status: SenderStatus;
  viewModel: PairDisplayViewModel;
}): ReactElement {
  const activeIcon = ACTIVE_STATUS_ICONS[status];
  const title = translate(`display.status.${status}.title`);
  useAnnouncement(title);
  return (
    <Screen
      title={translate('display.pair.header')}
      footer={
        <>
          <Button
            className="flex-1"
            variant={activeIcon ? 'secondary' : 'primary'}
            label={translate(
              activeIcon ? 'display.pair.disconnect' : 'display.pair.again',
            )}
            onPress={viewModel.disconnectDisplay}
          />
          {status === 'connected' && (
            <Button
              className="flex-1"
              label={translate('common.done')}
              onPress={viewModel.closeScene}
            />
          )}
        </>
      }>
      <DisplayMessage
        icon={activeIcon ?? Unplug}
        tone={STATUS_TONES[status] ?? 'warning'}
        title={title}
        message={translate(`display.status.${status}.message`)}>
        {activeIcon && status !== 'connected' && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        )}
      </DisplayMessage>
    </Screen>
  );
}

export default function PairDisplay(): ReactElement {
  const viewModel = usePairDisplayViewModel();
  return viewModel.status ? (
    <PairingStatus status={viewModel.status} viewModel={viewModel} />
  ) : (
    <CodeForm viewModel={viewModel} />
  );
}
