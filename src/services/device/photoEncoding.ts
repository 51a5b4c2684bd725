import { MAX_CHECK_JPEG_BYTES } from '../../../domain/deposits';

/** Large enough to read a long receipt. */
export const MAX_PHOTO_SIDE_PX = 2048;
export const JPEG_QUALITY = 0.8;
const CHECK_JPEG_QUALITIES = [JPEG_QUALITY, 0.65, 0.5, 0.35, 0.2];

export interface PixelSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio and never upscales. */
export function limitPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Lowers the quality, never the resolution, until the JPEG fits the limit. */
export async function encodeCheckJpeg(
  encodeAtQuality: (quality: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  for (const quality of CHECK_JPEG_QUALITIES) {
    const jpeg = await encodeAtQuality(quality);
    if (jpeg.length <= MAX_CHECK_JPEG_BYTES) {
      return jpeg;
    }
  }
  throw new Error(
    `The JPEG exceeds ${MAX_CHECK_JPEG_BYTES} bytes at every quality`,
  );
}
