import type {ReactElement} from 'react';
import {View} from 'react-native';

import {
  SegmentedControl,
  type SegmentedControlProps,
} from 'components/SegmentedControl';
import {Text} from 'components/Text';

type OptionGroupProps<Value> = SegmentedControlProps<Value> & {
  /** One line that explains the selected option. */
  hint?: string;
};

/** A segmented control with its visible label. */
export function OptionGroup<Value extends string | number>({
  hint,
  ...controlProps
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="label" tone="secondary">
        {controlProps.label}
      </Text>
      <SegmentedControl {...controlProps} />
      {hint !== undefined && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
