import { StorageError } from '@snipstow/core';
import { getFSInfo } from 'react-native-fs';
import { getNativeErrorCode } from './nativeError';

const ANDROID_OUT_OF_SPACE_PATTERN = /ENOSPC|No space left on device/;
// NSFileWriteOutOfSpaceError, as react-native-fs formats it.
const IOS_OUT_OF_SPACE_CODE = 'ENSCOCOAERRORDOMAIN640';
const MIN_FREE_BYTE_COUNT = 20_000_000;

async function isStorageFull(error: unknown): Promise<boolean> {
  if (ANDROID_OUT_OF_SPACE_PATTERN.test(String(error))) return true;
  if (getNativeErrorCode(error) === IOS_OUT_OF_SPACE_CODE) return true;
  // On iOS, most libraries drop the cause of a failed write or report only its localized text.
  const { freeSpace } = await getFSInfo();
  return freeSpace < MIN_FREE_BYTE_COUNT;
}

/** Runs a native call that writes a file, and converts a full disk to a `StorageError`. */
export async function runFileWrite<Result>(
  writeFile: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await writeFile();
  } catch (error) {
    if (!(await isStorageFull(error))) throw error;
    throw new StorageError('storageFull', 'no space is left on the device', { cause: error });
  }
}
