import {
  drawSpecimen,
  getSpecimenCorners,
} from '../../dev/specimens/drawSpecimen';
import { applyGain, createImage } from '../../dev/specimens/raster';
import { createRandomSource } from '../../dev/seed/random';
import { analyzeCheckPhoto } from './analyzePhoto';
import { getDistance } from './geometry';

const DEFAULT_OPTIONS = {
  side: 'front',
  flaw: 'none',
  width: 480,
  height: 640,
  seed: 7,
};

function drawPhoto(options) {
  return drawSpecimen({ ...DEFAULT_OPTIONS, ...options });
}

describe.each(['front', 'back'])('the %s of a check', side => {
  it.each(['wood', 'white', 'checkered'])('is accepted on a %s desk', desk => {
    expect(analyzeCheckPhoto(drawPhoto({ side, desk })).verdict).toBe('accept');
  });

  it.each([
    ['blurry', 'blurry'],
    ['motionBlur', 'blurry'],
    ['cutOff', 'corners'],
    ['thumb', 'corners'],
    ['fold', 'corners'],
    ['dark', 'dark'],
  ])('with the flaw %s is refused with the reason %s', (flaw, reason) => {
    expect(analyzeCheckPhoto(drawPhoto({ side, flaw }))).toMatchObject({
      verdict: 'retake',
      reason,
    });
  });
});

describe('analyzeCheckPhoto', () => {
  it.each([30, 90, 135])('accepts a check rotated by %i°', rotationDegrees => {
    expect(analyzeCheckPhoto(drawPhoto({ rotationDegrees })).verdict).toBe(
      'accept',
    );
  });

  it.each([
    [420, 560],
    [1152, 1536],
  ])('locates the corners, in order, in a %i×%i photo', (width, height) => {
    const options = { ...DEFAULT_OPTIONS, side: 'back', width, height };

    const { corners } = analyzeCheckPhoto(drawSpecimen(options));

    const errorsPx = getSpecimenCorners(options).map((expected, index) =>
      getDistance(expected, corners[index]),
    );
    expect(Math.max(...errorsPx)).toBeLessThan(0.01 * width);
  });

  it('accepts a dim but legible photo', () => {
    const image = drawPhoto();
    applyGain(image, () => 0.4);

    expect(analyzeCheckPhoto(image).verdict).toBe('accept');
  });

  it('accepts a check that is half in shadow', () => {
    const image = drawPhoto();
    applyGain(image, x => 0.8 - 0.2 * Math.tanh((x - image.width / 2) / 20));

    expect(analyzeCheckPhoto(image).verdict).toBe('accept');
  });

  it('does not mistake sensor noise for sharp ink', () => {
    const image = drawPhoto({ flaw: 'blurry' });
    const drawInteger = createRandomSource(1);
    applyGain(image, () => drawInteger([94, 106]) / 100);

    expect(analyzeCheckPhoto(image).reason).toBe('blurry');
  });

  it.each(['wood', 'white', 'checkered'])(
    'finds no corners on an empty %s desk',
    desk => {
      expect(analyzeCheckPhoto(drawPhoto({ flaw: 'noCheck', desk }))).toEqual({
        verdict: 'retake',
        reason: 'corners',
        corners: null,
      });
    },
  );

  it.each([
    [0, 0],
    [1, 1],
    [2000, 2],
  ])('refuses a %i×%i image without throwing', (width, height) => {
    expect(
      analyzeCheckPhoto(createImage(width, height, [200, 200, 200])).verdict,
    ).toBe('retake');
  });
});
