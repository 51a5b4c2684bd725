import { findPatches, PATCH_SIZE, samplePatch, type Patch } from './patches';
import { getMedian, getQuantile } from './statistics';
import type { Corners, RgbaImage } from './types';

/** An endorsement alone covers about this many patches. */
const INK_PATCH_COUNT = 16;
const BLANK_PATCH_COUNT = 5;
/** Camera shake widens only the edges that face one direction. */
const DIRECTION_COUNT = 6;
/** Not every patch has strokes in every direction. */
const INK_QUANTILE = 0.9;
/** Blur turns a thin stroke into a faint band with crisp rims, so faint ink counts less. */
const PAPER_LEVEL_WEIGHT = 0.4;
/** The median is 0.30 for sharp photos and 0.06 for blurred ones. */
const MIN_SHARPNESS = 0.145;

interface PatchMeasurement {
  paperLevel: number;
  contrast: number;
  /** The steepest change per sample in each direction. */
  slopes: Float32Array;
}

export function isBlurry(image: RgbaImage, corners: Corners): boolean {
  return measureSharpness(image, corners) < MIN_SHARPNESS;
}

/**
 * The slope of the ink's edges in their softest direction, relative to the
 * ink's contrast. It does not depend on how much ink there is.
 */
function measureSharpness(image: RgbaImage, corners: Corners): number {
  const patches = findPatches(image, corners);
  const inkPatches = patches
    .slice(0, INK_PATCH_COUNT)
    .map(patch => measurePatch(image, patch));
  const blankPatches = patches
    .slice(-BLANK_PATCH_COUNT)
    .map(patch => measurePatch(image, patch));
  const slopesByDirection = Array.from(
    { length: DIRECTION_COUNT },
    (_, direction) =>
      getQuantile(
        inkPatches.map(({ slopes }) => slopes[direction] ?? 0),
        INK_QUANTILE,
      ),
  );
  const noiseSlope = getMedian(
    blankPatches.map(({ slopes }) => getMedian(slopes)),
  );
  const inkSlope = Math.sqrt(
    Math.max(0, Math.min(...slopesByDirection) ** 2 - noiseSlope ** 2),
  );
  const contrast = getQuantile(
    inkPatches.map(patch => patch.contrast),
    INK_QUANTILE,
  );
  const paperLevel = getMedian(inkPatches.map(patch => patch.paperLevel));
  return inkSlope / Math.max(1, contrast + PAPER_LEVEL_WEIGHT * paperLevel);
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
