import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {getInitial} from 'features/players';
import {avatarColors, colors} from 'theme/tokens';

type AvatarProps = {name: string; isMe?: boolean; size?: number};

function getAvatarColor(name: string): string {
  const hash = [...name].reduce(
    (value, character) =>
      (value * 31 + (character.codePointAt(0) ?? 0)) % 65_521,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

export function Avatar({
  name,
  isMe = false,
  size = 34,
}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: isMe ? colors.teamA : getAvatarColor(name),
      }}>
      <FixedText size={size * 0.42} color={colors.black}>
        {getInitial(name)}
      </FixedText>
    </View>
  );
}
