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
      <View className="flex-row items-baseline gap-2">
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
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
