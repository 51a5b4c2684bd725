import { getAnalysisSize } from '../../domain/checkPhoto/analysisSize';
import type { CheckCapture } from '../../src/services/checkCamera';
import { encodeCheckJpeg } from '../../src/services/device/photoEncoding';
import { drawSpecimen } from '../specimens/drawSpecimen';
import {
  createCanvasContext,
  drawImageFile,
  drawResizedImage,
  encodeCanvas,
} from './canvas';

// Smaller than a phone's photo, because a specimen is drawn on the main thread.
const SPECIMEN_SIZE = { width: 768, height: 1024 };

export type Specimen = Omit<
  Parameters<typeof drawSpecimen>[0],
  'width' | 'height'
>;

function drawSpecimenCanvas(specimen: Specimen) {
  const { data, width } = drawSpecimen({ ...specimen, ...SPECIMEN_SIZE });
  const context = createCanvasContext(SPECIMEN_SIZE);
  context.putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
  return context;
}

export async function renderFrame(
  subject: File | Specimen,
  isTorchOn: boolean,
): Promise<OffscreenCanvas> {
  const context =
    subject instanceof File
      ? await drawImageFile(subject)
      : drawSpecimenCanvas(subject);
  if (isTorchOn) {
    // Screen blending brightens shadows without clipping highlights.
    context.globalCompositeOperation = 'screen';
    context.drawImage(context.canvas, 0, 0);
  }
  return context.canvas;
}

export async function captureFrame(
  frame: OffscreenCanvas,
): Promise<CheckCapture> {
  const { width, height } = getAnalysisSize(frame);
  const context = drawResizedImage(frame, { width, height });
  const { data } = context.getImageData(0, 0, width, height);
  return {
    jpeg: await encodeCheckJpeg(quality => encodeCanvas(frame, quality)),
    analysisImage: { width, height, data: new Uint8Array(data.buffer) },
  };
}
