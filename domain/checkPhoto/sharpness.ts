import { getInteriorPoint, getQuadrilateralSize } from './geometry';
import { getMedian, getQuantile } from './statistics';
import { getPixelIndex } from './thumbnail';
import type { Corners, RgbaImage } from './types';

const GRID_SIZE = 100;
const STEPS_PER_LONG_SIDE = 600;
const MIN_RELATIVE_SLOPE = 0.09;

/** Whether the steepest ink edges are shallow in some direction. */
export function isBlurry(image: RgbaImage, corners: Corners): boolean {
  const { width, height } = getQuadrilateralSize(corners);
  const stepPx = Math.max(
    1,
    Math.round(Math.max(width, height) / STEPS_PER_LONG_SIDE),
  );
  const indices: number[] = [];
  for (let row = 5; row < GRID_SIZE - 5; row++) {
    for (let column = 5; column < GRID_SIZE - 5; column++) {
      indices.push(
        getPixelIndex(
          image,
          ...getInteriorPoint(corners, column / GRID_SIZE, row / GRID_SIZE),
        ),
      );
    }
  }
  const getLevel = (index: number) => image.data[4 * index + 1] ?? 0;
  const minSlope = MIN_RELATIVE_SLOPE * getMedian(indices.map(getLevel));
  return [1, image.width, image.width + 1, image.width - 1].some(
    stride =>
      getQuantile(
        indices.map(index =>
          Math.abs(getLevel(index + stride * stepPx) - getLevel(index)),
        ),
        0.998,
      ) < minSlope,
  );
}
