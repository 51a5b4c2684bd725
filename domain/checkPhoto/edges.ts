import type { Size } from './geometry';
import type { Thumbnail } from './thumbnail';

/** White paper on a white desk differs by only a few levels of 255. */
const MIN_EDGE_CONTRAST = 2.5;
/** The Sobel kernel's response to a step of one level. */
const SOBEL_GAIN = 4;

/** Noise and a textured desk turn the gradient along a straight edge this far. */
export const MAX_ANGLE_ERROR_DEGREES = 20;

export interface EdgeMap extends Size {
  /** The indices of the edge pixels. */
  indices: number[];
  /** In levels of 255, and 0 where there is no edge. */
  contrasts: Uint8ClampedArray;
  /** The direction toward the brighter side, from 0 to 359. */
  anglesDegrees: Uint16Array;
}

interface Gradients {
  horizontal: Int16Array;
  vertical: Int16Array;
  squaredMagnitudes: Int32Array;
}

/** Finds the pixels where the color changes faster than on either side. */
export function findEdges(thumbnail: Thumbnail): EdgeMap {
  const { width, height } = thumbnail;
  const { horizontal, vertical, squaredMagnitudes } = getGradients(thumbnail);
  const indices: number[] = [];
  const contrasts = new Uint8ClampedArray(width * height);
  const anglesDegrees = new Uint16Array(width * height);
  const minSquaredMagnitude = (MIN_EDGE_CONTRAST * SOBEL_GAIN) ** 2;

  for (let index = width; index < width * (height - 1); index++) {
    const squaredMagnitude = squaredMagnitudes[index] ?? 0;
    if (squaredMagnitude < minSquaredMagnitude) {
      continue;
    }
    const dx = horizontal[index] ?? 0;
    const dy = vertical[index] ?? 0;
    const stride = dx * dx > dy * dy ? 1 : width;
    if (
      squaredMagnitude > (squaredMagnitudes[index - stride] ?? 0) &&
      squaredMagnitude >= (squaredMagnitudes[index + stride] ?? 0)
    ) {
      indices.push(index);
      contrasts[index] = Math.sqrt(squaredMagnitude) / SOBEL_GAIN;
      anglesDegrees[index] =
        Math.round((Math.atan2(dy, dx) * 180) / Math.PI + 360) % 360;
    }
  }
  return { width, height, indices, contrasts, anglesDegrees };
}

/** Red and blue together show a change of brightness or of tint. */
function getGradients({ width, height, red, blue }: Thumbnail): Gradients {
  const gradients = {
    horizontal: new Int16Array(width * height),
    vertical: new Int16Array(width * height),
    squaredMagnitudes: new Int32Array(width * height),
  };
  for (let y = 1; y < height - 1; y++) {
    mergeRowGradients(gradients, red, width, y);
    mergeRowGradients(gradients, blue, width, y);
  }
  return gradients;
}

/** Stores the Sobel gradient of `plane` where it exceeds the stored gradient. */
function mergeRowGradients(
  { horizontal, vertical, squaredMagnitudes }: Gradients,
  plane: Uint8Array,
  width: number,
  y: number,
): void {
  let leftSum = 0;
  let centerSum = 0;
  let leftDifference = 0;
  let centerDifference = 0;
  for (let x = 0, index = y * width; x < width; x++, index++) {
    const above = plane[index - width] ?? 0;
    const below = plane[index + width] ?? 0;
    const rightSum = above + 2 * (plane[index] ?? 0) + below;
    const rightDifference = below - above;
    const dx = rightSum - leftSum;
    const dy = leftDifference + 2 * centerDifference + rightDifference;
    const squaredMagnitude = dx * dx + dy * dy;
    if (x >= 2 && squaredMagnitude > (squaredMagnitudes[index - 1] ?? 0)) {
      horizontal[index - 1] = dx;
      vertical[index - 1] = dy;
      squaredMagnitudes[index - 1] = squaredMagnitude;
    }
    leftSum = centerSum;
    centerSum = rightSum;
    leftDifference = centerDifference;
    centerDifference = rightDifference;
  }
}
