import type { Cutout } from '@snipstow/core';
import { writeTemporaryFile } from '../temporaryFile';
import {
  drawEncodedImage,
  getSize,
  readImageFile,
  readPixels,
  type ImagingDependencies,
} from './canvasImages';
import { findSubjectRegions, type Bitmap, type SubjectRegion } from './findSubjectRegions';

const EDGE_WINDOW_OFFSETS = [-2, -1, 0, 1, 2];
const MIN_VISIBLE_COVERAGE = 0.6;

/** Alpha falls with the subject's share of the nearby pixels, which smooths and trims its edge. */
function extractPixels({ pixels, width }: Bitmap, regions: SubjectRegion[]): Uint8Array {
  const subjectIndexes = regions.flatMap((region) => region.pixelIndexes);
  const mask = new Uint8Array(pixels.length / 4);
  for (const index of subjectIndexes) mask[index] = 1;
  const offsets = EDGE_WINDOW_OFFSETS.flatMap((y) => EDGE_WINDOW_OFFSETS.map((x) => y * width + x));

  const subjectPixels = new Uint8Array(pixels.length);
  for (const index of subjectIndexes) {
    let neighborCount = 0;
    for (const offset of offsets) neighborCount += mask[index + offset] ?? 0;
    const alpha =
      (neighborCount / offsets.length - MIN_VISIBLE_COVERAGE) / (1 - MIN_VISIBLE_COVERAGE);
    subjectPixels.set(pixels.subarray(index * 4, index * 4 + 3), index * 4);
    subjectPixels[index * 4 + 3] = Math.round(Math.max(0, alpha) * 255);
  }
  return subjectPixels;
}

/** Cuts subjects out of a uniform background, and finds no subject in any other photo. */
export function createBackgroundRemovalCutout(dependencies: ImagingDependencies): Cutout {
  const { canvasKit } = dependencies;

  function readBitmap(photoPath: string): Promise<Bitmap> {
    return readImageFile(dependencies, photoPath, (image) => ({
      ...getSize(image),
      pixels: readPixels(canvasKit, image),
    }));
  }

  function writePng(bitmap: Bitmap, regions: SubjectRegion[]): Promise<string> {
    const subjectPixels = extractPixels(bitmap, regions);
    const bytes = drawEncodedImage(canvasKit, bitmap, 'png', (canvas) => {
      canvas.writePixels(subjectPixels, bitmap.width, bitmap.height, 0, 0);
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
