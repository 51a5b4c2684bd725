import type { Ref } from 'react';
import type { RgbaImage } from '../../domain/checkPhoto/types';

/** The preview shows the whole photo, which has this width-to-height ratio. */
export const PHOTO_ASPECT_RATIO = 3 / 4;
/** The guide frame's share of the photo's width. */
export const GUIDE_WIDTH_RATIO = 0.86;

export interface CheckCapture {
  /** Upright, re-encoded, and no larger than `MAX_CHECK_JPEG_BYTES`. */
  jpeg: Uint8Array;
  /** The same photo, reduced to `getAnalysisSize`. */
  analysisImage: RgbaImage;
}

export interface CheckCameraHandle {
  capturePhoto(): Promise<CheckCapture>;
}

/** The camera's preview. It fills its parent and needs the permission first. */
export interface CheckCameraProps {
  ref: Ref<CheckCameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Also called when the phone has no back camera. */
  onError(): void;
}
