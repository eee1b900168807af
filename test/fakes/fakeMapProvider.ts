import {createElement, useEffect, type ElementType} from 'react';

import type {MapProvider, MapViewProps} from 'services/map';

/** A host component by name, because tests in plain Node load this file and cannot import React Native. */
const HOST_VIEW = 'View' as ElementType;

/** Lists the markers as buttons, and reaches each target camera at once. */
function FakeMapView({targetCamera, markers, onCameraChange}: MapViewProps) {
  useEffect(() => onCameraChange(targetCamera), [onCameraChange, targetCamera]);
  return markers.map(({id, label, content, onPress}) =>
    createElement(
      HOST_VIEW,
      {key: id, accessible: true, role: 'button', 'aria-label': label, onPress},
      content,
    ),
  );
}

export function createFakeMapProvider(): MapProvider {
  return {MapView: FakeMapView};
}
