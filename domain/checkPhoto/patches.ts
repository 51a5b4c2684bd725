import { getInteriorPoint, getQuadrilateralSize } from './geometry';
import { getPixelIndex } from './thumbnail';
import type { Corners, Point, RgbaImage } from './types';

export const PATCH_SIZE = 18;
/** Sampling relative to the sheet makes sharpness independent of resolution. */
const SAMPLES_PER_LONG_SIDE = 400;
/** Keeps the patches off the desk, which can be sharp when the check is not. */
const MARGIN_SAMPLE_COUNT = 8;
/** Every third sample is enough to tell print from blank paper. */
const SURVEY_STRIDE = 3;

/** A square of `PATCH_SIZE` samples a side, about as large as a handwritten letter. */
export interface Patch {
  left: number;
  top: number;
  spacingPx: number;
}

/** Tiles the sheet's interior, ordered from the most ink to the least. */
export function findPatches(image: RgbaImage, corners: Corners): Patch[] {
  const { width, height } = getQuadrilateralSize(corners);
  const spacingPx = Math.max(
    1,
    Math.max(width, height) / SAMPLES_PER_LONG_SIDE,
  );
  const createPatch = ([x, y]: Point): Patch => ({
    left: x - (PATCH_SIZE * spacingPx) / 2,
    top: y - (PATCH_SIZE * spacingPx) / 2,
    spacingPx,
  });
  const xFractions = getCenterFractions(width / spacingPx);
  return getCenterFractions(height / spacingPx)
    .flatMap(yFraction =>
      xFractions.map(xFraction =>
        createPatch(getInteriorPoint(corners, xFraction, yFraction)),
      ),
    )
    .map(patch => ({ patch, variation: measureVariation(image, patch) }))
    .sort((first, second) => second.variation - first.variation)
    .map(({ patch }) => patch);
}

function getCenterFractions(sampleCount: number): number[] {
  const innerSampleCount = sampleCount - 2 * MARGIN_SAMPLE_COUNT;
  const patchCount = Math.floor(innerSampleCount / PATCH_SIZE);
  return Array.from(
    { length: patchCount },
    (_, index) =>
      (MARGIN_SAMPLE_COUNT + ((index + 0.5) * innerSampleCount) / patchCount) /
      sampleCount,
  );
}

/** Sums differences between sparse neighbors, so that a shadow counts far less than ink. */
function measureVariation(
  image: RgbaImage,
  { left, top, spacingPx }: Patch,
): number {
  const { data, width } = image;
  const columnStride = 4 * Math.round(SURVEY_STRIDE * spacingPx);
  const rowStride = columnStride * width;
  const firstOffset = 4 * getPixelIndex(image, left, top) + 1;
  const stepCount = PATCH_SIZE / SURVEY_STRIDE - 1;
  let variation = 0;
  for (let row = 0; row < stepCount; row++) {
    for (let column = 0; column < stepCount; column++) {
      const offset = firstOffset + row * rowStride + column * columnStride;
      const level = data[offset] ?? 0;
      variation += Math.abs(
        (data[offset + columnStride] ?? level) +
          (data[offset + rowStride] ?? level) -
          level -
          (data[offset + rowStride + columnStride] ?? level),
      );
    }
  }
  return variation;
}

/** Returns the patch's green levels, row by row, interpolated bilinearly. */
export function samplePatch(
  { data, width, height }: RgbaImage,
  { left, top, spacingPx }: Patch,
): Float32Array {
  const levels = new Float32Array(PATCH_SIZE * PATCH_SIZE);
  for (let row = 0; row < PATCH_SIZE; row++) {
    const y = Math.max(0, Math.min(height - 2, top + row * spacingPx));
    const yWeight = y % 1;
    for (let column = 0; column < PATCH_SIZE; column++) {
      const x = Math.max(0, Math.min(width - 2, left + column * spacingPx));
      const xWeight = x % 1;
      const upperOffset = 4 * (Math.floor(y) * width + Math.floor(x)) + 1;
      const lowerOffset = upperOffset + 4 * width;
      const upper =
        (data[upperOffset] ?? 0) * (1 - xWeight) +
        (data[upperOffset + 4] ?? 0) * xWeight;
      const lower =
        (data[lowerOffset] ?? 0) * (1 - xWeight) +
        (data[lowerOffset + 4] ?? 0) * xWeight;
      levels[row * PATCH_SIZE + column] =
        upper * (1 - yWeight) + lower * yWeight;
    }
  }
  return levels;
}
