import { MAX_CHECK_JPEG_BYTES } from '../../../domain/deposits';
import { encodeCheckJpeg, limitPhotoSize } from './photoEncoding';

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
  [10_000, 1, { width: 2048, height: 1 }],
])('limits %i × %i to %j', (width, height, expected) => {
  expect(limitPhotoSize({ width, height })).toEqual(expected);
});

test('encodes a check at the highest quality that fits', async () => {
  const jpeg = await encodeCheckJpeg(
    async quality => new Uint8Array(quality * 2 * MAX_CHECK_JPEG_BYTES),
  );

  expect(jpeg.length).toBe(MAX_CHECK_JPEG_BYTES);
});

test('rejects a check that fits at no quality', async () => {
  await expect(
    encodeCheckJpeg(async () => new Uint8Array(MAX_CHECK_JPEG_BYTES + 1)),
  ).rejects.toThrow('at every quality');
});
