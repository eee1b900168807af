import {useState, type ReactElement} from 'react';

import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {TextField} from 'components/TextField';
import {findNameError, normalizeName} from 'features/players';
import {translate} from 'i18n';

type NameSheetProps = {
  title: string;
  initialName?: string;
  /** A further rule for a valid name; returns the message to show. */
  findError?(name: string): string | null;
  onSubmit(name: string): void;
  onClose(): void;
};

export function NameSheet({
  title,
  initialName = '',
  findError,
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = findNameError(text);
  const error = nameError
    ? translate(`common.nameError.${nameError}`)
    : findError?.(normalizeName(text));

  function submitName(): void {
    setHasSubmitted(true);
    if (!error) {
      onSubmit(normalizeName(text));
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={translate('common.save')} onPress={submitName} />}>
      <TextField
        label={title}
        isLabelHidden
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        error={hasSubmitted || nameError !== 'empty' ? error : null}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
