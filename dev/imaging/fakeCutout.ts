import { CutoutError, type Cutout, type CutoutErrorCode, type ImageSize } from '@snipstow/core';
import { writeTemporaryFile } from '../temporaryFile';
import { getSize, readImageFile, type ImagingDependencies } from './canvasImages';
import { createTestPhoto, listSubjectBounds } from './testPhoto';

export interface FakeCutout extends Cutout {
  /** Sets how many subjects every photo has. The default is 1; with 0, `segment` returns null. */
  setSubjectCount: (subjectCount: number) => void;
  /** Makes every call reject with `errorCode`, or succeed again with null. */
  setErrorCode: (errorCode: CutoutErrorCode | null) => void;
}

const MAX_INPUT_DIMENSION = 1600;

/** Ignores the photo's content, and returns the discs of `createTestPhoto` as its subjects. */
export function createFakeCutout(dependencies: ImagingDependencies): FakeCutout {
  let currentSubjectCount = 1;
  let currentErrorCode: CutoutErrorCode | null = null;

  async function readInputSize(photoPath: string): Promise<ImageSize> {
    if (currentErrorCode !== null) {
      throw new CutoutError(currentErrorCode, `the fake cutout is set to ${currentErrorCode}`);
    }
    const { width, height } = await readImageFile(dependencies, photoPath, getSize);
    if (Math.max(width, height) > MAX_INPUT_DIMENSION) {
      throw new Error(`${width} x ${height} exceeds MAX_INPUT_DIMENSION ${MAX_INPUT_DIMENSION}`);
    }
    return { width, height };
  }

  function writePng({ width, height }: ImageSize, subjectCount: number): Promise<string> {
    const options = { width, height, subjectCount, extension: 'png' } as const;
    const bytes = createTestPhoto(dependencies.canvasKit, options);
    return writeTemporaryFile(dependencies, bytes, 'png');
  }

  return {
    setSubjectCount: (subjectCount) => {
      currentSubjectCount = subjectCount;
    },
    setErrorCode: (errorCode) => {
      currentErrorCode = errorCode;
    },
    segment: async (photoPath) => {
      const size = await readInputSize(photoPath);
      if (currentSubjectCount === 0) return null;
      return { pngPath: await writePng(size, currentSubjectCount) };
    },
    segmentSubjects: async (photoPath) => {
      const subjectBounds = listSubjectBounds(await readInputSize(photoPath), currentSubjectCount);
      return Promise.all(
        subjectBounds.map(async (bounds) => ({ bounds, pngPath: await writePng(bounds, 1) })),
      );
    },
  };
}
