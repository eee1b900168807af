import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {DisplayBoard} from 'components/DisplayBoard';
import {BoardButton} from 'components/DisplayBoard/BoardButton';
import {DisplayMessage} from 'components/DisplayMessage';
import {Screen} from 'components/Screen';
import {Skeleton} from 'components/Skeleton';
import {translate} from 'i18n';

import {PairingCode} from './PairingCode';
import {
  useSecondDisplayViewModel,
  type SecondDisplayViewModel,
} from './useSecondDisplayViewModel';

const SKELETON_HEIGHTS = [220];

function SetupContent({
  viewModel,
}: {
  viewModel: SecondDisplayViewModel;
}): ReactElement {
  const {listener, isPhoneConnected} = viewModel;
  if (isPhoneConnected) {
    return (
      <DisplayMessage
        icon={Check}
        tone="ready"
        title={translate('display.receive.connected.title')}
        message={translate('display.receive.connected.message')}
      />
    );
  }
  if (listener.status === 'listening') {
    return <PairingCode code={listener.code} />;
  }
  if (listener.status === 'starting') {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  return (
    <DisplayMessage
      icon={WifiOff}
      tone="warning"
      title={translate(`display.receive.${listener.status}.title`)}
      message={translate(`display.receive.${listener.status}.message`)}>
      <Button
        variant="secondary"
        label={translate('common.retry')}
        onPress={viewModel.restartListener}
      />
    </DisplayMessage>
  );
}

export default function SecondDisplay(): ReactElement {
  const viewModel = useSecondDisplayViewModel();
  const {score, isPhoneConnected} = viewModel;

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
    <Screen title={translate('display.title')} isWide>
      <SetupContent viewModel={viewModel} />
    </Screen>
  );
}
