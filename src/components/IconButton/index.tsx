import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Icon} from 'components/Icon';

const VARIANT_CLASSES = {
  card: 'h-11 w-11 bg-card',
  accent: 'h-11 w-11 bg-accent',
  plain: 'h-11 w-11',
  /** The larger target for use during play. */
  play: 'h-14 w-14',
};

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: string;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-md active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}>
      <Icon icon={icon} color={color} size={variant === 'play' ? 24 : 20} />
    </Pressable>
  );
}
