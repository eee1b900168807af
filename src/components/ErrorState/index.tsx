import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';

type ErrorStateProps = {title?: string; message?: string; onRetry(): void};

export function ErrorState({
  title = translate('common.loadFailed.title'),
  message = translate('common.loadFailed.message'),
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CircleAlert} title={title} message={message}>
      <Button
        label={translate('common.retry')}
        icon={RefreshCw}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
