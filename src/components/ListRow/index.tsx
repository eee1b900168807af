import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {colors} from 'theme/tokens';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null hides it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
};

const ROW_CLASS = 'min-h-13 flex-row items-center gap-3 py-2';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const iconColor = isDestructive ? colors.teamB : colors.textSecondary;
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={iconColor} />)}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={isDestructive ? 'teamB' : 'primary'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} color={colors.textSecondary} size={18} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW_CLASS} active:opacity-60`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS}>{content}</View>
  );
}
