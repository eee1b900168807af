export const EXPORT_SIZE = {width: 1080, height: 1920};

/**
 * A story is laid out on a grid of this size. Each part multiplies its
 * measures by `unit`, the size of one grid step on the screen, so the export
 * looks the same from any device.
 */
export const GRID = {width: 360, height: 640};

export const GRID_MARGIN = 22;

export const MAX_ZOOM = 4;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
