import { PhotoError, type ImageSize } from '@snipstow/core';
import type { Canvas, CanvasKit, Image } from 'canvaskit-wasm';
import type { TemporaryFileServices } from '../temporaryFile';

export interface ImagingDependencies extends TemporaryFileServices {
  /** The `bin/full` build. The default build cannot encode JPEG. */
  canvasKit: CanvasKit;
}

export type ImageExtension = 'jpg' | 'png';

const JPEG_QUALITY = 85;

/** Decodes the file, upright, and frees the image when `readImage` returns. */
export async function readImageFile<Result>(
  { canvasKit, fileStore }: ImagingDependencies,
  path: string,
  readImage: (image: Image) => Result,
): Promise<Result> {
  const image = canvasKit.MakeImageFromEncoded(await fileStore.readFileBytes(path));
  if (image === null) throw new PhotoError('photoUnreadable', `cannot decode path ${path}`);
  try {
    return readImage(image);
  } finally {
    image.delete();
  }
}

export function getSize(image: Image): ImageSize {
  return { width: image.width(), height: image.height() };
}

/** Returns four bytes per pixel: red, green, blue and alpha. */
export function readPixels(canvasKit: CanvasKit, image: Image): Uint8Array {
  const pixels = image.readPixels(0, 0, {
    ...getSize(image),
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  if (pixels === null) throw new Error('readPixels returned null');
  return pixels as Uint8Array;
}

export function drawEncodedImage(
  canvasKit: CanvasKit,
  { width, height }: ImageSize,
  extension: ImageExtension,
  drawContent: (canvas: Canvas) => void,
): Uint8Array {
  const surface = canvasKit.MakeSurface(width, height);
  if (surface === null) throw new Error(`MakeSurface failed for ${width} x ${height}`);
  drawContent(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const format = extension === 'jpg' ? canvasKit.ImageFormat.JPEG : canvasKit.ImageFormat.PNG;
  const bytes = image.encodeToBytes(format, JPEG_QUALITY);
  image.delete();
  surface.dispose();
  if (bytes === null) throw new Error(`this CanvasKit build cannot encode extension ${extension}`);
  return bytes;
}
