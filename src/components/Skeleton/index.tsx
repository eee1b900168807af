import type {ReactElement} from 'react';
import {View} from 'react-native';

import {translate} from 'i18n';

/** `heights` are those of the cards that will replace it. */
export function Skeleton({
  heights,
}: {
  heights: readonly number[];
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      className="gap-3">
      {heights.map((height, index) => (
        <View key={index} className="rounded-lg bg-surface" style={{height}} />
      ))}
    </View>
  );
}
