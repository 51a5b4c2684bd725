import { limitSize } from '../../../domain/checkPhoto/analysisSize';
import type { Size } from '../../../domain/checkPhoto/geometry';
import { MAX_CHECK_JPEG_BYTES } from '../../../domain/deposits';

/** Enough to read a long receipt, and for 1,200 pixels across a check. */
export const MAX_PHOTO_SIDE_PX = 2048;
export const JPEG_QUALITY = 0.8;
const CHECK_JPEG_QUALITIES = [JPEG_QUALITY, 0.65, 0.5, 0.35, 0.2];

export function limitPhotoSize(size: Size): Size {
  return limitSize(size, MAX_PHOTO_SIDE_PX);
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
