import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  type Photo,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { getAnalysisSize } from '../../../domain/checkPhoto/analysisSize';
import type { CheckCameraProps, CheckCapture } from '../checkCamera';
import {
  encodeJpeg,
  readAndDispose,
  readResizedImage,
  readRgbaImage,
} from './nativeImages';
import { encodeCheckJpeg, limitPhotoSize } from './photoEncoding';

async function createCapture(image: Image): Promise<CheckCapture> {
  return {
    jpeg: await encodeCheckJpeg(quality => encodeJpeg(image, quality)),
    analysisImage: await readResizedImage(
      image,
      getAnalysisSize(image),
      readRgbaImage,
    ),
  };
}

function readPhoto(photo: Photo): Promise<CheckCapture> {
  return readAndDispose(photo.toImageAsync(), image =>
    readResizedImage(image, limitPhotoSize(image), createCapture),
  );
}

export function CheckCamera({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: CheckCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  // Android rejects even "off" while the camera is stopped or has no torch.
  const [canSetTorch, setCanSetTorch] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: () =>
      readAndDispose(
        photoOutput.capturePhoto({ flashMode: 'off' }, {}),
        readPhoto,
      ),
  }));

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setCanSetTorch(hasTorch);
    onReady({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={isActive && canSetTorch ? torchMode : undefined}
      // The orientation sensor is unreliable while the phone is held flat.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setCanSetTorch(false)}
      onError={onError}
    />
  );
}
