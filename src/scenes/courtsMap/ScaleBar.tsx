import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {getMapScale, type MapCamera} from 'features/courts';
import {useUnits} from 'hooks/useUnits';
import {formatNumber, translate} from 'i18n';

export function ScaleBar({camera}: {camera: MapCamera}): ReactElement {
  const {distance, unit, width} = getMapScale(camera, useUnits() === 'metric');
  const scale = translate('courts.scale', {
    distance: formatNumber(distance),
    unit,
  });
  // The top corner, because Apple Maps requires its legal link at the bottom.
  return (
    <View
      accessible
      role="img"
      aria-label={translate('courts.scaleLabel', {scale})}
      className="absolute left-3 top-2.5"
      style={{pointerEvents: 'none'}}>
      <FixedText size={11} weight="extrabold">
        {scale}
      </FixedText>
      <View
        className="h-1.5 border-x-2 border-b-2 border-textSecondary"
        style={{width}}
      />
    </View>
  );
}
