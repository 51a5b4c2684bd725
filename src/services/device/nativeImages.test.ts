import { encodeJpeg, readResizedImage, readRgbaImage } from './nativeImages';
import {
  createMockImage,
  parseMockJpeg,
  undisposedImages,
} from './nitroImage.test.mocks';

function createTwoPixelImage(pixelFormat, bytes) {
  const { buffer } = Uint8Array.from(bytes);
  return {
    toRawPixelDataAsync: async () => ({
      buffer,
      width: 2,
      height: 1,
      pixelFormat,
    }),
  };
}

test.each([
  ['RGBA', [1, 2, 3, 255, 4, 5, 6, 255]],
  ['BGRA', [3, 2, 1, 255, 6, 5, 4, 255]],
  ['ARGB', [255, 1, 2, 3, 255, 4, 5, 6]],
  ['XBGR', [0, 3, 2, 1, 0, 6, 5, 4]],
  ['BGR', [3, 2, 1, 6, 5, 4]],
])('converts %s to opaque RGBA', async (pixelFormat, bytes) => {
  const { data } = await readRgbaImage(createTwoPixelImage(pixelFormat, bytes));

  expect([...data]).toEqual([1, 2, 3, 255, 4, 5, 6, 255]);
});

test('rejects an unknown pixel format', async () => {
  await expect(
    readRgbaImage(createTwoPixelImage('unknown', [])),
  ).rejects.toThrow('pixelFormat "unknown"');
});

test('reduces an image to a fifth in three steps', async () => {
  const size = { width: 200, height: 100 };

  const jpeg = await readResizedImage(createMockImage(1000, 500), size, image =>
    encodeJpeg(image, 1),
  );

  expect(parseMockJpeg(jpeg)).toMatchObject({
    ...size,
    operations: ['resize', 'resize', 'resize'],
  });
});

test('disposes of the resized images when reading fails', async () => {
  const image = createMockImage(1000, 500);
  const read = () => Promise.reject(new Error('Out of memory'));

  await expect(
    readResizedImage(image, { width: 200, height: 100 }, read),
  ).rejects.toThrow('Out of memory');
  expect([...undisposedImages]).toEqual([image]);
});
