import { areCornersVisible } from './corners';
import { findEdges } from './edges';
import { orderCorners, scaleCorners, type Size } from './geometry';
import { createLineProfile } from './lineProfile';
import { findLines } from './lines';
import { findOutlines } from './outlines';
import { isWholeSheet } from './paper';
import type { Thumbnail } from './thumbnail';
import type { Corners } from './types';

/** Bounds the time spent on a checkered cloth, which forms thousands of outlines. */
const MAX_OUTLINE_COUNT = 60;

/** Returns the corners in `imageSize`'s pixels, or null unless all four are visible. */
export function findSheet(
  thumbnail: Thumbnail,
  imageSize: Size,
): Corners | null {
  const edges = findEdges(thumbnail);
  const profiles = findLines(edges).map(line =>
    createLineProfile(line, thumbnail, edges),
  );
  const outline = findOutlines(profiles, thumbnail)
    .slice(0, MAX_OUTLINE_COUNT)
    .find(({ corners }) => isWholeSheet(thumbnail, edges, corners));
  return outline && areCornersVisible(outline.corners, edges)
    ? scaleCorners(orderCorners(outline.corners), thumbnail, imageSize)
    : null;
}
