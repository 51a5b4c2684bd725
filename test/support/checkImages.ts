import { createHash, randomUUID } from 'node:crypto';
import { encode } from 'jpeg-js';

export const CHECK_IMAGE_SIDE_PX = 16;

/** One side of a `submitDeposit` request. Equal seeds give equal JPEGs. */
export function createCheckImage(seed: string = randomUUID()) {
  const pattern = createHash('sha256').update(seed).digest();
  const data = Buffer.alloc(
    CHECK_IMAGE_SIDE_PX * CHECK_IMAGE_SIDE_PX * 4,
    pattern,
  );
  const jpeg = encode(
    { width: CHECK_IMAGE_SIDE_PX, height: CHECK_IMAGE_SIDE_PX, data },
    90,
  ).data;
  return { storageKey: `check/${seed}`, jpegBase64: jpeg.toString('base64') };
}
