import Supercluster from 'supercluster';

import type {Coordinates, CourtSummary} from './court';
import {
  frameCoordinates,
  getMapBounds,
  MAX_ZOOM,
  type MapCamera,
  type MapSize,
} from './mapCamera';

export type PinnedCourt = CourtSummary & {coordinates: Coordinates};

export type MapPin = {
  id: string;
  coordinates: Coordinates;
  /** More than one for a cluster. The most played comes first. */
  courts: PinnedCourt[];
  /** The zoom at which a cluster splits; null for one court, and for courts too close to split. */
  expansionZoom: number | null;
};

export type PinIndex = {
  courts: PinnedCourt[];
  listPins(camera: MapCamera, size: MapSize): MapPin[];
};

/** Pins closer than this many points form a cluster, so that their names stay readable. */
const CLUSTER_RADIUS = 76;

function isPinned(court: CourtSummary): court is PinnedCourt {
  return court.coordinates !== null;
}

export function createPinIndex(summaries: readonly CourtSummary[]): PinIndex {
  const courts = summaries.filter(isPinned);
  const clusters = new Supercluster<{court: PinnedCourt}, object>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    courts.map(court => ({
      type: 'Feature',
      properties: {court},
      geometry: {
        type: 'Point',
        coordinates: [court.coordinates.longitude, court.coordinates.latitude],
      },
    })),
  );

  function createClusterPin(
    clusterId: number,
    [longitude, latitude]: number[],
  ): MapPin {
    const expansionZoom = clusters.getClusterExpansionZoom(clusterId);
    return {
      id: `cluster:${clusterId}`,
      coordinates: {latitude, longitude},
      courts: clusters
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties.court)
        .sort((first, second) => second.matchCount - first.matchCount),
      expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
    };
  }

  return {
    courts,
    listPins(camera, {width, height}) {
      // Pins around the visible area are ready when a drag reveals them.
      const bounds = getMapBounds(camera, {
        width: 2 * width,
        height: 2 * height,
      });
      // A native map reports 11.99 after a move to 12, which Supercluster would round down.
      const zoom = Math.min(MAX_ZOOM, Math.floor(camera.zoom + 0.1));
      return clusters.getClusters(bounds, zoom).map(({properties, geometry}) =>
        'court' in properties
          ? {
              id: properties.court.id,
              coordinates: properties.court.coordinates,
              courts: [properties.court],
              expansionZoom: null,
            }
          : createClusterPin(properties.cluster_id, geometry.coordinates),
      );
    },
  };
}

/** The camera that frames the courts of a cluster and splits it; null when `pin` cannot split. */
export function getClusterCamera(
  {courts, expansionZoom}: MapPin,
  size: MapSize,
): MapCamera | null {
  if (expansionZoom === null) {
    return null;
  }
  const {center, zoom} = frameCoordinates(
    courts.map(court => court.coordinates),
    size,
  );
  return {center, zoom: Math.max(zoom, expansionZoom)};
}
