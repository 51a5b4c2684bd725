import { countBetween, type LineProfile } from './lineProfile';
import type { Point } from './types';

/** A thumb or a fold can hide up to half of a side. */
const MIN_EDGE_COVERAGE = 0.45;
/** Scores per pixel of a side. A boundary also scores as an edge. */
const EDGE_SCORE = 0.4;
const BOUNDARY_SCORE = 0.6;
/** Discounts an edge that leaves the frame, as stripes and planks do. */
const FRAME_CONTACT_FACTOR = 0.5;
const GAP_SCORE = -0.7;
const OUT_OF_FRAME_SCORE = -0.3;
/** The edge of a sheet ends at its corners, unlike a stripe or a desk's edge. */
const OVERSHOOT_SCORE = -2;
const OVERSHOOT_LENGTH_PX = 16;

export interface Intersection {
  point: Point;
  /** Along the line that owns the intersection. */
  position: number;
}

export interface Side {
  start: Point;
  end: Point;
  score: number;
  overshootsBothEnds: boolean;
}

/** Scores part of a line as a side of the sheet. Null if it has too few edge pixels. */
export function createSide(
  profile: LineProfile,
  start: Intersection,
  end: Intersection,
): Side | null {
  const low = Math.min(start.position, end.position);
  const high = Math.max(start.position, end.position);
  const visibleCount = countBetween(profile.visibleSums, low, high);
  const edgeCount = countBetween(profile.edgeSums, low, high);
  if (edgeCount < visibleCount * MIN_EDGE_COVERAGE) {
    return null;
  }
  const before = low - OVERSHOOT_LENGTH_PX;
  const after = high + OVERSHOOT_LENGTH_PX;
  const overshootCount =
    countBetween(profile.boundarySums, before, low) +
    countBetween(profile.boundarySums, high, after);
  const edgeScore =
    EDGE_SCORE * edgeCount +
    BOUNDARY_SCORE * countBetween(profile.boundarySums, low, high);
  return {
    start: start.point,
    end: end.point,
    score:
      edgeScore * (profile.isClearOfFrame ? 1 : FRAME_CONTACT_FACTOR) +
      GAP_SCORE * (visibleCount - edgeCount) +
      OUT_OF_FRAME_SCORE * (high - low - visibleCount) +
      OVERSHOOT_SCORE * overshootCount,
    overshootsBothEnds:
      isMostlyEdge(profile, before, low) && isMostlyEdge(profile, high, after),
  };
}

/** True outside the frame, where nothing shows that the edge ends. */
function isMostlyEdge(
  { edgeSums, visibleSums }: LineProfile,
  start: number,
  end: number,
): boolean {
  return (
    countBetween(edgeSums, start, end) >=
    countBetween(visibleSums, start, end) / 2
  );
}
