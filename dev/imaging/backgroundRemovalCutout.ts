import { CutoutError, type Cutout } from '@snipstow/core';
import { writeTemporaryFile } from '../temporaryFile';
import { drawEncodedImage, getSize, readImageFile, type ImagingDependencies } from './canvasImages';
import { findSubjectRegions, type Bitmap, type SubjectRegion } from './findSubjectRegions';

/** Cuts subjects out of a uniform background, and finds no subject in any other photo. */
export function createBackgroundRemovalCutout(dependencies: ImagingDependencies): Cutout {
  const { canvasKit } = dependencies;

  function readBitmap(photoPath: string): Promise<Bitmap> {
    return readImageFile(dependencies, photoPath, (image) => {
      const pixels = image.readPixels(0, 0, {
        ...getSize(image),
        colorType: canvasKit.ColorType.RGBA_8888,
        alphaType: canvasKit.AlphaType.Unpremul,
        colorSpace: canvasKit.ColorSpace.SRGB,
      });
      if (pixels === null) {
        throw new CutoutError('cutoutFailed', `readPixels failed for photoPath ${photoPath}`);
      }
      return { ...getSize(image), pixels: pixels as Uint8Array };
    });
  }

  function writePng(bitmap: Bitmap, regions: SubjectRegion[]): Promise<string> {
    const sourcePixels = new Uint32Array(bitmap.pixels.buffer);
    const subjectPixels = new Uint32Array(sourcePixels.length);
    for (const region of regions) {
      for (const index of region.pixelIndexes) subjectPixels[index] = sourcePixels[index] ?? 0;
    }
    const bytes = drawEncodedImage(canvasKit, bitmap, 'png', (canvas) => {
      canvas.writePixels(new Uint8Array(subjectPixels.buffer), bitmap.width, bitmap.height, 0, 0);
    });
    return writeTemporaryFile(dependencies, bytes, 'png');
  }

  return {
    segment: async (photoPath) => {
      const bitmap = await readBitmap(photoPath);
      const regions = findSubjectRegions(bitmap);
      return regions.length === 0 ? null : { pngPath: await writePng(bitmap, regions) };
    },
    segmentSubjects: async (photoPath) => {
      const bitmap = await readBitmap(photoPath);
      return Promise.all(
        findSubjectRegions(bitmap).map(async (region) => ({
          bounds: region.bounds,
          pngPath: await writePng(bitmap, [region]),
        })),
      );
    },
  };
}
