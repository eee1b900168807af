export type ChartPoint = {x: number; y: number};

type Interval = readonly [start: number, end: number];

/** Keeps strokes and markers at the edge of a chart inside its frame. */
export const CHART_INSET = 6;

/** Maps `domain` linearly onto `range`. An empty `domain` maps to the middle. */
export function createScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  const domainSize = domainEnd - domainStart;
  return value =>
    rangeStart +
    (rangeEnd - rangeStart) *
      (domainSize === 0 ? 0.5 : (value - domainStart) / domainSize);
}

export function createLinePath(points: readonly ChartPoint[]): string {
  return points
    .map(
      ({x, y}, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join('');
}

/** The area between `points`, which must not be empty, and the horizontal line at `baselineY`. */
export function createAreaPath(
  points: readonly ChartPoint[],
  baselineY: number,
): string {
  const corners = [points[points.length - 1], points[0]].map(({x}) => ({
    x,
    y: baselineY,
  }));
  return `${createLinePath([...points, ...corners])}Z`;
}

export function findNearestIndex(
  values: readonly number[],
  target: number,
): number {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}
