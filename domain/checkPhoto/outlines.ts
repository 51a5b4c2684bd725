import { isInFrame, type Size } from './geometry';
import { countBetween, getPosition, type LineProfile } from './lineProfile';
import type { Corners, Point } from './types';

/** Perspective keeps a corner between 55° and 125°. */
const MIN_CORNER_SINE = 0.82;
/** As a fraction of the photo's long side. Excludes the amount box and pens. */
const MIN_SIDE_FRACTION = 0.1;
/** A thumb or a fold can hide up to half of a side. */
const MIN_EDGE_COVERAGE = 0.45;
/** Lets the true outline of a cut-off check outrank rectangles printed on it. */
const MAX_OUT_OF_FRAME_PX = 80;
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

interface Side {
  start: Point;
  end: Point;
  score: number;
}

interface Outline {
  /** In cyclic order, from any corner and in either direction. */
  corners: Corners;
  score: number;
}

interface Intersection {
  point: Point;
  /** Along the line that owns the intersection. */
  position: number;
}

interface LineNode {
  index: number;
  profile: LineProfile;
  /** By the other line's index. Null where the lines cannot form a corner. */
  intersections: (Intersection | null)[];
}

/** Returns the quadrilaterals with a corner in the frame, highest score first. */
export function findOutlines(profiles: LineProfile[], size: Size): Outline[] {
  const minSidePx = MIN_SIDE_FRACTION * Math.max(size.width, size.height);
  const nodes = profiles.map((profile, index) => ({
    index,
    profile,
    intersections: profiles.map(other => intersectLines(profile, other, size)),
  }));
  return nodes
    .flatMap(first => {
      const laterNodes = nodes.slice(first.index + 1);
      const crossingNodes = laterNodes.filter(
        node => first.intersections[node.index],
      );
      return laterNodes
        .filter(node => !first.intersections[node.index])
        .flatMap(opposite =>
          findOutlinesBetween(first, opposite, crossingNodes, minSidePx),
        );
    })
    .filter(({ corners }) => corners.some(corner => isInFrame(corner, size)))
    .sort((first, second) => second.score - first.score);
}

function findOutlinesBetween(
  topNode: LineNode,
  bottomNode: LineNode,
  crossingNodes: LineNode[],
  minSidePx: number,
): Outline[] {
  const outlines: Outline[] = [];
  const connectors: { node: LineNode; side: Side }[] = [];
  for (const rightNode of crossingNodes) {
    const right = createSide(rightNode, topNode, bottomNode, minSidePx);
    if (!right) {
      continue;
    }
    for (const { node: leftNode, side: left } of connectors) {
      const top = createSide(topNode, leftNode, rightNode, minSidePx);
      const bottom =
        top && createSide(bottomNode, leftNode, rightNode, minSidePx);
      if (top && bottom) {
        outlines.push({
          corners: [top.start, top.end, bottom.end, bottom.start],
          score: top.score + right.score + bottom.score + left.score,
        });
      }
    }
    connectors.push({ node: rightNode, side: right });
  }
  return outlines;
}

function intersectLines(
  line: LineProfile,
  other: LineProfile,
  size: Size,
): Intersection | null {
  const sine = line.normalX * other.normalY - line.normalY * other.normalX;
  if (Math.abs(sine) < MIN_CORNER_SINE) {
    return null;
  }
  const point: Point = [
    (line.offset * other.normalY - other.offset * line.normalY) / sine,
    (other.offset * line.normalX - line.offset * other.normalX) / sine,
  ];
  return isInFrame(point, size, -MAX_OUT_OF_FRAME_PX)
    ? { point, position: getPosition(line, point) }
    : null;
}

/** The part of a line between two others, or null if it is too short or sparse. */
function createSide(
  { profile, intersections }: LineNode,
  startNode: LineNode,
  endNode: LineNode,
  minSidePx: number,
): Side | null {
  const start = intersections[startNode.index];
  const end = intersections[endNode.index];
  if (!start || !end) {
    return null;
  }
  const visibleCount = countBetween(
    profile.visibleSums,
    start.position,
    end.position,
  );
  const edgeCount = countBetween(
    profile.edgeSums,
    start.position,
    end.position,
  );
  if (
    Math.abs(end.position - start.position) < minSidePx ||
    edgeCount < visibleCount * MIN_EDGE_COVERAGE
  ) {
    return null;
  }
  const low = Math.min(start.position, end.position);
  const high = Math.max(start.position, end.position);
  const overshootCount =
    countBetween(profile.boundarySums, low - OVERSHOOT_LENGTH_PX, low) +
    countBetween(profile.boundarySums, high, high + OVERSHOOT_LENGTH_PX);
  const edgeScore =
    EDGE_SCORE * edgeCount +
    BOUNDARY_SCORE * countBetween(profile.boundarySums, low, high);
  const score =
    edgeScore * (profile.isClearOfFrame ? 1 : FRAME_CONTACT_FACTOR) +
    GAP_SCORE * (visibleCount - edgeCount) +
    OUT_OF_FRAME_SCORE * (high - low - visibleCount) +
    OVERSHOOT_SCORE * overshootCount;
  return { start: start.point, end: end.point, score };
}
