import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

type BarRowProps = {
  label: string;
  value: string;
  detail: string;
  /** The filled part of the bar, from 0 to 1. */
  fraction: number;
  color: string;
};

export function BarRow({
  label,
  value,
  detail,
  fraction,
  color,
}: BarRowProps): ReactElement {
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
        <Text variant="bodyStrong" className="shrink grow">
          {label}
        </Text>
        <View className="flex-row items-baseline gap-2">
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
      </View>
      <View className="h-1.5 rounded-full bg-controlBorder">
        <View
          className="h-1.5 rounded-full"
          style={{width: `${fraction * 100}%`, backgroundColor: color}}
        />
      </View>
    </View>
  );
}
