const MAX_SCALE = 6;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's center from the viewport's center. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface Viewport {
  width: number;
  height: number;
  /** The width divided by the height of the image that is fitted into the viewport. */
  imageAspectRatio: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Moves the image by `offset`, but not past the viewport's edges. */
export function translateTransform(
  transform: ZoomTransform,
  offset: Point,
  viewport: Viewport,
): ZoomTransform {
  'worklet';
  const { width, height, imageAspectRatio } = viewport;
  const imageWidth = Math.min(width, height * imageAspectRatio) * transform.scale;
  const maxX = Math.max(0, imageWidth - width) / 2;
  const maxY = Math.max(0, imageWidth / imageAspectRatio - height) / 2;
  return {
    scale: transform.scale,
    x: clampValue(transform.x + offset.x, -maxX, maxX),
    y: clampValue(transform.y + offset.y, -maxY, maxY),
  };
}

/** Scales the image by `factor`, and keeps the pixel at `focalPoint` of the viewport in position. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Viewport,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const offsetFactor = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - viewport.width / 2 - transform.x) * offsetFactor,
    y: (focalPoint.y - viewport.height / 2 - transform.y) * offsetFactor,
  };
  return translateTransform({ x: transform.x, y: transform.y, scale }, offset, viewport);
}
