import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {translate} from 'i18n';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
  isBusy?: boolean;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isBusy,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button
            label={translate('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }>
      <Text tone="secondary">{message}</Text>
    </Sheet>
  );
}
