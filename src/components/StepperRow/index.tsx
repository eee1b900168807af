import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';

type StepperRowProps = ComponentProps<typeof Stepper> & {hint?: string};

/** A stepper with its visible label. */
export function StepperRow({
  hint,
  ...stepperProps
}: StepperRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="bodyStrong">{stepperProps.label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      <Stepper {...stepperProps} />
    </View>
  );
}
