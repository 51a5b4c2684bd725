import { MAX_ANGLE_ERROR_DEGREES, type EdgeMap } from './edges';
import { fitLine, getDistance, interpolatePoint, type Line } from './geometry';
import type { Point } from './types';

/** An edge fainter than this fraction of its line's median is the desk's texture. */
export const MIN_RELATIVE_CONTRAST = 0.28;

/** The sampler returns the contrast of the strongest nearby edge parallel to the line, or 0. */
export function createEdgeSampler(
  { width, contrasts, anglesDegrees }: EdgeMap,
  { normalX, normalY }: Line,
  radiusPx: number,
): (x: number, y: number) => number {
  const normalDegrees = Math.round(
    (Math.atan2(normalY, normalX) * 180) / Math.PI,
  );
  const stride = Math.abs(normalX) > Math.abs(normalY) ? 1 : width;
  return (x, y) => {
    const centerIndex = Math.round(y) * width + Math.round(x);
    let maxContrast = 0;
    for (let distance = -radiusPx; distance <= radiusPx; distance++) {
      const index = centerIndex + distance * stride;
      const contrast = contrasts[index] ?? 0;
      if (
        contrast > maxContrast &&
        getAxisDifference(anglesDegrees[index] ?? 0, normalDegrees) <=
          MAX_ANGLE_ERROR_DEGREES
      ) {
        maxContrast = contrast;
      }
    }
    return maxContrast;
  };
}

/** Returns one contrast for each pixel from `start` to `end`. */
export function sampleEdgeContrasts(
  edges: EdgeMap,
  start: Point,
  end: Point,
  radiusPx: number,
): Uint8Array {
  const getEdgeContrast = createEdgeSampler(
    edges,
    fitLine([start, end]),
    radiusPx,
  );
  const lengthPx = getDistance(start, end);
  return new Uint8Array(Math.floor(lengthPx)).map((_, index) => {
    const point = interpolatePoint(start, end, (index + 1) / lengthPx);
    return getEdgeContrast(point[0], point[1]);
  });
}

/** The angle between two undirected axes, from 0 to 90. */
function getAxisDifference(
  firstDegrees: number,
  secondDegrees: number,
): number {
  const difference = (firstDegrees - secondDegrees + 720) % 180;
  return difference > 90 ? 180 - difference : difference;
}
