import { Buffer } from 'buffer';

export const undisposedImages = new Set();

beforeEach(() => undisposedImages.clear());

/** Its JPEG is a JSON description, which `parseMockJpeg` reads. */
export function createMockImage(width, height, operations = []) {
  function assertUndisposed() {
    if (!undisposedImages.has(image)) {
      throw new Error('The image was used after dispose');
    }
  }

  async function deriveImage(operation, newWidth = width, newHeight = height) {
    assertUndisposed();
    return createMockImage(newWidth, newHeight, [...operations, operation]);
  }

  const image = {
    width,
    height,
    resizeAsync: (newWidth, newHeight) =>
      deriveImage('resize', newWidth, newHeight),
    rotateAsync: degrees => deriveImage(`rotate ${degrees}`),
    mirrorHorizontallyAsync: () => deriveImage('mirror'),
    async toEncodedImageDataAsync(format, quality) {
      assertUndisposed();
      const json = JSON.stringify({
        width,
        height,
        operations,
        format,
        quality,
      });
      return { buffer: Uint8Array.from(Buffer.from(json)).buffer };
    },
    async toRawPixelDataAsync() {
      assertUndisposed();
      const buffer = new ArrayBuffer(width * height * 4);
      return { buffer, width, height, pixelFormat: 'BGRA' };
    },
    dispose: () => undisposedImages.delete(image),
  };
  undisposedImages.add(image);
  return image;
}

export function parseMockJpeg(jpeg) {
  return JSON.parse(Buffer.from(jpeg).toString());
}
