import type { CallableRequest } from '../../../domain/callables';
import { type CheckSide, MAX_CHECK_JPEG_BYTES } from '../../../domain/deposits';
import { Refusal } from '../../../domain/refusals';
import { computeSha256 } from '../sha256';
import { isPlausibleJpeg } from './jpeg';

interface CheckImage {
  storageKey: string;
  jpeg: Buffer;
  hash: string;
}

export type CheckImages = Record<CheckSide, CheckImage>;

function parseCheckImage(
  request: CallableRequest<'submitDeposit'>,
  side: CheckSide,
): CheckImage {
  const { storageKey, jpegBase64 } = request[side];
  const jpeg = Buffer.from(jpegBase64, 'base64');
  if (jpeg.length > MAX_CHECK_JPEG_BYTES || !isPlausibleJpeg(jpeg)) {
    throw new Refusal(
      'invalidImage',
      `We couldn’t read the photo of the ${side} of your check. Retake it and try again.`,
    );
  }
  return { storageKey, jpeg, hash: computeSha256(jpeg) };
}

/** Throws a `Refusal` unless `request` carries two different JPEGs. */
export function parseCheckImages(
  request: CallableRequest<'submitDeposit'>,
): CheckImages {
  const front = parseCheckImage(request, 'front');
  const back = parseCheckImage(request, 'back');
  if (front.hash === back.hash) {
    throw new Refusal(
      'duplicateImage',
      'The front and back are the same photo. Take one photo of each side.',
    );
  }
  return { front, back };
}
