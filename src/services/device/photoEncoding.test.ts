import { limitPhotoSize } from './photoEncoding';

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
  [10_000, 1, { width: 2048, height: 1 }],
])('limits %i × %i to %j', (width, height, expected) => {
  expect(limitPhotoSize({ width, height })).toEqual(expected);
});
