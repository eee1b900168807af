import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useChangeAnnouncement} from 'hooks/useChangeAnnouncement';
import {translate} from 'i18n';

type StepperProps = {
  /** Read by screen readers. */
  label: string;
  value: number;
  /** Shown instead of `value`. */
  valueText?: string;
  min?: number;
  max: number;
  onChange(value: number): void;
};

export function Stepper({
  label,
  value,
  valueText = String(value),
  min = 0,
  max,
  onChange,
}: StepperProps): ReactElement {
  useChangeAnnouncement(valueText);
  return (
    <View className="flex-row items-center justify-between rounded-md border border-controlBorder bg-surface">
      <IconButton
        icon={Minus}
        variant="plain"
        label={translate('common.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" className="min-w-9 text-center">
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        variant="plain"
        label={translate('common.increase', {label})}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
