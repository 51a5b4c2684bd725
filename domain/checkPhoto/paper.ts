import type { EdgeMap } from './edges';
import { MIN_RELATIVE_CONTRAST, sampleEdgeContrasts } from './edgeSampler';
import {
  getInteriorPoint,
  getRotations,
  interpolatePoint,
  moveToward,
} from './geometry';
import { getMedian } from './statistics';
import { getColorDistance, getPixelIndex, type Thumbnail } from './thumbnail';
import type { Corners, Point } from './types';

const GRID_SIZE = 10;
/** Reaches the paper beside a pen stroke or a line of print. */
const INK_RADIUS_PX = 2;
/** Lighting changes paper by less than this fraction between grid points. */
const MAX_RELATIVE_CHANGE = 0.12;
/** The remainder allows for bold print and the rim of a shadow. */
const MIN_UNIFORM_FRACTION = 0.7;

/** Longer than the margin outside a check's printed border. */
const CONTINUATION_LENGTH_PX = 14;
/** The edge of a bent sheet drifts away from its line. */
const EDGE_SEARCH_RADIUS_PX = 3;
const SURFACE_DISTANCE_PX = 5;
/** Two points on one sheet, either side of a printed rule, differ by less. */
const MAX_RELATIVE_STEP = 0.06;

/** Whether `corners` enclose paper, and all of it rather than a ruled part. */
export function isWholeSheet(
  thumbnail: Thumbnail,
  edges: EdgeMap,
  corners: Corners,
): boolean {
  return (
    isPaper(thumbnail, corners) &&
    !getRotations(corners).some(rotation =>
      isTopSideInsideSheet(thumbnail, edges, rotation),
    )
  );
}

/** Equal surfaces alone prove nothing, because the desk may be as white as the paper. */
function isTopSideInsideSheet(
  thumbnail: Thumbnail,
  edges: EdgeMap,
  corners: Corners,
): boolean {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return (
    measureTopSideStep(thumbnail, corners) < MAX_RELATIVE_STEP &&
    (isEdgeContinued(edges, bottomLeft, topLeft) ||
      isEdgeContinued(edges, bottomRight, topRight))
  );
}

/** The median relative change of color across the top side, ignoring ink. */
function measureTopSideStep(
  thumbnail: Thumbnail,
  [topLeft, topRight, bottomRight, bottomLeft]: Corners,
): number {
  const steps = Array.from({ length: GRID_SIZE }, (_, index) => {
    const fraction = (index + 0.5) / GRID_SIZE;
    const top = interpolatePoint(topLeft, topRight, fraction);
    const bottom = interpolatePoint(bottomLeft, bottomRight, fraction);
    return getRelativeChange(
      thumbnail,
      findBrightestPixel(
        thumbnail,
        moveToward(top, bottom, SURFACE_DISTANCE_PX),
      ),
      findBrightestPixel(
        thumbnail,
        moveToward(top, bottom, -SURFACE_DISTANCE_PX),
      ),
    );
  });
  return getMedian(steps);
}

/** Whether the edge from `start` to `end` runs on beyond `end`. */
function isEdgeContinued(edges: EdgeMap, start: Point, end: Point): boolean {
  const beyond = moveToward(end, start, -CONTINUATION_LENGTH_PX);
  return (
    getMedian(sampleEdgeContrasts(edges, end, beyond, EDGE_SEARCH_RADIUS_PX)) >
    MIN_RELATIVE_CONTRAST *
      getMedian(sampleEdgeContrasts(edges, start, end, EDGE_SEARCH_RADIUS_PX))
  );
}

function getRelativeChange(
  thumbnail: Thumbnail,
  firstIndex: number,
  secondIndex: number,
): number {
  return (
    getColorDistance(thumbnail, firstIndex, secondIndex) /
    (thumbnail.green[firstIndex] || 1)
  );
}

/** Whether the interior is one smoothly lit surface once ink is ignored. */
function isPaper(thumbnail: Thumbnail, corners: Corners): boolean {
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
    getRelativeChange(thumbnail, first, second) <= MAX_RELATIVE_CHANGE;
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
