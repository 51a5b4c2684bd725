import type { Point, RgbaImage } from '../../domain/checkPhoto/types';

export type Color = readonly [red: number, green: number, blue: number];

/** Draws an antialiased polyline with round caps. */
export function drawPolyline(
  image: RgbaImage,
  points: Point[],
  widthPx: number,
  color: Color,
): void {
  points.slice(1).forEach((end, index) => {
    const start = points[index] ?? end;
    const dx = end[0] - start[0];
    const dy = end[1] - start[1];
    const squaredLength = dx * dx + dy * dy || 1;
    fillShape(image, [start, end], widthPx / 2, color, (x, y) => {
      const projection =
        ((x - start[0]) * dx + (y - start[1]) * dy) / squaredLength;
      const fraction = Math.max(0, Math.min(1, projection));
      return (
        widthPx / 2 -
        Math.hypot(x - start[0] - fraction * dx, y - start[1] - fraction * dy)
      );
    });
  });
}

/** Fills an antialiased convex polygon whose `points` run clockwise. */
export function fillPolygon(
  image: RgbaImage,
  points: readonly Point[],
  color: Color,
): void {
  const sides = points.map((start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    return {
      start,
      normalX: (start[1] - end[1]) / length,
      normalY: (end[0] - start[0]) / length,
    };
  });
  fillShape(image, points, 0, color, (x, y) => {
    let depthPx = Infinity;
    for (const { start, normalX, normalY } of sides) {
      depthPx = Math.min(
        depthPx,
        (x - start[0]) * normalX + (y - start[1]) * normalY,
      );
    }
    return depthPx;
  });
}

/** `getDepthPx` is the signed distance to the shape's outline, positive inside. */
function fillShape(
  { width, height, data }: RgbaImage,
  points: readonly Point[],
  paddingPx: number,
  color: Color,
  getDepthPx: (x: number, y: number) => number,
): void {
  const [left, right] = getPixelRange(
    points.map(([x]) => x),
    paddingPx,
    width,
  );
  const [top, bottom] = getPixelRange(
    points.map(([, y]) => y),
    paddingPx,
    height,
  );
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const opacity = Math.min(1, getDepthPx(x, y) + 0.5);
      for (let channel = 0; opacity > 0 && channel < 3; channel++) {
        const offset = 4 * (y * width + x) + channel;
        data[offset] =
          (data[offset] ?? 0) * (1 - opacity) + (color[channel] ?? 0) * opacity;
      }
    }
  }
}

function getPixelRange(
  coordinates: number[],
  paddingPx: number,
  length: number,
): [first: number, last: number] {
  return [
    Math.max(0, Math.floor(Math.min(...coordinates) - paddingPx)),
    Math.min(length - 1, Math.ceil(Math.max(...coordinates) + paddingPx)),
  ];
}

/** Applies a box blur along one axis, in place. */
export function blurImage(
  { width, height, data }: RgbaImage,
  axis: 'x' | 'y',
  radiusPx: number,
): void {
  const source = data.slice();
  const [length, stride, lineCount, lineStride] =
    axis === 'x'
      ? [width, 4, height, 4 * width]
      : [height, 4 * width, width, 4];
  const getLevel = (lineOffset: number, position: number) =>
    source[lineOffset + Math.max(0, Math.min(length - 1, position)) * stride] ??
    0;
  for (let line = 0; line < lineCount; line++) {
    for (let channel = 0; channel < 3; channel++) {
      const lineOffset = line * lineStride + channel;
      let sum = 0;
      for (let position = -radiusPx; position <= radiusPx; position++) {
        sum += getLevel(lineOffset, position);
      }
      for (let position = 0; position < length; position++) {
        data[lineOffset + position * stride] = sum / (2 * radiusPx + 1);
        sum +=
          getLevel(lineOffset, position + radiusPx + 1) -
          getLevel(lineOffset, position - radiusPx);
      }
    }
  }
}

/** Multiplies each pixel's color by `getGain`, in place. */
export function applyGain(
  { width, height, data }: RgbaImage,
  getGain: (x: number, y: number) => number,
): void {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const gain = getGain(x, y);
      for (let channel = 0; channel < 3; channel++) {
        const offset = 4 * (y * width + x) + channel;
        data[offset] = Math.min(255, (data[offset] ?? 0) * gain);
      }
    }
  }
}

export function createImage(
  width: number,
  height: number,
  color: Color,
): RgbaImage {
  const [pixel = 0] = new Uint32Array(Uint8Array.of(...color, 255).buffer);
  return {
    width,
    height,
    data: new Uint8Array(new Uint32Array(width * height).fill(pixel).buffer),
  };
}
