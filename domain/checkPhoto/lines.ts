import type { EdgeMap } from './edges';
import { fitLine, type Line, type Size } from './geometry';
import { findSegments, type Segment } from './segments';

/** Paper is never quite flat, so its edge strays from a line. */
const MAX_COLLINEAR_DISTANCE_PX = 2;
/** Bounds the search for an outline, whose cost is quartic in this count. */
const MAX_LINE_COUNT = 40;
/** Stops wood grain or stripes from displacing the lines that cross them. */
const MAX_PARALLEL_LINE_COUNT = 20;
/** The cosine of 25°. */
const MIN_PARALLEL_COSINE = 0.9;

export interface EdgeLine extends Line {
  /** The typical contrast of the line's edge, in levels of 255. */
  contrast: number;
  /** Whether the edge ends before it reaches the frame. */
  isClearOfFrame: boolean;
}

/** Returns the most prominent straight edges and the four sides of the frame. */
export function findLines(edges: EdgeMap): EdgeLine[] {
  const segments = findSegments(edges).sort(
    (first, second) => second.weight - first.weight,
  );
  const selected: Segment[] = [];
  for (const segment of segments) {
    const parallelSegments = selected.filter(({ line }) =>
      areParallel(line, segment.line),
    );
    const collinearSegment = parallelSegments.find(({ line }) =>
      isOnLine(segment, line),
    );
    if (collinearSegment) {
      collinearSegment.points.push(...segment.points);
      collinearSegment.line = fitLine(collinearSegment.points);
    } else if (
      selected.length < MAX_LINE_COUNT &&
      parallelSegments.length < MAX_PARALLEL_LINE_COUNT
    ) {
      selected.push(segment);
    }
  }
  return [
    ...selected.map(({ line, contrast, isClearOfFrame }) => ({
      ...line,
      contrast,
      isClearOfFrame,
    })),
    ...getFrameLines(edges),
  ];
}

/** These close the outline of a cut-off check, with corners just outside the frame. */
function getFrameLines({ width, height }: Size): EdgeLine[] {
  return [
    { normalX: 1, normalY: 0, offset: -1 },
    { normalX: 1, normalY: 0, offset: width },
    { normalX: 0, normalY: 1, offset: -1 },
    { normalX: 0, normalY: 1, offset: height },
  ].map(line => ({ ...line, contrast: 0, isClearOfFrame: false }));
}

function areParallel(first: Line, second: Line): boolean {
  return (
    Math.abs(first.normalX * second.normalX + first.normalY * second.normalY) >
    MIN_PARALLEL_COSINE
  );
}

function isOnLine(
  { points }: Segment,
  { normalX, normalY, offset }: Line,
): boolean {
  return points.every(
    point =>
      Math.abs(point[0] * normalX + point[1] * normalY - offset) <=
      MAX_COLLINEAR_DISTANCE_PX,
  );
}
