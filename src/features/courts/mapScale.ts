import {
  getMapBounds,
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
  type MapCamera,
  type MapSize,
} from './mapCamera';

const EQUATOR_METERS = 40_075_017;
const MAX_SCALE_WIDTH = 96;
const GRID_CELL_SIZE = 48;

const UNIT_METERS = {km: 1000, m: 1, mi: 1609.344, ft: 0.3048};

type MapScale = {
  distance: number;
  unit: keyof typeof UNIT_METERS;
  /** The length of `distance` on the map, in points. */
  width: number;
};

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(step => step * magnitude <= value) ?? 1);
}

export function getMapScale(
  {center, zoom}: MapCamera,
  isMetric: boolean,
): MapScale {
  const metersPerPoint =
    (EQUATOR_METERS * Math.cos((center.latitude * Math.PI) / 180)) /
    getWorldSize(zoom);
  const maxMeters = metersPerPoint * MAX_SCALE_WIDTH;
  const [largeUnit, smallUnit] = isMetric
    ? (['km', 'm'] as const)
    : (['mi', 'ft'] as const);
  const unit = maxMeters >= UNIT_METERS[largeUnit] ? largeUnit : smallUnit;
  const distance = roundDownToStep(maxMeters / UNIT_METERS[unit]);
  return {
    distance,
    unit,
    width: (distance * UNIT_METERS[unit]) / metersPerPoint,
  };
}

/**
 * A square grid around the visible area, as lines of `[longitude, latitude]`.
 * It is fixed to the ground, so a map without streets visibly moves.
 */
export function listGridLines(camera: MapCamera, size: MapSize): number[][][] {
  const extent = {width: 3 * size.width, height: 3 * size.height};
  const [west, south, east, north] = getMapBounds(camera, extent);
  const step = GRID_CELL_SIZE / getWorldSize(Math.round(camera.zoom));
  const listSteps = (start: number, end: number): number[] =>
    Array.from(
      {length: Math.ceil((end - start) / step)},
      (_value, index) => (Math.ceil(start / step) + index) * step,
    );
  const start = projectCoordinates({latitude: north, longitude: west});
  const end = projectCoordinates({latitude: south, longitude: east});
  return [
    ...listSteps(start.x, end.x).map(x =>
      [south, north].map(latitude => [
        unprojectPoint({x, y: 0}).longitude,
        latitude,
      ]),
    ),
    ...listSteps(start.y, end.y).map(y =>
      [west, east].map(longitude => [
        longitude,
        unprojectPoint({x: 0, y}).latitude,
      ]),
    ),
  ];
}
