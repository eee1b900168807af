import {clsx} from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

type NameChipProps = {
  name: string;
  /** What a tap does to the player. */
  action: 'add' | 'remove';
  isMe?: boolean;
  onPress(): void;
};

export function NameChip({
  name,
  action,
  isMe,
  onPress,
}: NameChipProps): ReactElement {
  const isAdded = action === 'remove';
  return (
    <Pressable
      role="button"
      aria-label={translate(`events.name.${action}Player`, {name})}
      onPress={onPress}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-1 rounded-full border border-controlBorder pr-2.5 active:opacity-60',
        isAdded ? 'bg-controlBorder pl-1.5' : 'bg-surface pl-2.5',
      )}>
      {isAdded ? (
        <Avatar name={name} isMe={isMe} size={24} />
      ) : (
        <Icon icon={Plus} size={15} color={colors.teamA} />
      )}
      <Text
        variant="bodyStrong"
        tone={isAdded ? 'primary' : 'secondary'}
        numberOfLines={1}
        className="shrink">
        {name}
      </Text>
      {isAdded && <Icon icon={X} size={15} color={colors.textSecondary} />}
    </Pressable>
  );
}
