import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';

import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

/** For a build without a crew server address. */
export function NoServerState(): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      title={translate('crews.unavailable.title')}
      message={translate('crews.unavailable.message')}
    />
  );
}
