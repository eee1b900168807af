import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {Text} from 'components/Text';

type SwitchRowProps = {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({
  label,
  hint,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-70">
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'w-12 rounded-full p-[3px]',
          isOn ? 'items-end bg-accent' : 'items-start bg-controlBorder',
        )}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
