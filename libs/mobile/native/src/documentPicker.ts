import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import type { DocumentPicker } from '@snipstow/core';
import { Platform } from 'react-native';
import { toFilePath } from './fileUri';
import { getNativeErrorCode } from './nativeError';
import { runFileWrite } from './runFileWrite';

// Android's document providers report a zip under any of these types.
const ANDROID_ZIP_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'backup.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`cannot copy ${uri}: ${copy.copyError}`);
  return toFilePath(copy.localUri);
}

async function pickZip(): Promise<string | null> {
  try {
    const [{ uri }] = await pick({
      type: Platform.OS === 'android' ? ANDROID_ZIP_TYPES : types.zip,
    });
    return await runFileWrite(() => copyToCache(uri));
  } catch (error) {
    if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export function createDocumentPicker(): DocumentPicker {
  return { pickZip };
}
