import { isInFrame, type Size } from './geometry';
import { getPosition, type LineProfile } from './lineProfile';
import { createSide, type Intersection, type Side } from './sides';
import type { Corners, Point } from './types';

/** Perspective keeps a corner between 55° and 125°. */
const MIN_CORNER_SINE = 0.82;
/** As a fraction of the photo's long side. Excludes the amount box and pens. */
const MIN_SIDE_FRACTION = 0.1;
/** Lets the true outline of a cut-off check outrank rectangles printed on it. */
const MAX_OUT_OF_FRAME_PX = 80;
interface Outline {
  /** In cyclic order, from any corner and in either direction. */
  corners: Corners;
  score: number;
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
    const right = findSide(rightNode, topNode, bottomNode, minSidePx);
    if (!right) {
      continue;
    }
    for (const { node: leftNode, side: left } of connectors) {
      const top = findSide(topNode, leftNode, rightNode, minSidePx);
      const bottom =
        top && findSide(bottomNode, leftNode, rightNode, minSidePx);
      if (top && bottom && !isGridCell([top, right, bottom, left])) {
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

function findSide(
  { profile, intersections }: LineNode,
  startNode: LineNode,
  endNode: LineNode,
  minSidePx: number,
): Side | null {
  const start = intersections[startNode.index];
  const end = intersections[endNode.index];
  return start && end && Math.abs(end.position - start.position) >= minSidePx
    ? createSide(profile, start, end)
    : null;
}

/** One side of a check can line up with a stripe by chance, but two rarely do. */
function isGridCell(sides: Side[]): boolean {
  return sides.filter(side => side.overshootsBothEnds).length > 1;
}
