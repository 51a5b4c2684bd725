/** Large enough to read a long receipt. */
export const MAX_PHOTO_SIDE_PX = 2048;
export const JPEG_QUALITY = 0.8;
