import type { AlphaType, ColorType, ImageInfo, SkImage } from '@shopify/react-native-skia';
import { PhotoError } from '@snipstow/core';
import type { DrawingContext } from './drawing';

const COLOR_TYPE_RGBA_8888 = 4 as ColorType.RGBA_8888;
const ALPHA_TYPE_PREMULTIPLIED = 2 as AlphaType.Premul;

function getPremultipliedInfo(image: SkImage): ImageInfo {
  return {
    width: image.width(),
    height: image.height(),
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_PREMULTIPLIED,
  };
}

/** Returns four bytes per pixel: red, green, blue and alpha. */
export function readPremultipliedPixels(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, getPremultipliedInfo(image));
  // The native library decodes lazily, so corrupt pixel data fails here.
  if (pixels === null) throw new PhotoError('photoUnreadable', 'readPixels returned null');
  return pixels as Uint8Array;
}

/** Premultiplies the image: scaling unpremultiplied pixels gives the subject a dark fringe. */
export function decodeImage({ skia, addDisposable }: DrawingContext, bytes: Uint8Array): SkImage {
  const decoded = skia.Image.MakeImageFromEncoded(addDisposable(skia.Data.fromBytes(bytes)));
  if (decoded === null) {
    throw new PhotoError('photoUnreadable', `${bytes.length} bytes are not an encoded image`);
  }
  addDisposable(decoded);

  const info = getPremultipliedInfo(decoded);
  const pixelData = addDisposable(skia.Data.fromBytes(readPremultipliedPixels(decoded)));
  const image = skia.Image.MakeImage(info, pixelData, info.width * 4);
  if (image === null) throw new Error(`MakeImage failed for ${info.width} x ${info.height}`);
  return addDisposable(image);
}
