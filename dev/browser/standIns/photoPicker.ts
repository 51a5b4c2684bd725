import {
  JPEG_QUALITY,
  limitPhotoSize,
} from '../../../src/services/device/photoEncoding';
import type { PhotoPicker } from '../../../src/services/deviceServices';
import { requestPermission } from '../permissions';

/** Resolves to null on cancel. */
function chooseImageFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function encodeJpeg(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const { width, height } = limitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** Both sources open the browser's file chooser. */
export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await requestPermission('camera'))) {
      return { status: 'cameraDenied' };
    }
    const file = await chooseImageFile();
    return file
      ? { status: 'picked', jpeg: await encodeJpeg(file) }
      : { status: 'cancelled' };
  },
};
