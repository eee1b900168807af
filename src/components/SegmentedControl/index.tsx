import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Text} from 'components/Text';

export type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-md border border-controlBorder bg-surface">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-11 max-w-full grow p-[3px] active:opacity-70">
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] p-1',
                isSelected && 'bg-accent',
              )}>
              <Text
                variant="bodyStrong"
                tone={isSelected ? 'primary' : 'secondary'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
