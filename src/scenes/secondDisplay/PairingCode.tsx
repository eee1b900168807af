import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {FixedText} from 'components/FixedText';
import {Text} from 'components/Text';
import {formatDisplayLink} from 'features/display';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

const MAX_QR_SIZE = 320;

export function PairingCode({code}: {code: string}): ReactElement {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const qrSize = Math.min(MAX_QR_SIZE, Math.min(width, height) * 0.52);
  return (
    <View
      className="grow items-center justify-center"
      style={{
        flexDirection: isLandscape ? 'row' : 'column',
        gap: qrSize * 0.14,
      }}>
      <View
        accessible
        role="img"
        aria-label={translate('display.receive.qrLabel')}
        className="rounded-xl bg-white"
        style={{padding: qrSize * 0.1}}>
        <QRCode
          value={formatDisplayLink(code)}
          size={qrSize}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <View className="max-w-96 shrink gap-2">
        <Text role="heading" variant={qrSize > 180 ? 'title' : 'figure'}>
          {translate('display.receive.scanTitle')}
        </Text>
        <Text tone="secondary">{translate('display.receive.scanMessage')}</Text>
        <Text variant="label" tone="secondary" className="pt-2">
          {translate('display.receive.codeLabel')}
        </Text>
        <FixedText
          selectable
          size={Math.min(28, qrSize * 0.125)}
          color={colors.teamA}>
          {code}
        </FixedText>
      </View>
    </View>
  );
}
