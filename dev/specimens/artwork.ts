// All lengths are in hundredths of an inch, from the check's top left corner.
import type { Point } from '../../domain/checkPhoto/types';
import type { Color } from './raster';
import { layOutText } from './strokeFont';

export const CHECK_WIDTH = 600;
export const CHECK_HEIGHT = 275;

interface Stroke {
  points: Point[];
  width: number;
  color: Color;
}

interface Artwork {
  paperColor: Color;
  strokes: Stroke[];
}

const PRINT_COLOR: Color = [44, 56, 62];
const PEN_COLOR: Color = [30, 48, 138];
const WATERMARK_COLOR: Color = [212, 212, 208];

function createText(
  text: string,
  origin: Point,
  height: number,
  color = PRINT_COLOR,
): Stroke[] {
  return layOutText(text, origin, height, 0).map(points => ({
    points,
    width: height / 7,
    color,
  }));
}

function createHandwriting(
  text: string,
  origin: Point,
  height: number,
): Stroke[] {
  return layOutText(text, origin, height, 0.3).map(points => ({
    points: points.map(([x, y]) => [x, y + 0.8 * Math.sin(x / 7)]),
    width: 1.6,
    color: PEN_COLOR,
  }));
}

function createSignature([left, centerY]: Point): Stroke {
  const points = Array.from({ length: 170 }, (_, index): Point => {
    const phase = index / 2.6;
    const amplitude = 4 + 11 * Math.cos(index / 27) ** 8;
    return [
      left + index + 5 * Math.cos(phase) + 0.4 * amplitude * Math.sin(phase),
      centerY - amplitude * Math.sin(phase),
    ];
  });
  return { points, width: 1.5, color: PEN_COLOR };
}

function createRule(left: number, right: number, y: number): Stroke {
  return {
    points: [
      [left, y],
      [right, y],
    ],
    width: 0.9,
    color: PRINT_COLOR,
  };
}

function createBox([left, top]: Point, [right, bottom]: Point): Stroke {
  return {
    points: [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
      [left, top],
    ],
    width: 1.2,
    color: PRINT_COLOR,
  };
}

/** The back of a check reads along its short side. */
function rotateStroke(stroke: Stroke): Stroke {
  return {
    ...stroke,
    points: stroke.points.map(([x, y]) => [y, CHECK_HEIGHT - x]),
  };
}

export const ARTWORK: Record<'front' | 'back', Artwork> = {
  front: {
    paperColor: [218, 235, 230],
    strokes: [
      createBox([10, 10], [590, 265]),
      createText('ALDER STREET GARDEN CO.', [28, 26], 11),
      createText('18 EXAMPLE LANE', [28, 45], 7),
      createText('ANYTOWN ST 00000', [28, 57], 7),
      createText('1042', [528, 26], 12),
      createText('VOID AFTER 90 DAYS', [454, 57], 7),
      createText('PAY TO THE', [28, 96], 7),
      createText('ORDER OF', [28, 108], 7),
      createRule(98, 440, 117),
      createHandwriting('PAT SAMPLE', [116, 98], 14),
      createText('$', [452, 98], 15),
      createBox([470, 91], [574, 120]),
      createHandwriting('125.00', [480, 99], 14),
      createHandwriting('ONE HUNDRED TWENTY-FIVE AND 00/100', [36, 136], 12),
      createRule(28, 520, 153),
      createText('DOLLARS', [528, 146], 7),
      createText('SPECIMEN BANK', [28, 168], 10),
      createText('NOT NEGOTIABLE', [28, 184], 6),
      createText('MEMO', [28, 211], 7),
      createRule(60, 260, 218),
      createHandwriting('REFUND', [74, 202], 11),
      createRule(350, 574, 218),
      createSignature([372, 202]),
      createText(':000000000: 0123456789: 1042', [40, 238], 13),
    ].flat(),
  },
  back: {
    paperColor: [241, 240, 234],
    strokes: [
      createText('ENDORSE HERE', [20, 20], 7),
      createSignature([40, 52]),
      createRule(20, 255, 68),
      createHandwriting('FOR MOBILE DEPOSIT ONLY', [24, 82], 10),
      createRule(20, 255, 98),
      createRule(20, 255, 130),
      createText('DO NOT WRITE OR SIGN BELOW THIS LINE', [36, 138], 6),
      createText('SPECIMEN', [42, 320], 26, WATERMARK_COLOR),
      createText('NOT NEGOTIABLE', [48, 364], 14, WATERMARK_COLOR),
    ]
      .flat()
      .map(rotateStroke),
  },
};
