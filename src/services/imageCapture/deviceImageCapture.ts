import {captureRef} from 'react-native-view-shot';

import type {ImageCapture} from '.';

export function createDeviceImageCapture(): ImageCapture {
  return {
    async captureView(view, {width, height}) {
      // Without `sizeUnit`, iOS multiplies the size by the screen scale.
      const path = await captureRef(view, {
        width,
        height,
        sizeUnit: 'px',
        format: 'png',
        result: 'tmpfile',
      });
      // iOS returns a path and Android a URI.
      return path.startsWith('file://') ? path : `file://${path}`;
    },
  };
}
