import { fitProjection, separatePoints } from './plotProjection';

test('the northernmost position is at the top margin', () => {
  const north = { lat: 43, lng: -71 };
  const { toPlotPoint } = fitProjection([north, { lat: 42, lng: -71 }], {
    width: 300,
    height: 200,
    margin: 20,
  });
  expect(toPlotPoint(north)).toEqual({ x: 150, y: expect.closeTo(20) });
});

test('a point on top of an earlier one is moved off it', () => {
  const [, moved] = separatePoints(
    [
      { x: 0, y: 0 },
      { x: 0, y: 0 },
    ],
    24,
  );
  expect(Math.hypot(moved.x, moved.y)).toBeGreaterThanOrEqual(24);
});
