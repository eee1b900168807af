import {useEffect, useRef} from 'react';

import type {MapCamera} from 'features/courts';

/** Calls `moveCamera` once for each `targetCamera` after the first, which is the map's initial camera. */
export function useCameraMove(
  targetCamera: MapCamera,
  moveCamera: () => void,
): void {
  const appliedCameraRef = useRef(targetCamera);
  useEffect(() => {
    if (appliedCameraRef.current !== targetCamera) {
      appliedCameraRef.current = targetCamera;
      moveCamera();
    }
  }, [moveCamera, targetCamera]);
}
