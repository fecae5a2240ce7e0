import type { SkImage, SkRect } from '@shopify/react-native-skia';
import { CutoutError } from '@snipstow/core';
import { createImagePaint, drawToImage, type DrawingContext } from './drawing';
import { readPremultipliedPixels } from './pixels';

// The scan runs on the JavaScript thread, so it reads a reduced copy instead of 2.5 million pixels.
const SCAN_SIZE = 320;
const MIN_SUBJECT_ALPHA = 48;

/** Returns the bounding box of the visible pixels, in the coordinates of `cutout`. */
export function findSubjectBounds(context: DrawingContext, cutout: SkImage): SkRect {
  const cutoutBounds = { x: 0, y: 0, width: cutout.width(), height: cutout.height() };
  const scale = SCAN_SIZE / Math.max(cutoutBounds.width, cutoutBounds.height);
  const width = Math.ceil(cutoutBounds.width * scale);
  const height = Math.ceil(cutoutBounds.height * scale);
  const reducedCutout = drawToImage(context, { width, height }, (canvas) => {
    canvas.scale(scale, scale);
    canvas.drawRect(cutoutBounds, createImagePaint(context, cutout));
  });
  const pixels = readPremultipliedPixels(reducedCutout);

  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const alpha = pixels[(y * width + x) * 4 + 3] ?? 0;
      if (alpha < MIN_SUBJECT_ALPHA) continue;
      if (x < left) left = x;
      if (x >= right) right = x + 1;
      if (y < top) top = y;
      bottom = y + 1;
    }
  }
  if (right === 0) {
    throw new CutoutError(
      'cutoutFailed',
      `no pixel reaches MIN_SUBJECT_ALPHA ${MIN_SUBJECT_ALPHA}`,
    );
  }
  return {
    x: left / scale,
    y: top / scale,
    width: (right - left) / scale,
    height: (bottom - top) / scale,
  };
}
