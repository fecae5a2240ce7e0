import type { MemoryFileStore } from './memoryFileStore';

/** Android's file provider exposes only the cache directory to the app that receives a share. */
export async function readSharedFile(
  fileStore: MemoryFileStore,
  path: string,
): Promise<Uint8Array> {
  if (!path.startsWith(`${fileStore.cacheDirectory}/`)) {
    throw new Error(`path ${path} is outside cacheDirectory ${fileStore.cacheDirectory}`);
  }
  return fileStore.readFileBytes(path);
}
