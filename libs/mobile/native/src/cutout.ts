import { CutoutError, type Cutout, type CutoutErrorCode } from '@snipstow/core';
import { requireNativeModule } from 'expo';
import { getNativeErrorCode } from './nativeError';

const CUTOUT_ERROR_CODES: Record<string, CutoutErrorCode> = {
  ERR_CUTOUT_UNSUPPORTED: 'cutoutUnsupported',
  ERR_CUTOUT_MODEL_DOWNLOADING: 'cutoutModelDownloading',
};

function throwCutoutError(error: unknown): never {
  const code = CUTOUT_ERROR_CODES[getNativeErrorCode(error)] ?? 'cutoutFailed';
  throw new CutoutError(code, String(error), { cause: error });
}

/** Wraps the local Expo module in apps/mobile/modules/cutout. */
export function createCutout(): Cutout {
  const nativeModule = requireNativeModule<Cutout>('SnipstowCutout');
  return {
    // A Swift nil can reach JavaScript as undefined.
    segment: async (photoPath) =>
      (await nativeModule.segment(photoPath).catch(throwCutoutError)) ?? null,
    segmentSubjects: (photoPath) => nativeModule.segmentSubjects(photoPath).catch(throwCutoutError),
  };
}
