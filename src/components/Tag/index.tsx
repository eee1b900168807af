import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Skew} from 'components/Skew';
import {Text} from 'components/Text';

const TONE_CLASSES = {
  teamA: 'bg-teamA',
  teamB: 'bg-teamB',
  highlight: 'bg-highlight',
  neutral: 'bg-controlBorder',
};

export type TagTone = keyof typeof TONE_CLASSES;

type TagProps = {label: string; tone?: TagTone};

/** It takes its cross-axis alignment from the parent; in a column, wrap it in a row. */
export function Tag({label, tone = 'highlight'}: TagProps): ReactElement {
  return (
    <Skew className="shrink">
      <View className={`rounded-[5px] px-2.5 py-[3px] ${TONE_CLASSES[tone]}`}>
        <Text
          variant="label"
          tone={tone === 'neutral' ? 'primary' : 'inverse'}
          numberOfLines={1}
          isCompact>
          {label}
        </Text>
      </View>
    </Skew>
  );
}
