import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

type SectionLabelProps = {label: string; detail?: string};

export function SectionLabel({label, detail}: SectionLabelProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2 pt-1.5">
      <Text role="heading" variant="label" tone="secondary" className="shrink">
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}
