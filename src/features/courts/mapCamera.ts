import type {Coordinates} from './court';

/** At `zoom`, the Web Mercator world is 512 × 2^zoom points wide, as in MapLibre and Supercluster. */
export type MapCamera = {center: Coordinates; zoom: number};

export type MapSize = {width: number; height: number};

/** West and east exceed ±180 when the map shows the antimeridian. */
type MapBounds = [west: number, south: number, east: number, north: number];

/** A position in the Web Mercator world, from 0 to 1 on both axes, with y pointing south. */
type WorldPoint = {x: number; y: number};

export const MAX_ZOOM = 17;

const TILE_SIZE = 512;
const MAX_LATITUDE = 85.05;
const SINGLE_COURT_ZOOM = 12;
/** Room for the pins and their names around the framed coordinates, in points. */
const FRAME_PADDING = {x: 64, y: 72};

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The zoom at which `width` points show `longitudeDelta` degrees. */
export function getZoom(longitudeDelta: number, width: number): number {
  return Math.log2((360 * width) / (longitudeDelta * TILE_SIZE));
}

export function projectCoordinates({
  latitude,
  longitude,
}: Coordinates): WorldPoint {
  const clamped = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((clamped * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectPoint({x, y}: WorldPoint): Coordinates {
  return {
    latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    longitude: (x - 0.5) * 360,
  };
}

export function getMapBounds(
  {center, zoom}: MapCamera,
  {width, height}: MapSize,
): MapBounds {
  const {x, y} = projectCoordinates(center);
  const halfWidth = width / getWorldSize(zoom) / 2;
  const halfHeight = height / getWorldSize(zoom) / 2;
  const southWest = unprojectPoint({x: x - halfWidth, y: y + halfHeight});
  const northEast = unprojectPoint({x: x + halfWidth, y: y - halfHeight});
  return [
    southWest.longitude,
    southWest.latitude,
    northEast.longitude,
    northEast.latitude,
  ];
}

/** The shortest range that contains all `xs`. It can cross the antimeridian, where x wraps from 1 to 0. */
function findShortestRange(xs: number[]): {start: number; length: number} {
  const sorted = [...xs].sort((first, second) => first - second);
  const gaps = sorted.map(
    (x, index) => x - (sorted[index - 1] ?? sorted[sorted.length - 1] - 1),
  );
  const largestGap = Math.max(...gaps);
  return {
    start: sorted[gaps.indexOf(largestGap)],
    length: Math.max(0, 1 - largestGap),
  };
}

/** The closest camera that shows all `positions`, of which there must be at least one. */
export function frameCoordinates(
  positions: readonly Coordinates[],
  {width, height}: MapSize,
): MapCamera {
  const points = positions.map(projectCoordinates);
  const xRange = findShortestRange(points.map(({x}) => x));
  const north = Math.min(...points.map(({y}) => y));
  const south = Math.max(...points.map(({y}) => y));
  const worldSize = Math.min(
    Math.max(1, width - 2 * FRAME_PADDING.x) / xRange.length,
    Math.max(1, height - 2 * FRAME_PADDING.y) / (south - north),
  );
  const maxZoom = positions.length === 1 ? SINGLE_COURT_ZOOM : MAX_ZOOM;
  return {
    center: unprojectPoint({
      x: (xRange.start + xRange.length / 2) % 1,
      y: (north + south) / 2,
    }),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE))),
  };
}
