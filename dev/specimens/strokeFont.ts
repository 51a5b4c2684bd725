import type { Point } from '../../domain/checkPhoto/types';

const GLYPH_HEIGHT = 6;
const GLYPH_ADVANCE = 5.6;

/** Polylines separated by spaces. Each digit pair is x (0–4) and y (0–6, downward). */
const GLYPHS: Record<string, string> = {
  A: '062046 1434',
  B: '06003041423303 3344453606',
  C: '4130100105163645',
  D: '00304145360600',
  E: '40000646 0333',
  F: '400006 0333',
  G: '41301001051636454323',
  H: '0006 4046 0343',
  I: '1030 2026 1636',
  J: '4045361605',
  K: '0006 4004 1346',
  L: '000646',
  M: '0600244046',
  N: '06004640',
  O: '100105163645413010',
  P: '06003041423303',
  Q: '100105163645413010 2446',
  R: '06003041423303 2346',
  S: '413010010213334445361605',
  T: '0040 2026',
  U: '000516364540',
  V: '002640',
  W: '0016223640',
  X: '0046 4006',
  Y: '002340 2326',
  Z: '00400646',
  0: '100105163645413010',
  1: '112026 1636',
  2: '01103041420646',
  3: '01103041423323 334445361605',
  4: '36300444',
  5: '400003324345361605',
  6: '30100105163645443303',
  7: '004016',
  8: '13020110304142331304051636454433',
  9: '16364541301001021343',
  $: '4111021333443505 2026',
  '/': '1630',
  '-': '1333',
  '.': '2626',
  ':': '0105 3132 3435',
};

/** Returns the polylines of `text`. A character without a glyph is a space. */
export function layOutText(
  text: string,
  [left, top]: Point,
  height: number,
  slant: number,
): Point[][] {
  const scale = height / GLYPH_HEIGHT;
  return [...text].flatMap((character, index) =>
    (GLYPHS[character]?.split(' ') ?? []).map(polyline =>
      parsePolyline(polyline).map(([x, y]): Point => [
        left + (index * GLYPH_ADVANCE + x + slant * (GLYPH_HEIGHT - y)) * scale,
        top + y * scale,
      ]),
    ),
  );
}

function parsePolyline(digits: string): Point[] {
  return (digits.match(/../g) ?? []).map(pair => [
    Number(pair[0]),
    Number(pair[1]),
  ]);
}
