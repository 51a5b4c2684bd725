import { listFileNames, mockFileSystem } from './fileSystem.test.mocks';
import { nativeImagePicker } from './nativeModules.test.mocks';
import { Buffer } from 'buffer';
import { writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { VisionCamera } from 'react-native-vision-camera';
import {
  createMockImage,
  parseMockJpeg,
  undisposedImages,
} from './nitroImage.test.mocks';
import { systemPhotoPicker } from './systemPhotoPicker';

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const JPEG = createJpegHeader(1);

/** A start marker and an Exif segment whose only tag is the orientation. */
function createJpegHeader(orientation) {
  const exifHeader = 'ffe10022457869660000';
  const tiffHeader = '4d4d002a00000008';
  const tagDirectory = `00010112000300000001000${orientation}000000000000`;
  return Buffer.from(`ffd8${exifHeader}${tiffHeader}${tagDirectory}`, 'hex');
}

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

function mockPickedImage(bytes) {
  const uri = `file://${writeCacheFile('picked', bytes)}`;
  const base64 = Buffer.from(bytes).toString('base64');
  mockResponse({ assets: [{ uri, base64 }] });
}

beforeEach(() => {
  VisionCamera.requestCameraPermission.mockReset().mockResolvedValue(true);
  Images.loadFromFileAsync.mockImplementation(async () =>
    createMockImage(800, 600),
  );
  mockPickedImage(JPEG);
});

describe.each([
  ['camera', nativeImagePicker.launchCamera],
  ['library', nativeImagePicker.launchImageLibrary],
])('from the %s', (source, launchPicker) => {
  test('re-encodes even a small JPEG, which may hold a location', async () => {
    const { jpeg } = await systemPhotoPicker.pickPhoto(source);

    expect(parseMockJpeg(jpeg)).toMatchObject({
      format: 'jpg',
      quality: 80,
      width: 800,
      height: 600,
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

test.each([
  ['android', 1, ['resize']],
  ['android', 3, ['resize', 'rotate 180']],
  ['android', 5, ['resize', 'mirror', 'rotate 270']],
  ['android', 6, ['resize', 'rotate 90']],
  ['ios', 6, ['resize']],
])(
  'on %s, orientation %d takes the operations %j',
  async (platform, orientation, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockPickedImage(createJpegHeader(orientation));

    const { jpeg } = await systemPhotoPicker.pickPhoto('library');

    expect(parseMockJpeg(jpeg).operations).toEqual(expected);
  },
);

test('downscales an original that the picker failed to resize', async () => {
  Images.loadFromFileAsync.mockResolvedValue(createMockImage(4032, 3024));

  const { jpeg } = await systemPhotoPicker.pickPhoto('library');

  expect(parseMockJpeg(jpeg)).toMatchObject({ width: 2048, height: 1536 });
});

test('disposes of every native image', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPickedImage(createJpegHeader(5));

  await systemPhotoPicker.pickPhoto('library');

  expect(undisposedImages.size).toBe(0);
});

test('deletes the files of the picker and no others', async () => {
  writeCacheFile('rn_image_picker_lib_temp_original.jpg', JPEG);
  writeCacheFile('unrelated', JPEG);

  await systemPhotoPicker.pickPhoto('library');

  expect(listFileNames()).toEqual(['unrelated']);
});

test('deletes the picked file when decoding fails', async () => {
  Images.loadFromFileAsync.mockRejectedValue(new Error('Corrupt image'));

  await expect(systemPhotoPicker.pickPhoto('library')).rejects.toThrow(
    'Corrupt image',
  );
  expect(listFileNames()).toEqual([]);
});
