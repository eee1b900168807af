import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';

type ActionTileProps = {
  icon: LucideIcon;
  iconColor: string;
  title: string;
  subtitle: string;
  onPress(): void;
};

/** Two share a wrapping row; with large text each takes its own line. */
export function ActionTile({
  icon,
  iconColor,
  title,
  subtitle,
  onPress,
}: ActionTileProps): ReactElement {
  return (
    <Card
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      className="min-w-[48%] max-w-full grow">
      <Icon icon={icon} color={iconColor} size={23} />
      <Text variant="heading" className="mt-2">
        {title}
      </Text>
      <Text variant="caption" tone="secondary">
        {subtitle}
      </Text>
    </Card>
  );
}
