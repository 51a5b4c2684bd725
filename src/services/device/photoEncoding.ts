/** Large enough to read a long receipt. */
export const MAX_PHOTO_SIDE_PX = 2048;
export const JPEG_QUALITY = 0.8;

interface PixelSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio and never upscales. */
export function limitPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
