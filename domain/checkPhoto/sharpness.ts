import { findPatches, PATCH_SIZE, samplePatch, type Patch } from './patches';
import { getMedian, getQuantile } from './statistics';
import type { Corners, RgbaImage } from './types';

/** An endorsement alone covers about this many patches. */
const INK_PATCH_COUNT = 16;
const BLANK_PATCH_COUNT = 5;
/** Camera shake widens only the edges that face one direction. */
const DIRECTION_COUNT = 6;
/** Not every patch has strokes in every direction. */
const SLOPE_QUANTILE = 0.75;
const MIN_SHARPNESS = 0.2;

interface PatchMeasurement {
  paperLevel: number;
  contrast: number;
  /** The steepest change per sample in each direction. */
  slopes: Float32Array;
}

export function feat(image: RgbaImage, corners: Corners) {
  const patches = findPatches(image, corners);
  const inked = patches
    .slice(0, INK_PATCH_COUNT)
    .map(patch => measurePatch(image, patch));
  const blank = patches
    .slice(-BLANK_PATCH_COUNT)
    .map(patch => measurePatch(image, patch));
  const noise = getMedian(blank.flatMap(({ slopes }) => [...slopes]));
  const slopes = Array.from({ length: DIRECTION_COUNT }, (_, direction) =>
    getQuantile(
      inked.map(patch => patch.slopes[direction] ?? 0),
      SLOPE_QUANTILE,
    ),
  );
  return {
    s: Math.min(...slopes),
    S: Math.max(...slopes),
    n: noise,
    c: getQuantile(
      inked.map(p => p.contrast),
      SLOPE_QUANTILE,
    ),
    p: getMedian(inked.map(p => p.paperLevel)),
  };
}

export function isBlurry(image: RgbaImage, corners: Corners): boolean {
  const { s, n, c } = feat(image, corners);
  return s - n <= MIN_SHARPNESS * c;
}

function measurePatch(image: RgbaImage, patch: Patch): PatchMeasurement {
  const levels = samplePatch(image, patch);
  const slopes = new Float32Array(DIRECTION_COUNT);
  for (let row = 0; row < PATCH_SIZE - 1; row++) {
    for (let column = 0; column < PATCH_SIZE - 1; column++) {
      // Roberts cross: the smallest kernel, so that thin strokes keep their slope.
      const index = row * PATCH_SIZE + column;
      const falling =
        (levels[index + PATCH_SIZE + 1] ?? 0) - (levels[index] ?? 0);
      const rising =
        (levels[index + 1] ?? 0) - (levels[index + PATCH_SIZE] ?? 0);
      const slope = Math.sqrt((falling * falling + rising * rising) / 2);
      const direction =
        Math.floor(
          (Math.atan2(falling, rising) / Math.PI + 1) * DIRECTION_COUNT,
        ) % DIRECTION_COUNT;
      slopes[direction] = Math.max(slopes[direction] ?? 0, slope);
    }
  }
  const paperLevel = Math.max(...levels);
  return { paperLevel, contrast: paperLevel - Math.min(...levels), slopes };
}
