import type { EdgeMap } from './edges';
import type { Point } from './types';

/** The points where x·normalX + y·normalY = offset, with a unit normal. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

/** Noise and a textured desk turn the gradient along a straight edge this far. */
export const MAX_ANGLE_ERROR_DEGREES = 20;
/** Shorter segments are mostly letters and grain. */
const MIN_SEGMENT_PIXEL_COUNT = 10;
/** Paper is never quite flat, so its edge strays from a line. */
const MAX_COLLINEAR_DISTANCE_PX = 1.5;
/** Bounds the search for an outline, whose cost is quartic in this count. */
const MAX_LINE_COUNT = 48;

interface Segment {
  points: Point[];
  line: Line;
  /** Grows with length and, more slowly, with contrast. */
  weight: number;
}

/** Returns the most prominent straight edges, strongest first. */
export function findLines(edges: EdgeMap): Line[] {
  const segments = mergeCollinearSegments(
    findSegments(edges).sort(compareWeights),
  );
  const lines: Line[] = [];
  for (const { line } of segments.sort(compareWeights)) {
    const parallelCount = lines.filter(
      other =>
        Math.abs(line.normalX * other.normalX + line.normalY * other.normalY) >
        0.9,
    ).length;
    if (parallelCount < 22) {
      lines.push(line);
    }
  }
  return lines.slice(0, MAX_LINE_COUNT);
}

/** The angle between two undirected axes, from 0 to 90. */
export function getAxisDifference(
  firstDegrees: number,
  secondDegrees: number,
): number {
  const difference = (firstDegrees - secondDegrees + 720) % 180;
  return difference > 90 ? 180 - difference : difference;
}

function compareWeights(first: Segment, second: Segment): number {
  return second.weight - first.weight;
}

function findSegments(edges: EdgeMap): Segment[] {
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
      const points = indices.map((index): Point => [
        index % width,
        Math.floor(index / width),
      ]);
      const weight = indices.reduce(
        (sum, index) => sum + Math.sqrt(contrasts[index] ?? 0),
        0,
      );
      segments.push({ points, line: fitLine(points), weight });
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

/** Joins each segment to the first earlier segment whose line it lies on. */
function mergeCollinearSegments(segments: Segment[]): Segment[] {
  const merged: Segment[] = [];
  for (const segment of segments) {
    const target = merged.find(({ line }) => isOnLine(segment, line));
    if (target) {
      target.points.push(...segment.points);
      target.line = fitLine(target.points);
      target.weight = Math.hypot(target.weight, segment.weight);
    } else if (merged.length < 3 * MAX_LINE_COUNT) {
      merged.push(segment);
    }
  }
  return merged;
}

function isOnLine(
  { points, line }: Segment,
  { normalX, normalY, offset }: Line,
): boolean {
  const cosine = line.normalX * normalX + line.normalY * normalY;
  if (cosine * cosine < 0.98) {
    return false;
  }
  const getError = (point: Point = [0, 0]) =>
    Math.abs(point[0] * normalX + point[1] * normalY - offset);
  return (
    getError(points[0]) <= MAX_COLLINEAR_DISTANCE_PX &&
    getError(points[points.length - 1]) <= MAX_COLLINEAR_DISTANCE_PX
  );
}

/** Total least squares. */
function fitLine(points: Point[]): Line {
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  points.forEach(point => {
    const x = point[0];
    const y = point[1];
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumSquareDifference += x * x - y * y;
  });
  const meanX = sumX / points.length;
  const meanY = sumY / points.length;
  const covariance = sumXY / points.length - meanX * meanY;
  const varianceDifference =
    sumSquareDifference / points.length - meanX ** 2 + meanY ** 2;
  const direction = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(direction);
  const normalY = Math.cos(direction);
  return { normalX, normalY, offset: meanX * normalX + meanY * normalY };
}
