import type { EdgeMap } from './edges';
import { createEdgeSampler, MIN_RELATIVE_CONTRAST } from './edgeSampler';
import type { Line } from './geometry';
import type { EdgeLine } from './lines';
import { getColorDistance, getPixelIndex, type Thumbnail } from './thumbnail';
import type { Point } from './types';

/** Far enough from a line to clear a printed rule or the paper's own shadow. */
const SURFACE_DISTANCE_PX = 4;
/** Across a boundary, at least this share of the edge's contrast persists. */
const MIN_PERSISTENT_CONTRAST = 0.5;
const SEARCH_RADIUS_PX = 1;

/** Prefix sums of what lies on a line, indexed by position along it. */
export interface LineProfile extends EdgeLine {
  /** The position of the line's point nearest to the image's origin. */
  originPosition: number;
  /** Positions inside the frame. */
  visibleSums: Uint16Array;
  /** Positions with an edge parallel to the line. */
  edgeSums: Uint16Array;
  /** Edge positions between two different surfaces, unlike a printed rule. */
  boundarySums: Uint16Array;
}

export function createLineProfile(
  line: EdgeLine,
  thumbnail: Thumbnail,
  edges: EdgeMap,
): LineProfile {
  const { normalX, normalY, offset } = line;
  const { width, height } = thumbnail;
  const originPosition = Math.ceil(Math.hypot(width, height));
  const positionCount = 2 * originPosition + 1;
  const visibleSums = new Uint16Array(positionCount);
  const edgeSums = new Uint16Array(positionCount);
  const boundarySums = new Uint16Array(positionCount);
  const getEdgeContrast = createEdgeSampler(edges, line, SEARCH_RADIUS_PX);
  let visibleCount = 0;
  let edgeCount = 0;
  let boundaryCount = 0;

  for (let position = 0; position < positionCount; position++) {
    const x = normalX * offset + normalY * (position - originPosition);
    const y = normalY * offset - normalX * (position - originPosition);
    if (x >= 1 && y >= 1 && x <= width - 2 && y <= height - 2) {
      visibleCount++;
      const contrast = getEdgeContrast(x, y);
      if (contrast > MIN_RELATIVE_CONTRAST * line.contrast) {
        edgeCount++;
        if (
          getSurfaceContrast(thumbnail, line, x, y) >=
          contrast * MIN_PERSISTENT_CONTRAST
        ) {
          boundaryCount++;
        }
      }
    }
    visibleSums[position] = visibleCount;
    edgeSums[position] = edgeCount;
    boundarySums[position] = boundaryCount;
  }
  return {
    ...line,
    originPosition,
    visibleSums,
    edgeSums,
    boundarySums,
  };
}

function getSurfaceContrast(
  thumbnail: Thumbnail,
  line: Line,
  x: number,
  y: number,
): number {
  const dx = line.normalX * SURFACE_DISTANCE_PX;
  const dy = line.normalY * SURFACE_DISTANCE_PX;
  return getColorDistance(
    thumbnail,
    getPixelIndex(thumbnail, x + dx, y + dy),
    getPixelIndex(thumbnail, x - dx, y - dy),
  );
}

/** Projects `point` onto the line, clamped to the range of the prefix sums. */
export function getPosition(
  { normalX, normalY, originPosition }: LineProfile,
  point: Point,
): number {
  const position =
    originPosition + Math.round(point[0] * normalY - point[1] * normalX);
  return Math.max(0, Math.min(2 * originPosition, position));
}

/** The count between two positions in either order, or 0 if one is out of range. */
export function countBetween(
  sums: Uint16Array,
  start: number,
  end: number,
): number {
  const startSum = sums[start];
  const endSum = sums[end];
  if (startSum === undefined || endSum === undefined) {
    return 0;
  }
  return start < end ? endSum - startSum : startSum - endSum;
}
