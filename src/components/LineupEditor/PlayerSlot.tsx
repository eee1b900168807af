import {clsx} from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Icon} from 'components/Icon';
import {ServeBall} from 'components/ServeBall';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

type PlayerSlotProps = {
  /** Null for an empty slot. */
  name: string | null;
  label: string;
  isMe: boolean;
  isServing: boolean;
  onPress(): void;
};

/** Two share a wrapping row; with a long name or large text each takes its own line. */
export function PlayerSlot({
  name,
  label,
  isMe,
  isServing,
  onPress,
}: PlayerSlotProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'min-h-12 min-w-[48%] max-w-full grow flex-row items-center gap-2 rounded-md border px-2 active:opacity-60',
        name === null
          ? 'border-dashed border-textMuted/50'
          : 'border-solid border-surface bg-surface',
      )}>
      {name === null ? (
        <Icon icon={Plus} color={colors.textSecondary} />
      ) : (
        <Avatar name={name} isMe={isMe} />
      )}
      <Text
        variant="bodyStrong"
        tone={name === null ? 'secondary' : 'primary'}
        numberOfLines={1}
        className="shrink grow">
        {name ?? translate('match.addPlayer')}
      </Text>
      {isServing && <ServeBall />}
    </Pressable>
  );
}
