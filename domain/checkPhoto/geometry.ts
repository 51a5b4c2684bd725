import type { Corners, Point } from './types';

export interface Size {
  width: number;
  height: number;
}

/** The points where x·normalX + y·normalY = offset, with a unit normal. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

/** The same quadrilateral, starting from each of its corners. */
export function getRotations([a, b, c, d]: Corners): Corners[] {
  return [
    [a, b, c, d],
    [b, c, d, a],
    [c, d, a, b],
    [d, a, b, c],
  ];
}

/** A negative `distancePx` leads away from `target`. */
export function moveToward(
  start: Point,
  target: Point,
  distancePx: number,
): Point {
  return interpolatePoint(
    start,
    target,
    distancePx / getDistance(start, target),
  );
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function isInFrame(point: Point, size: Size, marginPx = 0): boolean {
  return (
    point[0] >= marginPx &&
    point[1] >= marginPx &&
    point[0] <= size.width - 1 - marginPx &&
    point[1] <= size.height - 1 - marginPx
  );
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/** Maps the unit square onto `corners` bilinearly. */
export function getInteriorPoint(
  corners: Corners,
  xFraction: number,
  yFraction: number,
): Point {
  return interpolatePoint(
    interpolatePoint(corners[0], corners[1], xFraction),
    interpolatePoint(corners[3], corners[2], xFraction),
    yFraction,
  );
}

/** The mean lengths of opposite sides. */
export function getQuadrilateralSize(corners: Corners): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return {
    width:
      (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) /
      2,
    height:
      (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) /
      2,
  };
}

/** Converts pixel coordinates between two sizes of one image. */
export function scaleCorners(
  corners: Corners,
  source: Size,
  target: Size,
): Corners {
  const scalePoint = ([x, y]: Point): Point => [
    Math.round(((x + 0.5) * target.width) / source.width - 0.5),
    Math.round(((y + 0.5) * target.height) / source.height - 0.5),
  ];
  return [
    scalePoint(corners[0]),
    scalePoint(corners[1]),
    scalePoint(corners[2]),
    scalePoint(corners[3]),
  ];
}

/** Orders a convex polygon's vertices clockwise from the top left. */
export function orderCorners([a, b, c, d]: Corners): Corners {
  const isCounterclockwise =
    (b[0] - a[0]) * (c[1] - b[1]) < (b[1] - a[1]) * (c[0] - b[0]);
  const rotations = getRotations(
    isCounterclockwise ? [a, d, c, b] : [a, b, c, d],
  );
  const getTopSideCosine = ([start, end]: Corners) =>
    (end[0] - start[0]) / getDistance(start, end);
  return rotations.reduce((best, rotation) =>
    getTopSideCosine(rotation) > getTopSideCosine(best) ? rotation : best,
  );
}

/** Total least squares. */
export function fitLine(points: Point[]): Line {
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  points.forEach(point => {
    const x = point[0];
    const y = point[1];
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumSquareDifference += x * x - y * y;
  });
  const meanX = sumX / points.length;
  const meanY = sumY / points.length;
  const covariance = sumXY / points.length - meanX * meanY;
  const varianceDifference =
    sumSquareDifference / points.length - meanX ** 2 + meanY ** 2;
  const direction = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(direction);
  const normalY = Math.cos(direction);
  return { normalX, normalY, offset: meanX * normalX + meanY * normalY };
}
