import type { SkCanvas, SkImage, SkImageFilter, SkPaint, SkRect } from '@shopify/react-native-skia';
import type { ThumbnailStyle } from '@snipstow/core';
import {
  createDrawingContext,
  createImagePaint,
  createSurface,
  drawToImage,
  TILE_MODE_DECAL,
  type DrawingContext,
  type SkiaApi,
} from './drawing';
import { findSubjectBounds } from './findSubjectBounds';
import { decodeImage } from './pixels';

const THUMBNAIL_SIZE = { width: 512, height: 512 };

// A square looks larger than a cutout of the same width, so the crop is a little smaller.
const CONTENT_LAYOUTS = {
  cutout: { size: 432, cornerRadius: 0 },
  crop: { size: 416, cornerRadius: 48 },
} as const;

// A Gaussian blur with sigma 4 leaves an alpha of 0.067 at 6 px outside an edge. A narrow ramp
// around that value gives a round, antialiased 6 px outline.
const OUTLINE_BLUR_SIGMA = 4;
const OUTLINE_ALPHA_RAMP = { start: 0.047, end: 0.087 };

// The outline's width, plus its antialiased edge.
const OUTLINE_MARGIN = 8;

// Faint mask noise gets no outline, and translucent parts get a full one.
const SILHOUETTE_ALPHA_RAMP = { start: 0.2, end: 0.6 };

const SHADOWS = [
  { offsetY: 7, sigma: 9, color: '#0F172A42' },
  { offsetY: 1, sigma: 1.5, color: '#0F172A66' },
] as const;

function getCenterSquare(photo: SkImage): SkRect {
  const sideLength = Math.min(photo.width(), photo.height());
  return {
    x: (photo.width() - sideLength) / 2,
    y: (photo.height() - sideLength) / 2,
    width: sideLength,
    height: sideLength,
  };
}

/** Draws `image` with its center at the origin of `canvas`. */
function drawCenteredImage(canvas: SkCanvas, image: SkImage, paint: SkPaint): void {
  canvas.drawImage(image, -image.width() / 2, -image.height() / 2, paint);
}

/** An image with even sides stays aligned to the pixel grid when it is centered. */
function roundUpToEven(length: number): number {
  return Math.ceil(length / 2) * 2;
}

/** Scales `bounds` of `source` into an image without padding, since filters cost time per pixel. */
function drawContent(
  context: DrawingContext,
  source: SkImage,
  bounds: SkRect,
  style: ThumbnailStyle,
): SkImage {
  const { size, cornerRadius } = CONTENT_LAYOUTS[style];
  const scale = size / Math.max(bounds.width, bounds.height);
  const width = roundUpToEven(bounds.width * scale);
  const height = roundUpToEven(bounds.height * scale);

  return drawToImage(context, { width, height }, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.scale(scale, scale);
    canvas.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
    canvas.drawRRect(
      { rect: bounds, rx: cornerRadius / scale, ry: cornerRadius / scale },
      createImagePaint(context, source),
    );
  });
}

/** Makes each pixel white, and maps its alpha from `start`..`end` to 0..1. */
function createWhiteRampFilter(
  { skia, addDisposable }: DrawingContext,
  { start, end }: { start: number; end: number },
  input: SkImageFilter | null,
): SkImageFilter {
  const gain = 1 / (end - start);
  const whiteRow = [0, 0, 0, 0, 1];
  const alphaRow = [0, 0, 0, gain, -start * gain];
  const colorFilter = skia.ColorFilter.MakeMatrix([whiteRow, whiteRow, whiteRow, alphaRow].flat());
  return addDisposable(skia.ImageFilter.MakeColorFilter(addDisposable(colorFilter), input));
}

function createFilterPaint(
  { skia, addDisposable }: DrawingContext,
  filter: SkImageFilter,
): SkPaint {
  const paint = addDisposable(skia.Paint());
  paint.setImageFilter(filter);
  return paint;
}

/** Draws the content's silhouette in white, grown by the outline width. */
function drawOutline(context: DrawingContext, content: SkImage): SkImage {
  const { skia, addDisposable } = context;
  const silhouette = createWhiteRampFilter(context, SILHOUETTE_ALPHA_RAMP, null);
  const blurredSilhouette = addDisposable(
    skia.ImageFilter.MakeBlur(OUTLINE_BLUR_SIGMA, OUTLINE_BLUR_SIGMA, TILE_MODE_DECAL, silhouette),
  );
  const outline = createWhiteRampFilter(context, OUTLINE_ALPHA_RAMP, blurredSilhouette);
  const width = content.width() + 2 * OUTLINE_MARGIN;
  const height = content.height() + 2 * OUTLINE_MARGIN;

  return drawToImage(context, { width, height }, (canvas) => {
    canvas.drawImage(content, OUTLINE_MARGIN, OUTLINE_MARGIN, createFilterPaint(context, outline));
  });
}

function* drawLayers(
  context: DrawingContext,
  content: SkImage,
  outline: SkImage,
): Generator<void, SkImage> {
  const { skia, addDisposable } = context;
  const surface = createSurface(context, THUMBNAIL_SIZE);
  const canvas = surface.getCanvas();
  canvas.translate(THUMBNAIL_SIZE.width / 2, THUMBNAIL_SIZE.height / 2);

  for (const { offsetY, sigma, color } of SHADOWS) {
    const shadow = addDisposable(
      skia.ImageFilter.MakeDropShadowOnly(0, offsetY, sigma, sigma, skia.Color(color)),
    );
    drawCenteredImage(canvas, outline, createFilterPaint(context, shadow));
    yield;
  }
  const defaultPaint = addDisposable(skia.Paint());
  drawCenteredImage(canvas, outline, defaultPaint);
  drawCenteredImage(canvas, content, defaultPaint);
  return addDisposable(surface.makeImageSnapshot());
}

/**
 * Converts an encoded image to a 512 px transparent PNG with a white outline and a shadow.
 * Skia's calls are synchronous, so it yields after each stage to let the caller release the thread.
 * The caller must run it to completion, which frees its native memory.
 */
export function* renderThumbnailInStages(
  skia: SkiaApi,
  sourceBytes: Uint8Array,
  style: ThumbnailStyle,
): Generator<void, Uint8Array> {
  const context = createDrawingContext(skia);
  try {
    const source = decodeImage(context, sourceBytes);
    yield;
    const bounds =
      style === 'cutout' ? findSubjectBounds(context, source) : getCenterSquare(source);
    yield;
    const content = drawContent(context, source, bounds, style);
    yield;
    const outline = drawOutline(context, content);
    yield;
    const thumbnail = yield* drawLayers(context, content, outline);
    yield;
    return thumbnail.encodeToBytes();
  } finally {
    context.dispose();
  }
}

/** Runs every stage of `renderThumbnailInStages` in one synchronous call. */
export function renderThumbnail(
  skia: SkiaApi,
  sourceBytes: Uint8Array,
  style: ThumbnailStyle,
): Uint8Array {
  const stages = renderThumbnailInStages(skia, sourceBytes, style);
  let result = stages.next();
  while (!result.done) result = stages.next();
  return result.value;
}
