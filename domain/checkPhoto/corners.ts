import type { EdgeMap } from './edges';
import { getDistance, getQuadrilateralSize, isInFrame } from './geometry';
import { createEdgeSampler } from './lineProfile';
import type { Outline, Side } from './outlines';
import type { Point } from './types';

// Fractions of the sheet's short side.
const INSPECTED_FRACTION = 0.5;
/** A corner that curls up from the desk strays this far from its side's line. */
const CURL_FRACTION = 0.015;
/** Both sides' gaps together. Allows a worn tip, but no thumb or fold. */
const MAX_GAP_FRACTION = 0.2;

/** Whether the paper's edge runs into each corner from both of its sides. */
export function areCornersVisible(
  { corners, sides }: Outline,
  edges: EdgeMap,
): boolean {
  const { width, height } = getQuadrilateralSize(corners);
  const shortSidePx = Math.min(width, height);
  return corners.every(corner => {
    const [firstGapPx = 0, secondGapPx = 0] = sides
      .filter(
        side =>
          getDistance(side.start, corner) < 1 ||
          getDistance(side.end, corner) < 1,
      )
      .map(side => measureGap(edges, side, corner, shortSidePx));
    const isHidden =
      Math.min(firstGapPx, secondGapPx) > 3 &&
      firstGapPx + secondGapPx > MAX_GAP_FRACTION * shortSidePx;
    return isInFrame(corner, edges) && !isHidden;
  });
}

/** The length from `corner` over which missing edge pixels most outnumber present ones. */
function measureGap(
  edges: EdgeMap,
  side: Side,
  corner: Point,
  shortSidePx: number,
): number {
  const farEnd = getDistance(side.start, corner) < 1 ? side.end : side.start;
  const lengthPx = getDistance(corner, farEnd);
  const dx = (farEnd[0] - corner[0]) / lengthPx;
  const dy = (farEnd[1] - corner[1]) / lengthPx;
  const getEdgeContrast = createEdgeSampler(
    edges,
    side.profile,
    Math.ceil(CURL_FRACTION * shortSidePx),
  );
  let deficit = 0;
  let maxDeficit = 0;
  let gapPx = 0;
  for (
    let distance = 1;
    distance < INSPECTED_FRACTION * shortSidePx;
    distance++
  ) {
    deficit +=
      getEdgeContrast(corner[0] + dx * distance, corner[1] + dy * distance) > 0
        ? -1
        : 1;
    if (deficit > maxDeficit) {
      maxDeficit = deficit;
      gapPx = distance;
    }
  }
  return gapPx;
}
