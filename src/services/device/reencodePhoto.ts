import { createReader } from 'exifreader/core';
import { gif, heic, jpeg, png, webp } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import { type Image, Images } from 'react-native-nitro-image';
import { encodeJpeg, readAndDispose, readResizedImage } from './nativeImages';
import { JPEG_QUALITY, limitPhotoSize } from './photoEncoding';

interface Correction {
  /** Mirroring precedes the rotation. */
  isMirrored: boolean;
  clockwiseDegrees: number;
}

const CORRECTIONS_BY_EXIF_ORIENTATION: Record<number, Correction> = {
  2: { isMirrored: true, clockwiseDegrees: 0 },
  3: { isMirrored: false, clockwiseDegrees: 180 },
  4: { isMirrored: true, clockwiseDegrees: 180 },
  5: { isMirrored: true, clockwiseDegrees: 270 },
  6: { isMirrored: false, clockwiseDegrees: 90 },
  7: { isMirrored: true, clockwiseDegrees: 90 },
  8: { isMirrored: false, clockwiseDegrees: 270 },
};

const orientationReader = createReader({
  formats: [jpeg, png, heic, webp, gif],
  tags: [Orientation],
});

/** iOS applies the orientation tag when it decodes a file; Android does not. */
async function readCorrection(
  fileBytes: Uint8Array,
): Promise<Correction | undefined> {
  if (Platform.OS === 'ios') {
    return undefined;
  }
  const { exif } = await orientationReader.load(
    new Uint8Array(fileBytes).buffer,
  );
  return CORRECTIONS_BY_EXIF_ORIENTATION[Number(exif?.Orientation?.value)];
}

function encodePhoto(image: Image): Promise<Uint8Array> {
  return encodeJpeg(image, JPEG_QUALITY);
}

function encodeCorrectedPhoto(
  image: Image,
  { isMirrored, clockwiseDegrees }: Correction,
): Promise<Uint8Array> {
  const rotateAndEncode = (source: Image) =>
    readAndDispose(source.rotateAsync(clockwiseDegrees), encodePhoto);
  return isMirrored
    ? readAndDispose(image.mirrorHorizontallyAsync(), rotateAndEncode)
    : rotateAndEncode(image);
}

/** Returns an upright JPEG without metadata. `fileBytes` are those at `path`. */
export async function reencodePhoto(
  path: string,
  fileBytes: Uint8Array,
): Promise<Uint8Array> {
  const correction = await readCorrection(fileBytes);
  return readAndDispose(Images.loadFromFileAsync(path), image =>
    readResizedImage(image, limitPhotoSize(image), resizedImage =>
      correction
        ? encodeCorrectedPhoto(resizedImage, correction)
        : encodePhoto(resizedImage),
    ),
  );
}
