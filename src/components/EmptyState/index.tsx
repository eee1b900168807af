import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Skew} from 'components/Skew';
import {Text} from 'components/Text';
import {colors} from 'theme/tokens';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-96 grow items-center justify-center gap-2 self-center px-4 py-8">
      <View className="mb-3 h-20 w-24 items-center justify-center">
        <Skew className="absolute inset-0">
          <View className="grow rounded-xl border border-accent/50 bg-accentDeep/50" />
        </Skew>
        <Icon icon={icon} color={colors.teamB} size={36} />
      </View>
      <Text role="heading" variant="figure" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-4 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
