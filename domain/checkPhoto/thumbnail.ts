import { limitSize } from './analysisSize';
import type { Size } from './geometry';
import type { RgbaImage } from './types';

/** Just separates a check's printed border from the edge of the paper. */
const THUMBNAIL_LONG_SIDE_PX = 360;

/** The reduced photo, one plane per channel. Green serves as brightness. */
export interface Thumbnail extends Size {
  red: Uint8Array;
  green: Uint8Array;
  blue: Uint8Array;
}

/** Averages 2×2 samples a pixel, so the cost is independent of `image`'s size. */
export function createThumbnail(image: RgbaImage): Thumbnail {
  const { width, height } = limitSize(image, THUMBNAIL_LONG_SIDE_PX);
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
      const a = top + left;
      const b = top + right;
      const c = bottom + left;
      const d = bottom + right;
      red[index] =
        ((data[a] ?? 0) + (data[b] ?? 0) + (data[c] ?? 0) + (data[d] ?? 0)) / 4;
      green[index] =
        ((data[a + 1] ?? 0) +
          (data[b + 1] ?? 0) +
          (data[c + 1] ?? 0) +
          (data[d + 1] ?? 0)) /
        4;
      blue[index] =
        ((data[a + 2] ?? 0) +
          (data[b + 2] ?? 0) +
          (data[c + 2] ?? 0) +
          (data[d + 2] ?? 0)) /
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
