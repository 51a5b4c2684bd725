import { limitSize } from './analysisSize';
import type { Size } from './geometry';
import type { RgbaImage } from './types';

/** The reduced photo, one plane per channel. Green serves as brightness. */
export interface Thumbnail extends Size {
  red: Uint8Array;
  green: Uint8Array;
  blue: Uint8Array;
}

/** Averages 2×2 samples a pixel, so the cost is independent of `image`'s size. */
export function createThumbnail(
  image: RgbaImage,
  longSidePx: number,
): Thumbnail {
  const { width, height } = limitSize(image, longSidePx);
  const { data } = image;
  const red = new Uint8Array(width * height);
  const green = new Uint8Array(width * height);
  const blue = new Uint8Array(width * height);
  const columnOffsets = getSampleOffsets(image.width, width, 4);
  const rowOffsets = getSampleOffsets(image.height, height, image.width * 4);

  for (let y = 0, index = 0; y < height; y++) {
    const top = rowOffsets[2 * y] ?? 0;
    const bottom = rowOffsets[2 * y + 1] ?? 0;
    for (let x = 0; x < width; x++, index++) {
      const left = columnOffsets[2 * x] ?? 0;
      const right = columnOffsets[2 * x + 1] ?? 0;
      const topLeft = top + left;
      const topRight = top + right;
      const bottomLeft = bottom + left;
      const bottomRight = bottom + right;
      red[index] =
        ((data[topLeft] ?? 0) +
          (data[topRight] ?? 0) +
          (data[bottomLeft] ?? 0) +
          (data[bottomRight] ?? 0)) /
        4;
      green[index] =
        ((data[topLeft + 1] ?? 0) +
          (data[topRight + 1] ?? 0) +
          (data[bottomLeft + 1] ?? 0) +
          (data[bottomRight + 1] ?? 0)) /
        4;
      blue[index] =
        ((data[topLeft + 2] ?? 0) +
          (data[topRight + 2] ?? 0) +
          (data[bottomLeft + 2] ?? 0) +
          (data[bottomRight + 2] ?? 0)) /
        4;
    }
  }
  return { width, height, red, green, blue };
}

/** The byte offsets of two evenly spaced samples per target pixel on one axis. */
function getSampleOffsets(
  sourceLength: number,
  targetLength: number,
  strideBytes: number,
): Int32Array {
  const spacing = sourceLength / (2 * targetLength);
  return new Int32Array(2 * targetLength).map(
    (_, index) => Math.floor((index + 0.5) * spacing) * strideBytes,
  );
}

/** The largest difference in any channel between two pixels. */
export function getColorDistance(
  { red, green, blue }: Thumbnail,
  firstIndex: number,
  secondIndex: number,
): number {
  return Math.max(
    Math.abs((red[firstIndex] ?? 0) - (red[secondIndex] ?? 0)),
    Math.abs((green[firstIndex] ?? 0) - (green[secondIndex] ?? 0)),
    Math.abs((blue[firstIndex] ?? 0) - (blue[secondIndex] ?? 0)),
  );
}

/** The index of the pixel nearest to (`x`, `y`), clamped to the frame. */
export function getPixelIndex(
  { width, height }: Size,
  x: number,
  y: number,
): number {
  const column = x < 0 ? 0 : x > width - 1 ? width - 1 : Math.round(x);
  const row = y < 0 ? 0 : y > height - 1 ? height - 1 : Math.round(y);
  return row * width + column;
}
