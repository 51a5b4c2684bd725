import { getInteriorPoint } from './geometry';
import { getColorDistance, getPixelIndex, type Thumbnail } from './thumbnail';
import type { Corners, Point } from './types';

const GRID_SIZE = 10;
/** Reaches the paper beside a pen stroke or a line of print. */
const INK_RADIUS_PX = 2;
/** Lighting changes paper by less than this fraction between grid points. */
const MAX_RELATIVE_CHANGE = 0.12;
/** The remainder allows for bold print and the rim of a shadow. */
const MIN_UNIFORM_FRACTION = 0.7;

/** Whether the interior is one smoothly lit surface once ink is ignored. */
export function isPaper(thumbnail: Thumbnail, corners: Corners): boolean {
  const indices: number[] = [];
  for (let row = 0.5; row < GRID_SIZE; row++) {
    for (let column = 0.5; column < GRID_SIZE; column++) {
      indices.push(
        findBrightestPixel(
          thumbnail,
          getInteriorPoint(corners, column / GRID_SIZE, row / GRID_SIZE),
        ),
      );
    }
  }
  const isSimilar = (first = 0, second = 0) =>
    getColorDistance(thumbnail, first, second) <=
    MAX_RELATIVE_CHANGE * (thumbnail.green[first] ?? 0);
  const comparisons: boolean[] = [];
  indices.forEach((pixelIndex, gridIndex) => {
    if (gridIndex % GRID_SIZE > 0) {
      comparisons.push(isSimilar(pixelIndex, indices[gridIndex - 1]));
    }
    if (gridIndex >= GRID_SIZE) {
      comparisons.push(isSimilar(pixelIndex, indices[gridIndex - GRID_SIZE]));
    }
  });
  return (
    comparisons.filter(Boolean).length >=
    MIN_UNIFORM_FRACTION * comparisons.length
  );
}

function findBrightestPixel(thumbnail: Thumbnail, point: Point): number {
  const { width, green } = thumbnail;
  const centerIndex = getPixelIndex(thumbnail, point[0], point[1]);
  let brightestIndex = centerIndex;
  for (let dy = -INK_RADIUS_PX; dy <= INK_RADIUS_PX; dy += INK_RADIUS_PX) {
    for (let dx = -INK_RADIUS_PX; dx <= INK_RADIUS_PX; dx += INK_RADIUS_PX) {
      const index = centerIndex + dy * width + dx;
      if ((green[index] ?? 0) > (green[brightestIndex] ?? 0)) {
        brightestIndex = index;
      }
    }
  }
  return brightestIndex;
}
