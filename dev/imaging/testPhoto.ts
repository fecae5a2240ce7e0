import type { ImageRectangle, ImageSize } from '@snipstow/core';
import type { CanvasKit } from 'canvaskit-wasm';
import { drawEncodedImage, type ImageExtension } from './canvasImages';

export interface TestPhotoOptions extends Partial<ImageSize> {
  subjectCount?: number;
  /** A JPEG has a plain background, and a PNG a transparent one. */
  extension?: ImageExtension;
}

const BACKGROUND_COLOR = '#E7E5E4';
const SUBJECT_COLORS = ['#DC2626', '#2563EB', '#16A34A', '#D97706'] as const;

/** Lays out separate squares in a grid, in reading order. */
export function listSubjectBounds(photoSize: ImageSize, subjectCount: number): ImageRectangle[] {
  const columnCount = Math.ceil(Math.sqrt(subjectCount));
  const cellWidth = photoSize.width / columnCount;
  const cellHeight = photoSize.height / columnCount;
  const sideLength = Math.ceil(Math.min(cellWidth, cellHeight) * 0.6);

  return Array.from({ length: subjectCount }, (_value, index) => ({
    x: Math.floor(((index % columnCount) + 0.5) * cellWidth - sideLength / 2),
    y: Math.floor((Math.floor(index / columnCount) + 0.5) * cellHeight - sideLength / 2),
    width: sideLength,
    height: sideLength,
  }));
}

/** Returns an encoded image of colored discs: by default one, in a 160 x 120 JPEG. */
export function createTestPhoto(canvasKit: CanvasKit, options: TestPhotoOptions = {}): Uint8Array {
  const { width = 160, height = 120, subjectCount = 1, extension = 'jpg' } = options;

  return drawEncodedImage(canvasKit, { width, height }, extension, (canvas) => {
    canvas.clear(
      extension === 'jpg' ? canvasKit.parseColorString(BACKGROUND_COLOR) : canvasKit.TRANSPARENT,
    );
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(true);
    listSubjectBounds({ width, height }, subjectCount).forEach((bounds, index) => {
      const color = SUBJECT_COLORS[index % SUBJECT_COLORS.length] ?? SUBJECT_COLORS[0];
      paint.setColor(canvasKit.parseColorString(color));
      canvas.drawOval(canvasKit.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height), paint);
    });
    paint.delete();
  });
}
