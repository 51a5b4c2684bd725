import {
  JPEG_QUALITY,
  MAX_PHOTO_SIDE_PX,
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
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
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
