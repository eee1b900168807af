import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';

import {GradientFill} from 'components/GradientFill';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {colors, gradients, shadows} from 'theme/tokens';

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  iconColor?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For layout, such as `flex-1` in a row. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconColor,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactElement {
  const isFilled = variant === 'primary' && !isDisabled;
  const enabledTone = variant === 'danger' ? 'teamB' : 'primary';
  const enabledColor = variant === 'danger' ? colors.teamB : colors.text;
  const radiusClass = size === 'small' ? 'rounded-full' : 'rounded-lg';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(radiusClass, 'active:opacity-70', className)}
      style={{boxShadow: isFilled ? shadows.action : undefined}}>
      <View
        className={clsx(
          'grow flex-row items-center justify-center overflow-hidden py-2',
          radiusClass,
          size === 'small' ? 'min-h-11 gap-1.5 px-3' : 'min-h-13 gap-2 px-4',
          isFilled && 'bg-accent',
          !isFilled &&
            variant !== 'plain' &&
            'border border-controlBorder bg-card',
        )}>
        {isFilled && <GradientFill colors={gradients.action} />}
        {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
        {!isBusy && icon && (
          <Icon
            icon={icon}
            size={size === 'small' ? 17 : 20}
            color={
              isDisabled ? colors.textSecondary : iconColor ?? enabledColor
            }
          />
        )}
        <Text
          variant={size === 'small' ? 'bodyStrong' : 'heading'}
          tone={isDisabled ? 'secondary' : enabledTone}
          className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
