import type { IdGenerator } from '@snipstow/core';
import type { MemoryFileStore } from './memoryFileStore';

export interface TemporaryFileServices {
  fileStore: MemoryFileStore;
  idGenerator: IdGenerator;
}

/** Writes `bytes` to a new file in the cache directory and returns its path. */
export async function writeTemporaryFile(
  { fileStore, idGenerator }: TemporaryFileServices,
  bytes: Uint8Array,
  extension: string,
): Promise<string> {
  const path = `${fileStore.cacheDirectory}/${idGenerator.generateId()}.${extension}`;
  await fileStore.writeFileBytes(path, bytes);
  return path;
}
