import type { EdgeMap } from './edges';
import { MIN_RELATIVE_CONTRAST, sampleEdgeContrasts } from './edgeSampler';
import { getQuadrilateralSize, getRotations, isInFrame } from './geometry';
import { getMedian } from './statistics';
import type { Corners, Point } from './types';

// Fractions of the sheet's short side.
const INSPECTED_FRACTION = 0.5;
/** A corner that curls up from the desk strays this far from its side's line. */
const CURL_FRACTION = 0.02;
/** Allows a worn tip or the margin outside a printed border, but no thumb or fold. */
const MAX_GAP_FRACTION = 0.1;

/** Whether the paper's edge runs into each corner. */
export function areCornersVisible(corners: Corners, edges: EdgeMap): boolean {
  const { width, height } = getQuadrilateralSize(corners);
  const shortSidePx = Math.min(width, height);
  return getRotations(corners).every(([corner, next, , previous]) => {
    const firstGapPx = measureGap(edges, corner, next, shortSidePx);
    const secondGapPx = measureGap(edges, corner, previous, shortSidePx);
    // A gap on one side alone is a stretch of desk that matches the paper.
    const isHidden =
      Math.min(firstGapPx, secondGapPx) > MAX_GAP_FRACTION * shortSidePx;
    return isInFrame(corner, edges) && !isHidden;
  });
}

/** The length from `corner` over which missing edge pixels most outnumber present ones. */
function measureGap(
  edges: EdgeMap,
  corner: Point,
  neighbor: Point,
  shortSidePx: number,
): number {
  const contrasts = sampleEdgeContrasts(
    edges,
    corner,
    neighbor,
    Math.ceil(CURL_FRACTION * shortSidePx),
  );
  const minContrast = MIN_RELATIVE_CONTRAST * getMedian(contrasts);
  let deficit = 0;
  let maxDeficit = 0;
  let gapPx = 0;
  contrasts
    .subarray(0, INSPECTED_FRACTION * shortSidePx)
    .forEach((contrast, index) => {
      deficit += contrast > minContrast ? -1 : 1;
      if (deficit > maxDeficit) {
        maxDeficit = deficit;
        gapPx = index + 1;
      }
    });
  return gapPx;
}
