import { MAX_ANGLE_ERROR_DEGREES, type EdgeMap } from './edges';
import { fitLine, isInFrame, type Line } from './geometry';
import { getMedian } from './statistics';
import type { Point } from './types';

/** Shorter segments are mostly letters and grain. */
const MIN_SEGMENT_PIXEL_COUNT = 10;
/** A segment that leaves the frame is more often a stripe or a plank than paper. */
const FRAME_CONTACT_WEIGHT = 0.3;
const FRAME_CONTACT_DISTANCE_PX = 3;

/** A connected run of edge pixels of one orientation. */
export interface Segment {
  points: Point[];
  line: Line;
  /** The median over `points`, in levels of 255. */
  contrast: number;
  /** Grows with length and, more slowly, with contrast. */
  weight: number;
  isClearOfFrame: boolean;
}

export function findSegments(edges: EdgeMap): Segment[] {
  const { width, contrasts } = edges;
  const unvisited = contrasts.slice();
  const neighborOffsets = [
    -width - 1,
    -width,
    -width + 1,
    -1,
    1,
    width - 1,
    width,
    width + 1,
  ];
  const segments: Segment[] = [];
  for (const seedIndex of edges.indices) {
    if (!unvisited[seedIndex]) {
      continue;
    }
    const indices = growSegment(edges, seedIndex, unvisited, neighborOffsets);
    if (indices.length >= MIN_SEGMENT_PIXEL_COUNT) {
      segments.push(createSegment(edges, indices));
    }
  }
  return segments;
}

/** Collects connected edge pixels of one orientation and clears them in `unvisited`. */
function growSegment(
  { anglesDegrees }: EdgeMap,
  seedIndex: number,
  unvisited: Uint8ClampedArray,
  neighborOffsets: number[],
): number[] {
  const indices = [seedIndex];
  let meanDegrees = anglesDegrees[seedIndex] ?? 0;
  unvisited[seedIndex] = 0;
  for (let cursor = 0; cursor < indices.length; cursor++) {
    const currentIndex = indices[cursor] ?? 0;
    for (let neighbor = 0; neighbor < neighborOffsets.length; neighbor++) {
      const index = currentIndex + (neighborOffsets[neighbor] ?? 0);
      if (!unvisited[index]) {
        continue;
      }
      const errorDegrees =
        (((anglesDegrees[index] ?? 0) - meanDegrees + 900) % 360) - 180;
      if (Math.abs(errorDegrees) <= MAX_ANGLE_ERROR_DEGREES) {
        unvisited[index] = 0;
        indices.push(index);
        meanDegrees += errorDegrees / indices.length;
      }
    }
  }
  return indices;
}

function createSegment(edges: EdgeMap, indices: number[]): Segment {
  const { width, contrasts } = edges;
  const points = indices.map((index): Point => [
    index % width,
    Math.floor(index / width),
  ]);
  const contrast = getMedian(indices.map(index => contrasts[index] ?? 0));
  const isClearOfFrame = points.every(point =>
    isInFrame(point, edges, FRAME_CONTACT_DISTANCE_PX),
  );
  const weight =
    points.length *
    Math.sqrt(contrast) *
    (isClearOfFrame ? 1 : FRAME_CONTACT_WEIGHT);
  return { points, line: fitLine(points), contrast, weight, isClearOfFrame };
}
