import { ZipError, type ProgressOptions, type ZipArchiver } from '@snipstow/core';
import {
  BEST_SPEED,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { getNativeErrorCode } from './nativeError';
import { runFileWrite } from './runFileWrite';

const ZIP_ERROR_CODES: Record<string, ZipError['code']> = {
  [ErrorCodes.CANCELLED]: 'cancelled',
  [ErrorCodes.UNSAFE_PATH]: 'zipUnsafePath',
  [ErrorCodes.CORRUPT_ARCHIVE]: 'zipCorrupt',
  [ErrorCodes.UNZIP]: 'zipCorrupt',
  [ErrorCodes.WRONG_PASSWORD]: 'zipCorrupt',
};

async function runZipOperation(
  operation: () => Promise<string>,
  onProgress: ProgressOptions['onProgress'],
): Promise<void> {
  // Progress events are global, but the library runs one operation at a time.
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await runFileWrite(operation);
  } catch (error) {
    const code = ZIP_ERROR_CODES[getNativeErrorCode(error)];
    throw code === undefined ? error : new ZipError(code, String(error), { cause: error });
  } finally {
    subscription.remove();
  }
}

/** The library does not decode percent escapes, so it receives paths and never URIs. */
export function createZipArchiver(): ZipArchiver {
  return {
    createZip: (sourceDirectory, zipPath, { signal, onProgress }) =>
      runZipOperation(
        // Most of an archive is JPEG and PNG data, which higher levels cannot shrink.
        () => zip(sourceDirectory, zipPath, { compressionLevel: BEST_SPEED, signal }),
        onProgress,
      ),
    extractZip: (zipPath, outputDirectory, { signal, onProgress }) =>
      runZipOperation(() => unzip(zipPath, outputDirectory, { signal }), onProgress),
    async listEntries(zipPath) {
      // iOS reports a file that is not a zip as ERR_FILE_NOT_FOUND, so the code is not consulted.
      const entries = await listContents(zipPath).catch((error: unknown) => {
        throw new ZipError('zipCorrupt', `cannot list the entries of ${zipPath}`, { cause: error });
      });
      return entries.map(({ path, isDirectory, size }) => ({ path, isDirectory, byteCount: size }));
    },
  };
}
