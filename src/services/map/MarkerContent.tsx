import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {MapMarker} from '.';

/** Holds the label, because react-native-maps never mounts the view that receives a marker's own accessibility props. */
export function MarkerContent({marker}: {marker: MapMarker}): ReactElement {
  return (
    <View accessible role="button" aria-label={marker.label}>
      {marker.content}
    </View>
  );
}
