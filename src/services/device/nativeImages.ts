import type { Image } from 'react-native-nitro-image';
import type { Size } from '../../../domain/checkPhoto/geometry';
import type { RgbaImage } from '../../../domain/checkPhoto/types';

const RGBA_BYTES = 4;
const OPAQUE_ALPHA = 255;

/** Frees the native memory of a photo or image as soon as `read` settles. */
export async function readAndDispose<
  Resource extends { dispose(): void },
  Result,
>(
  resourcePromise: Promise<Resource>,
  read: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  const resource = await resourcePromise;
  try {
    return await read(resource);
  } finally {
    resource.dispose();
  }
}

/**
 * Reduces `image` by at most half per step, because Android's bilinear filter
 * skips pixels beyond that. It resizes at least once, since on iOS that is what
 * applies the orientation to the pixels.
 */
export function readResizedImage<Result>(
  image: Image,
  size: Size,
  read: (resizedImage: Image) => Promise<Result>,
): Promise<Result> {
  const width = Math.max(size.width, Math.ceil(image.width / 2));
  const height = Math.max(size.height, Math.ceil(image.height / 2));
  const isLastStep = width === size.width && height === size.height;
  return readAndDispose(image.resizeAsync(width, height), resizedImage =>
    isLastStep
      ? read(resizedImage)
      : readResizedImage(resizedImage, size, read),
  );
}

/** `quality` is from 0 to 1. The result has none of the source's metadata. */
export async function encodeJpeg(
  image: Image,
  quality: number,
): Promise<Uint8Array> {
  const { buffer } = await image.toEncodedImageDataAsync(
    'jpg',
    Math.round(quality * 100),
  );
  return new Uint8Array(buffer);
}

export async function readRgbaImage(image: Image): Promise<RgbaImage> {
  const { buffer, width, height, pixelFormat } =
    await image.toRawPixelDataAsync();
  if (pixelFormat === 'unknown') {
    throw new Error('Cannot convert pixelFormat "unknown" to RGBA');
  }
  // A format's name lists the bytes of one pixel in memory order.
  const bytesPerPixel = pixelFormat.length;
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  const source = new Uint8Array(buffer);
  const data = new Uint8Array(width * height * RGBA_BYTES).fill(OPAQUE_ALPHA);
  for (let index = 0; index < width * height; index++) {
    const sourceIndex = index * bytesPerPixel;
    const targetIndex = index * RGBA_BYTES;
    data[targetIndex] = source[sourceIndex + redOffset] ?? 0;
    data[targetIndex + 1] = source[sourceIndex + greenOffset] ?? 0;
    data[targetIndex + 2] = source[sourceIndex + blueOffset] ?? 0;
  }
  return { width, height, data };
}
