import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import type { PhotoPicker, PickedPhoto } from '../deviceServices';
import { JPEG_QUALITY, MAX_PHOTO_SIDE_PX } from './photoEncoding';
import { reencodePhoto } from './reencodePhoto';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  quality: JPEG_QUALITY,
  includeBase64: true,
};
const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

function getAssetPath({ uri = '' }: Asset): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

/** Always re-encodes: if its resize fails, the picker returns the original. */
function readJpeg(asset: Asset): Promise<Uint8Array> {
  const fileBytes = Buffer.from(asset.base64 ?? '', 'base64');
  return reencodePhoto(getAssetPath(asset), fileBytes);
}

async function readResponse(
  response: ImagePickerResponse,
): Promise<PickedPhoto> {
  const { assets, didCancel, errorCode, errorMessage } = response;
  if (assets?.[0]) {
    return { status: 'picked', jpeg: await readJpeg(assets[0]) };
  }
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }
  throw new Error(
    `Image picker failed with errorCode "${errorCode}": ${errorMessage}`,
  );
}

async function deletePickerFiles({
  assets = [],
}: ImagePickerResponse): Promise<void> {
  await Promise.all(assets.map(asset => unlink(getAssetPath(asset))));
  // Android also leaves a copy of the original, which the response omits.
  const cachedFiles = await readDir(CachesDirectoryPath);
  await Promise.all(
    cachedFiles
      .filter(file => file.name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX))
      .map(file => unlink(file.path)),
  );
}

export const systemPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The picker reports a denial as `others` on Android, and not at all on iOS.
    if (
      source === 'camera' &&
      !(await VisionCamera.requestCameraPermission())
    ) {
      return { status: 'cameraDenied' };
    }
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    try {
      return await readResponse(response);
    } finally {
      await deletePickerFiles(response);
    }
  },
};
