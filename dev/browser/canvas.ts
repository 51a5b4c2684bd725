import type { Size } from '../../domain/checkPhoto/geometry';
import { limitPhotoSize } from '../../src/services/device/photoEncoding';

export function createCanvasContext({
  width,
  height,
}: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for a ${width}x${height} canvas`);
  }
  return context;
}

export function drawResizedImage(
  image: CanvasImageSource,
  size: Size,
): OffscreenCanvasRenderingContext2D {
  const context = createCanvasContext(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return context;
}

/** Decodes `file` upright and within the photo size limit. */
export async function drawImageFile(
  file: File,
): Promise<OffscreenCanvasRenderingContext2D> {
  const image = await createImageBitmap(file);
  const context = drawResizedImage(image, limitPhotoSize(image));
  image.close();
  return context;
}

export async function encodeCanvas(
  canvas: OffscreenCanvas,
  quality: number,
): Promise<Uint8Array> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}
