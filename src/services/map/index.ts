import type {ComponentType, ReactElement} from 'react';

import type {Coordinates, MapCamera, MapSize} from 'features/courts';

export type MapMarker = {
  id: string;
  coordinates: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Drawn with its centre on `coordinates`. */
  content: ReactElement;
  onPress(): void;
};

export type MapViewProps = {
  size: MapSize;
  /** The map starts here, and moves whenever it receives another object. */
  targetCamera: MapCamera;
  /** Zero makes the map jump to `targetCamera`. */
  moveDurationMs: number;
  markers: MapMarker[];
  /** Called when a gesture or a move has ended. */
  onCameraChange(camera: MapCamera): void;
};

/** A north-up map that the user can pan and zoom. */
export type MapProvider = {MapView: ComponentType<MapViewProps>};
