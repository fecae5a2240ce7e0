import type {
  FilterMode,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  SkPaint,
  SkSurface,
  TileMode,
} from '@shopify/react-native-skia';
import type { ImageSize } from '@snipstow/core';

export type SkiaApi = Pick<
  typeof Skia,
  'Color' | 'ColorFilter' | 'Data' | 'Image' | 'ImageFilter' | 'Paint' | 'Surface'
>;

// Importing Skia's enums as values would load its native module, so their values are named here.
const TILE_MODE_CLAMP = 0 as TileMode.Clamp;
export const TILE_MODE_DECAL = 3 as TileMode.Decal;
const FILTER_MODE_LINEAR = 1 as FilterMode.Linear;
const MIPMAP_MODE_NEAREST = 1 as MipmapMode.Nearest;

interface SkiaObject {
  dispose: () => void;
}

export interface DrawingContext {
  skia: SkiaApi;
  /** Returns `object`, and disposes it with the context. */
  addDisposable: <Value extends SkiaObject>(object: Value) => Value;
  dispose: () => void;
}

/** Skia objects hold native memory that the garbage collector frees late or never. */
export function createDrawingContext(skia: SkiaApi): DrawingContext {
  const disposables: SkiaObject[] = [];
  return {
    skia,
    addDisposable: (object) => {
      disposables.unshift(object);
      return object;
    },
    dispose: () => {
      for (const disposable of disposables) disposable.dispose();
    },
  };
}

/** Creates a transparent CPU surface, which also works while the app is in the background. */
export function createSurface(
  { skia, addDisposable }: DrawingContext,
  { width, height }: ImageSize,
): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Surface.Make failed for ${width} x ${height}`);
  return addDisposable(surface);
}

export function drawToImage(
  context: DrawingContext,
  size: ImageSize,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  const surface = createSurface(context, size);
  drawContent(surface.getCanvas());
  return context.addDisposable(surface.makeImageSnapshot());
}

/**
 * A shader downscales with mipmaps; the native `drawImageRectOptions` ignores them and aliases.
 * It samples one mipmap level, because blending two is several times slower on a CPU surface.
 */
export function createImagePaint({ skia, addDisposable }: DrawingContext, image: SkImage): SkPaint {
  const shader = image.makeShaderOptions(
    TILE_MODE_CLAMP,
    TILE_MODE_CLAMP,
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NEAREST,
  );
  const paint = addDisposable(skia.Paint());
  paint.setAntiAlias(true);
  paint.setShader(addDisposable(shader));
  return paint;
}
