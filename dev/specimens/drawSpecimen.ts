import type { Point, RgbaImage } from '../../domain/checkPhoto/types';
import { createRandomSource } from '../seed/random';
import { ARTWORK, CHECK_HEIGHT, CHECK_WIDTH } from './artwork';
import {
  applyGain,
  blurImage,
  createImage,
  drawPolyline,
  fillPolygon,
  type Color,
} from './raster';

interface SpecimenOptions {
  side: 'front' | 'back';
  flaw:
    | 'none'
    | 'blurry'
    | 'motionBlur'
    | 'cutOff'
    | 'thumb'
    | 'fold'
    | 'dark'
    | 'noCheck';
  width: number;
  height: number;
  seed: number;
  /** Defaults to wood. */
  desk?: 'wood' | 'white' | 'checkered';
  /** Clockwise. Defaults to a slight tilt that depends on `seed`. */
  rotationDegrees?: number;
}

const CHECK_WIDTH_FRACTION = 0.8;
const CUT_OFF_SHIFT_FRACTION = 0.22;
const BLUR_RADIUS_FRACTION = 0.007;
const DARK_GAIN = 0.1;
const THUMB_COLOR: Color = [205, 150, 122];
const DESK_COLORS = {
  wood: [112, 78, 54],
  white: [226, 225, 222],
  checkered: [214, 170, 160],
} as const;

// In the artwork's coordinates.
const PAPER_OUTLINE: Point[] = [
  [0, 0],
  [CHECK_WIDTH, 0],
  [CHECK_WIDTH, CHECK_HEIGHT],
  [0, CHECK_HEIGHT],
];
const THUMB_AXIS: Point[] = [
  [CHECK_WIDTH - 15, CHECK_HEIGHT - 15],
  [CHECK_WIDTH + 200, CHECK_HEIGHT + 200],
];
const THUMB_WIDTH = 85;
const FOLDED_CORNER: Point[] = [
  [-2, -2],
  [82, -2],
  [-2, 82],
];
const FOLDED_FLAP: Point[] = [
  [80, 0],
  [80, 80],
  [0, 80],
];

/** Draws a photo of an invented check on a desk. Equal options give equal pixels. */
export function drawSpecimen(options: SpecimenOptions): RgbaImage {
  const image = drawDesk(options);
  if (options.flaw !== 'noCheck') {
    drawCheck(image, options);
  }
  const exposure = options.flaw === 'dark' ? DARK_GAIN : 1;
  applyGain(
    image,
    (x, y) =>
      exposure * (1.04 - (0.12 * (x + y)) / (image.width + image.height)),
  );

  const blurRadiusPx = Math.ceil(BLUR_RADIUS_FRACTION * image.width);
  if (options.flaw === 'blurry') {
    blurImage(image, 'x', blurRadiusPx);
    blurImage(image, 'y', blurRadiusPx);
  } else if (options.flaw === 'motionBlur') {
    blurImage(image, 'x', 2 * blurRadiusPx);
  }
  return image;
}

/** The paper's corners in pixels, clockwise from the artwork's top left. */
export function getSpecimenCorners(options: SpecimenOptions): Point[] {
  return PAPER_OUTLINE.map(createProjection(options).projectPoint);
}

function drawDesk({
  width,
  height,
  seed,
  desk = 'wood',
}: SpecimenOptions): RgbaImage {
  const image = createImage(width, height, DESK_COLORS[desk]);
  const phase = createRandomSource(seed)([0, 1_000_000]) / 1000;
  if (desk === 'checkered') {
    const getStripe = (coordinate: number) =>
      Math.floor((16 * coordinate) / width + phase) % 2;
    applyGain(
      image,
      (x, y) =>
        1 - 0.3 * (getStripe(x + 0.2 * y) + getStripe(y + 0.2 * (width - x))),
    );
    return image;
  }
  const grainStrength = desk === 'wood' ? 0.05 : 0.004;
  const columnPhases = new Float32Array(width).map(
    (_, x) => 3 * Math.sin((4 * x) / width + phase),
  );
  const rowPhases = new Float32Array(height).map(
    (_, y) => (260 * y) / width + 5 * Math.sin((31 * y) / width + phase),
  );
  applyGain(
    image,
    (x, y) =>
      1 +
      grainStrength * Math.sin((columnPhases[x] ?? 0) + (rowPhases[y] ?? 0)),
  );
  return image;
}

function drawCheck(image: RgbaImage, options: SpecimenOptions): void {
  const { scale, projectPoint } = createProjection(options);
  const { paperColor, strokes } = ARTWORK[options.side];
  fillPolygon(image, getSpecimenCorners(options), paperColor);
  for (const { points, width, color } of strokes) {
    drawPolyline(image, points.map(projectPoint), width * scale, color);
  }
  if (options.flaw === 'thumb') {
    drawPolyline(
      image,
      THUMB_AXIS.map(projectPoint),
      THUMB_WIDTH * scale,
      THUMB_COLOR,
    );
  } else if (options.flaw === 'fold') {
    const reverseSide = options.side === 'front' ? 'back' : 'front';
    fillPolygon(
      image,
      FOLDED_CORNER.map(projectPoint),
      DESK_COLORS[options.desk ?? 'wood'],
    );
    fillPolygon(
      image,
      FOLDED_FLAP.map(projectPoint),
      ARTWORK[reverseSide].paperColor,
    );
  }
}

/** Maps the artwork's coordinates to pixels. */
function createProjection({
  width,
  height,
  seed,
  flaw,
  rotationDegrees,
}: SpecimenOptions) {
  const tiltDegrees = createRandomSource(seed)([-250, 250]) / 100;
  const angle = ((rotationDegrees ?? tiltDegrees) * Math.PI) / 180;
  const scale = (CHECK_WIDTH_FRACTION * width) / CHECK_WIDTH;
  const centerX =
    width * (flaw === 'cutOff' ? 0.5 + CUT_OFF_SHIFT_FRACTION : 0.5);
  const projectPoint = ([x, y]: Point): Point => {
    const dx = (x - CHECK_WIDTH / 2) * scale;
    const dy = (y - CHECK_HEIGHT / 2) * scale;
    return [
      centerX + dx * Math.cos(angle) - dy * Math.sin(angle),
      height / 2 + dx * Math.sin(angle) + dy * Math.cos(angle),
    ];
  };
  return { scale, projectPoint };
}
