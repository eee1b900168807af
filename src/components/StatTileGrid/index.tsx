import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';

export type StatTile = {
  icon: LucideIcon;
  color: string;
  value: string;
  label: string;
  onPress?(): void;
};

/** Two tiles a row. Null elements of `tiles`, which stand for missing data, are left out. */
export function StatTileGrid({
  tiles,
}: {
  tiles: readonly (StatTile | null)[];
}): ReactElement | null {
  const presentTiles = tiles.filter(tile => tile !== null);
  if (presentTiles.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {presentTiles.map(({icon, color, value, label, onPress}) => (
        <Card
          key={label}
          accessible
          onPress={onPress}
          className="grow basis-2/5">
          <Icon icon={icon} color={color} />
          <Text variant="figure" className="mt-1.5">
            {value}
          </Text>
          <Text variant="caption" tone="secondary" isCompact>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
