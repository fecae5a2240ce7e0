import { CutoutError, type Services } from '@snipstow/core';

const MAX_CONSECUTIVE_CRASH_COUNT = 3;

/**
 * Runs a native segmentation call. On some phones ML Kit ends the process each time, and a queue
 * would then crash every launch. The count is raised before the call and cleared after it, so it
 * grows only when the process ends in between. A new app version tries again.
 */
export async function runSegmentation<Result>(
  { appVersion, keyValueStore }: Pick<Services, 'appVersion' | 'keyValueStore'>,
  segmentPhoto: () => Promise<Result>,
): Promise<Result> {
  const key = `segmentationCrashCount.${appVersion}`;
  const crashCount = Number(keyValueStore.getItem(key));
  if (crashCount >= MAX_CONSECUTIVE_CRASH_COUNT) {
    throw new CutoutError('cutoutUnsupported', `segmentation has crashCount ${crashCount}`);
  }

  keyValueStore.setItem(key, String(crashCount + 1));
  try {
    return await segmentPhoto();
  } finally {
    keyValueStore.removeItem(key);
  }
}
