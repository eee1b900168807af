import type {ReactElement, ReactNode} from 'react';
import {Provider} from 'react-redux';

import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';

import {useLaunchViewModel} from './useLaunchViewModel';

/** Provides the store once the databases are open, or explains why they are not. */
export function Launch({children}: {children: ReactNode}): ReactElement | null {
  const {launch, retry} = useLaunchViewModel();
  switch (launch.status) {
    case 'starting':
      return null;
    case 'ready':
      return <Provider store={launch.store}>{children}</Provider>;
    default:
      return (
        <Screen kind="tab" title={translate('common.appName')}>
          <ErrorState
            title={translate(`common.database.${launch.status}.title`)}
            message={translate(`common.database.${launch.status}.message`)}
            onRetry={retry}
          />
        </Screen>
      );
  }
}
