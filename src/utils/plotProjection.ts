import type { Coordinates } from '../../domain/locations';

const MILES_PER_DEGREE = 69;
const MIN_SPAN_MILES = 0.25;

interface PlotPoint {
  x: number;
  y: number;
}

interface PlotArea {
  width: number;
  height: number;
  margin: number;
}

function getExtent(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

/** Fits `positions` into `area`, north up. The earth is flat enough at this scale. */
export function fitProjection(
  positions: readonly Coordinates[],
  { width, height, margin }: PlotArea,
) {
  const latitudes = getExtent(positions.map(position => position.lat));
  const longitudes = getExtent(positions.map(position => position.lng));
  const milesPerLongitude =
    MILES_PER_DEGREE * Math.cos((latitudes.middle * Math.PI) / 180);
  const pointsPerMile = Math.min(
    (width - 2 * margin) /
      Math.max(longitudes.span * milesPerLongitude, MIN_SPAN_MILES),
    (height - 2 * margin) /
      Math.max(latitudes.span * MILES_PER_DEGREE, MIN_SPAN_MILES),
  );
  return {
    pointsPerMile,
    toPlotPoint: ({ lat, lng }: Coordinates): PlotPoint => ({
      x:
        width / 2 +
        (lng - longitudes.middle) * milesPerLongitude * pointsPerMile,
      y:
        height / 2 -
        (lat - latitudes.middle) * MILES_PER_DEGREE * pointsPerMile,
    }),
  };
}

/** Moves each point along a spiral until it is `minDistance` from all earlier ones. */
export function separatePoints(
  points: readonly PlotPoint[],
  minDistance: number,
): PlotPoint[] {
  const separated: PlotPoint[] = [];
  const isTooClose = (point: PlotPoint) =>
    separated.some(
      other => Math.hypot(other.x - point.x, other.y - point.y) < minDistance,
    );
  for (const point of points) {
    let candidate = point;
    for (let offset = 1; isTooClose(candidate); offset++) {
      candidate = {
        x: point.x + offset * Math.cos(offset),
        y: point.y + offset * Math.sin(offset),
      };
    }
    separated.push(candidate);
  }
  return separated;
}
