import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {DisplayBoard} from 'components/DisplayBoard';
import {BoardButton} from 'components/DisplayBoard/BoardButton';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {Skeleton} from 'components/Skeleton';
import type {ListenerState} from 'data/redux/display/slice';
import {translate} from 'i18n';

import {PairingCode} from './PairingCode';
import {useSecondDisplayViewModel} from './useSecondDisplayViewModel';

const SKELETON_HEIGHTS = [220];
const STATE_ICONS = {
  connected: MonitorCheck,
  noNetwork: WifiOff,
  failed: MonitorX,
};

function SetupContent({
  listener,
  isPhoneConnected,
}: {
  listener: ListenerState;
  isPhoneConnected: boolean;
}): ReactElement {
  if (listener.status === 'listening' && !isPhoneConnected) {
    return <PairingCode code={listener.code} />;
  }
  if (listener.status === 'starting') {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  const state = listener.status === 'listening' ? 'connected' : listener.status;
  return (
    <EmptyState
      icon={STATE_ICONS[state]}
      title={translate(`display.receive.${state}.title`)}
      message={translate(`display.receive.${state}.message`)}
    />
  );
}

export default function SecondDisplay(): ReactElement {
  const viewModel = useSecondDisplayViewModel();
  const {score, listener, isPhoneConnected} = viewModel;

  if (score) {
    const isStale = !isPhoneConnected && !score.isEnded;
    return (
      <DisplayBoard
        score={score}
        warning={isStale ? translate('display.phoneDisconnected') : undefined}
        leadingControl={
          !isPhoneConnected && (
            <BoardButton
              icon={QrCode}
              label={translate('display.receive.showCode')}
              onPress={viewModel.showCode}
            />
          )
        }
      />
    );
  }
  return (
    <Screen
      title={translate('display.title')}
      isWide
      footer={
        (listener.status === 'failed' || listener.status === 'noNetwork') && (
          <Button
            className="flex-1"
            variant="secondary"
            label={translate('common.retry')}
            onPress={viewModel.restartListener}
          />
        )
      }>
      <SetupContent listener={listener} isPhoneConnected={isPhoneConnected} />
    </Screen>
  );
}
