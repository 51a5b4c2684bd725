import { isUnderexposed } from './exposure';
import { findSheet } from './findSheet';
import { isBlurry } from './sharpness';
import { createThumbnail } from './thumbnail';
import type { PhotoVerdict, RgbaImage } from './types';

/** Just separates a check's printed border from the edge of the paper. */
const THUMBNAIL_LONG_SIDE_PX = 360;
/** At this size, the edge of a blurred sheet is distinct again. */
const COARSE_THUMBNAIL_LONG_SIDE_PX = 150;

/** Accepts an image of any size. The corners are in `image`'s pixels. */
export function analyzeCheckPhoto(image: RgbaImage): PhotoVerdict {
  const thumbnail = createThumbnail(image, THUMBNAIL_LONG_SIDE_PX);
  if (isUnderexposed(thumbnail)) {
    return { verdict: 'retake', reason: 'dark', corners: null };
  }
  const corners = findSheet(thumbnail, image);
  if (!corners) {
    return diagnoseMissingSheet(image);
  }
  return isBlurry(image, corners)
    ? { verdict: 'retake', reason: 'blurry', corners }
    : { verdict: 'accept', reason: null, corners };
}

/** Heavy blur also erases corners, and reframing the check would not fix that. */
function diagnoseMissingSheet(image: RgbaImage): PhotoVerdict {
  const corners = findSheet(
    createThumbnail(image, COARSE_THUMBNAIL_LONG_SIDE_PX),
    image,
  );
  return corners && isBlurry(image, corners)
    ? { verdict: 'retake', reason: 'blurry', corners }
    : { verdict: 'retake', reason: 'corners', corners: null };
}
