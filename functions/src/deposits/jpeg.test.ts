import fc from 'fast-check';
import { encode } from 'jpeg-js';
import { isPlausibleJpeg } from './jpeg';

const JPEG = encode({
  width: 8,
  height: 8,
  data: Buffer.alloc(256, 'pixel'),
}).data;

test('accepts a JPEG', () => {
  expect(isPlausibleJpeg(JPEG)).toBe(true);
});

test('refuses every truncation of a JPEG', () => {
  const truncations = [...JPEG.keys()].map(end => JPEG.subarray(0, end));
  expect(truncations.filter(isPlausibleJpeg)).toEqual([]);
});

test('refuses a frame with no pixels', () => {
  const heightIndex = JPEG.indexOf('ffc0', 0, 'hex') + 5;
  const bytes = Buffer.from(JPEG).fill(0, heightIndex, heightIndex + 2);
  expect(isPlausibleJpeg(bytes)).toBe(false);
});

test('refuses arbitrary bytes between the start and end markers', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), body => {
      const bytes = Buffer.from([0xff, 0xd8, 0xff, ...body, 0xff, 0xd9]);
      expect(isPlausibleJpeg(bytes)).toBe(false);
    }),
    { seed: 1 },
  );
});
