import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {Banner} from 'components/Banner';
import {reconnectCrews, selectConnection} from 'data/redux/crews/slice';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

export function ConnectionBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  switch (useAppSelector(selectConnection)) {
    case 'offline':
      return (
        <Banner icon={WifiOff} text={translate('crews.connection.offline')} />
      );
    case 'unreachable':
      return (
        <Banner
          icon={CloudOff}
          text={translate('crews.connection.unreachable')}
          action={{
            label: translate('common.retry'),
            onPress: () => dispatch(reconnectCrews()),
          }}
        />
      );
    default:
      return null;
  }
}
