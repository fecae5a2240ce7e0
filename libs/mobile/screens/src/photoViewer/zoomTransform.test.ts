import { scaleTransform, translateTransform } from './zoomTransform';

const VIEWPORT = { width: 400, height: 800, imageAspectRatio: 0.5 };
const IDENTITY = { x: 0, y: 0, scale: 1 };

it('keeps the focal point in position while scaling', () => {
  expect(scaleTransform(IDENTITY, 2, { x: 300, y: 200 }, VIEWPORT)).toEqual({
    x: -100,
    y: 200,
    scale: 2,
  });
});

it.each([
  [0.5, 1],
  [100, 6],
])('limits a factor of %d to the scale %d', (factor, expectedScale) => {
  expect(scaleTransform(IDENTITY, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a drag at the edges', () => {
  const transform = translateTransform({ ...IDENTITY, scale: 2 }, { x: 999, y: -999 }, VIEWPORT);

  expect(transform).toEqual({ x: 200, y: -400, scale: 2 });
});

it('keeps a landscape image centered while it is shorter than the viewport', () => {
  const viewport = { ...VIEWPORT, imageAspectRatio: 2 };

  expect(translateTransform({ ...IDENTITY, scale: 2 }, { x: 0, y: 999 }, viewport).y).toBe(0);
});
