import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Text} from 'components/Text';

type TextLinkProps = {label: string; onPress(): void};

/** A minor action as underlined text, with a full-size touch target. */
export function TextLink({label, onPress}: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className="min-h-11 shrink justify-center px-2 active:opacity-60">
      <Text
        variant="caption"
        tone="secondary"
        isCompact
        className="text-center underline">
        {label}
      </Text>
    </Pressable>
  );
}
