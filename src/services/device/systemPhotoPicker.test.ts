import { listFileNames, mockFileSystem } from './fileSystem.test.mocks';
import { nativeImagePicker } from './nativeModules.test.mocks';
import { Buffer } from 'buffer';
import { writeFileSync } from 'node:fs';
import { Images } from 'react-native-nitro-image';
import { VisionCamera } from 'react-native-vision-camera';
import { systemPhotoPicker } from './systemPhotoPicker';

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 1);
const REENCODED_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 2);
const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

const decodedImage = {
  width: 800,
  height: 600,
  resizeAsync: async () => decodedImage,
  toEncodedImageDataAsync: async () => ({ buffer: REENCODED_JPEG.buffer }),
};

function writeCacheFile(name, bytes) {
  const path = `${mockFileSystem.CachesDirectoryPath}/${name}`;
  writeFileSync(path, bytes);
  return path;
}

function mockResponse(response) {
  Object.values(nativeImagePicker).forEach(launchPicker =>
    launchPicker.mockImplementation((_options, callback) => callback(response)),
  );
}

function mockPickedImage(bytes, size = { width: 800, height: 600 }) {
  const uri = `file://${writeCacheFile('picked', bytes)}`;
  const base64 = Buffer.from(bytes).toString('base64');
  mockResponse({ assets: [{ uri, base64, ...size }] });
}

beforeEach(() => {
  VisionCamera.requestCameraPermission.mockReset().mockResolvedValue(true);
  Images.loadFromFileAsync.mockResolvedValue(decodedImage);
  mockPickedImage(JPEG);
});

describe.each([
  ['camera', nativeImagePicker.launchCamera],
  ['library', nativeImagePicker.launchImageLibrary],
])('from the %s', (source, launchPicker) => {
  test('returns the JPEG', async () => {
    expect(await systemPhotoPicker.pickPhoto(source)).toEqual({
      status: 'picked',
      jpeg: JPEG,
    });
  });

  test('requests downscaling and re-encoding', async () => {
    await systemPhotoPicker.pickPhoto(source);

    const [options] = launchPicker.mock.lastCall;
    expect(options).toMatchObject({
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
    });
  });

  test('reports a cancellation', async () => {
    mockResponse({ didCancel: true });

    expect(await systemPhotoPicker.pickPhoto(source)).toEqual({
      status: 'cancelled',
    });
  });

  test('rejects on a picker error', async () => {
    mockResponse({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(systemPhotoPicker.pickPhoto(source)).rejects.toThrow(
      'Activity error',
    );
  });
});

test('reports a denied permission without opening the camera', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await systemPhotoPicker.pickPhoto('camera')).toEqual({
    status: 'cameraDenied',
  });
  expect(nativeImagePicker.launchCamera).not.toHaveBeenCalled();
});

test('requests no permission for the library', async () => {
  await systemPhotoPicker.pickPhoto('library');

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('reports a missing camera', async () => {
  mockResponse({ errorCode: 'camera_unavailable' });

  expect(await systemPhotoPicker.pickPhoto('camera')).toEqual({
    status: 'cameraUnavailable',
  });
});

test('converts a PNG to JPEG', async () => {
  mockPickedImage(PNG);

  const { jpeg } = await systemPhotoPicker.pickPhoto('library');

  expect(jpeg).toEqual(REENCODED_JPEG);
});

test('re-encodes an original that the picker failed to resize', async () => {
  mockPickedImage(JPEG, { width: 4032, height: 3024 });

  const { jpeg } = await systemPhotoPicker.pickPhoto('library');

  expect(jpeg).toEqual(REENCODED_JPEG);
});

test('deletes the files of the picker and no others', async () => {
  writeCacheFile('rn_image_picker_lib_temp_original.jpg', JPEG);
  writeCacheFile('unrelated', JPEG);

  await systemPhotoPicker.pickPhoto('library');

  expect(listFileNames()).toEqual(['unrelated']);
});

test('deletes the picked file when decoding fails', async () => {
  mockPickedImage(PNG);
  Images.loadFromFileAsync.mockRejectedValue(new Error('Corrupt image'));

  await expect(systemPhotoPicker.pickPhoto('library')).rejects.toThrow(
    'Corrupt image',
  );
  expect(listFileNames()).toEqual([]);
});
