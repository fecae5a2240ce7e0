import { StorageError } from '@snipstow/core';
import { File } from 'expo-file-system';
import { toFileUri } from './fileUri';
import { runFileWrite } from './runFileWrite';

export async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const file = new File(toFileUri(path));
  await runFileWrite(() => file.write(bytes));

  // On Android the library ignores a partial write, which is what a nearly full disk produces.
  const byteCount = file.size;
  if (byteCount === bytes.length) return;
  file.delete();
  throw new StorageError('storageFull', `${path} has ${byteCount} of ${bytes.length} bytes`);
}
