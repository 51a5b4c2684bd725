import { areCornersVisible } from './corners';
import { findEdges } from './edges';
import { isUnderexposed } from './exposure';
import { orderCorners, scaleCorners } from './geometry';
import { createLineProfile } from './lineProfile';
import { findLines } from './lines';
import { findOutlines } from './outlines';
import { isWholeSheet } from './paper';
import { isBlurry } from './sharpness';
import { createThumbnail } from './thumbnail';
import type { PhotoVerdict, RgbaImage } from './types';

/** Bounds the time spent on a checkered cloth, which forms thousands of outlines. */
const MAX_OUTLINE_COUNT = 60;

/** Accepts an image of any size. The corners are in `image`'s pixels. */
export function analyzeCheckPhoto(image: RgbaImage): PhotoVerdict {
  const thumbnail = createThumbnail(image);
  if (isUnderexposed(thumbnail)) {
    return { verdict: 'retake', reason: 'dark', corners: null };
  }
  const edges = findEdges(thumbnail);
  const profiles = findLines(edges).map(line =>
    createLineProfile(line, thumbnail, edges),
  );
  const outline = findOutlines(profiles, thumbnail)
    .slice(0, MAX_OUTLINE_COUNT)
    .find(candidate => isWholeSheet(thumbnail, edges, candidate.corners));
  if (!outline || !areCornersVisible(outline.corners, edges)) {
    return { verdict: 'retake', reason: 'corners', corners: null };
  }
  const corners = scaleCorners(orderCorners(outline.corners), thumbnail, image);
  return isBlurry(image, corners)
    ? { verdict: 'retake', reason: 'blurry', corners }
    : { verdict: 'accept', reason: null, corners };
}
