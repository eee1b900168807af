import {clsx} from 'clsx';
import type {ReactElement, Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {ErrorText} from 'components/ErrorText';
import {Text} from 'components/Text';
import {colors} from 'theme/tokens';

type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only, where the context already says it. */
  isLabelHidden?: boolean;
  error?: string | null;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  className,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.teamA}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-h-12 rounded-md border bg-surface px-3 py-2 font-bold text-base text-text',
          error ? 'border-teamB' : 'border-controlBorder',
          className,
        )}
        {...props}
      />
      {error ? <ErrorText text={error} /> : null}
    </View>
  );
}
