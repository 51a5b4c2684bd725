import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { getAnalysisSize } from '../../../domain/checkPhoto/analysisSize';
import { GUIDE_WIDTH_RATIO, PHOTO_ASPECT_RATIO } from '../checkCamera';
import { CheckCamera } from './CheckCamera';
import {
  createMockImage,
  parseMockJpeg,
  undisposedImages,
} from './nitroImage.test.mocks';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
  usePhotoOutput: jest.fn(),
}));

let photo;
let photoOutput;

beforeEach(() => {
  photo = {
    toImageAsync: jest.fn(async () => {
      const [{ targetResolution }] = usePhotoOutput.mock.lastCall;
      return createMockImage(targetResolution.width, targetResolution.height);
    }),
    dispose: jest.fn(),
  };
  photoOutput = { capturePhoto: jest.fn(async () => photo) };
  usePhotoOutput.mockReturnValue(photoOutput);
});

function renderCamera({ isTorchOn = false } = {}) {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<CheckCamera isActive isTorchOn={isTorchOn} {...props} />);
  return props;
}

function getNativeProps() {
  return Camera.mock.lastCall[0];
}

function startSession(device) {
  const { ref, onStarted } = getNativeProps();
  ref.current = { controller: { device } };
  act(() => onStarted());
}

function capturePhoto() {
  return renderCamera().ref.current.capturePhoto();
}

describe('a capture', () => {
  test('has at least 1,200 pixels across the guide', async () => {
    const { width } = parseMockJpeg((await capturePhoto()).jpeg);

    expect(width * GUIDE_WIDTH_RATIO).toBeGreaterThanOrEqual(1200);
  });

  test('has the aspect ratio of the preview', async () => {
    const { width, height } = parseMockJpeg((await capturePhoto()).jpeg);

    expect(width / height).toBe(PHOTO_ASPECT_RATIO);
  });

  test('includes a copy at the analysis size', async () => {
    const { jpeg, analysisImage } = await capturePhoto();

    expect(analysisImage).toMatchObject(getAnalysisSize(parseMockJpeg(jpeg)));
  });

  test('is not upscaled', async () => {
    photo.toImageAsync.mockResolvedValue(createMockImage(960, 1280));

    const { jpeg } = await capturePhoto();

    expect(parseMockJpeg(jpeg)).toMatchObject({ width: 960, height: 1280 });
  });

  test('disposes of every native object', async () => {
    await capturePhoto();

    expect(photo.dispose).toHaveBeenCalled();
    expect(undisposedImages.size).toBe(0);
  });

  test('rejects when the camera fails', async () => {
    photoOutput.capturePhoto.mockRejectedValue(new Error('Camera is closed'));

    await expect(capturePhoto()).rejects.toThrow('Camera is closed');
  });

  test('disposes of a photo that cannot be decoded', async () => {
    photo.toImageAsync.mockRejectedValue(new Error('No image data'));

    await expect(capturePhoto()).rejects.toThrow('No image data');
    expect(photo.dispose).toHaveBeenCalled();
  });
});

test.each([true, false])('reports hasTorch %s once started', hasTorch => {
  const { onReady } = renderCamera();

  startSession({ hasTorch });

  expect(onReady).toHaveBeenCalledWith({ hasTorch });
});

test('turns the torch on', () => {
  renderCamera({ isTorchOn: true });

  startSession({ hasTorch: true });

  expect(getNativeProps().torchMode).toBe('on');
});

test('sets no torch mode before the session starts', () => {
  renderCamera({ isTorchOn: true });

  expect(getNativeProps().torchMode).toBeUndefined();
});

test('sets no torch mode on a device without a torch', () => {
  renderCamera();

  startSession({ hasTorch: false });

  expect(getNativeProps().torchMode).toBeUndefined();
});

test('reports the session error of a phone with no back camera', () => {
  const { onError } = renderCamera();

  getNativeProps().onError(new Error('No device for position "back"'));

  expect(onError).toHaveBeenCalled();
});
