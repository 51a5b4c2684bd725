import type { Size } from './geometry';

/** Resolves pen strokes on a check that spans a third of the photo. */
const ANALYSIS_LONG_SIDE_PX = 960;

/** Keeps the aspect ratio and never upscales. */
export function limitSize({ width, height }: Size, longSidePx: number): Size {
  const scale = Math.min(1, longSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The size beyond which more pixels do not improve the verdict. */
export function getAnalysisSize(size: Size): Size {
  return limitSize(size, ANALYSIS_LONG_SIDE_PX);
}
