/** Upright, row by row, with four bytes per pixel. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

export type Point = readonly [x: number, y: number];

/** Top left, top right, bottom right, bottom left. */
export type Corners = readonly [Point, Point, Point, Point];

export type RetakeReason = 'blurry' | 'corners' | 'dark';

export type PhotoVerdict =
  | { verdict: 'accept'; reason: null; corners: Corners }
  | { verdict: 'retake'; reason: RetakeReason; corners: Corners | null };
