import {useEffect, type ElementType} from 'react';
import {jsx} from 'react/jsx-runtime';

import type {MapProvider, MapViewProps} from 'services/map';

// Tests in plain Node load this file and cannot import React Native. It therefore names the host
// component, and avoids JSX and `createElement`, which NativeWind's Babel preset redirects to its runtime.
const HOST_VIEW = 'View' as ElementType;

/** Lists the markers as buttons, and reaches each target camera at once. */
function FakeMapView({targetCamera, markers, onCameraChange}: MapViewProps) {
  useEffect(() => onCameraChange(targetCamera), [onCameraChange, targetCamera]);
  return markers.map(({id, label, content, onPress}) =>
    jsx(
      HOST_VIEW,
      {
        accessible: true,
        role: 'button',
        'aria-label': label,
        onPress,
        children: content,
      },
      id,
    ),
  );
}

export function createFakeMapProvider(): MapProvider {
  return {MapView: FakeMapView};
}
