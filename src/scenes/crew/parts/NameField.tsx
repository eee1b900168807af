import type {ComponentProps, ReactElement} from 'react';

import {TextField} from 'components/TextField';
import {findNameError} from 'features/players';
import {translate} from 'i18n';

type NameFieldProps = ComponentProps<typeof TextField> & {
  value: string;
  /** An empty name is an error only once the form was submitted. */
  hasSubmitted: boolean;
};

export function NameField({
  hasSubmitted,
  ...fieldProps
}: NameFieldProps): ReactElement {
  const error = findNameError(fieldProps.value);
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      error={
        error && (hasSubmitted || error !== 'empty')
          ? translate(`common.nameError.${error}`)
          : null
      }
      {...fieldProps}
    />
  );
}
