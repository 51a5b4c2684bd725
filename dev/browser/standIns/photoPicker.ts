import { JPEG_QUALITY } from '../../../src/services/device/photoEncoding';
import type { PhotoPicker } from '../../../src/services/deviceServices';
import { drawImageFile, encodeCanvas } from '../canvas';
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
  const { canvas } = await drawImageFile(file);
  return encodeCanvas(canvas, JPEG_QUALITY);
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
