import type { Adapters } from '@snipstow/core';

/** `download` writes a temporary file, or resolves false if the cloud has no such file. */
export async function downloadAtomically(
  { fileStore, idGenerator }: Pick<Adapters, 'fileStore' | 'idGenerator'>,
  outputPath: string,
  download: (temporaryPath: string) => Promise<boolean>,
): Promise<boolean> {
  const temporaryPath = `${fileStore.cacheDirectory}/${idGenerator.generateId()}.download`;
  try {
    if (!(await download(temporaryPath))) return false;
    if (!(await fileStore.hasPath(outputPath))) await fileStore.moveFile(temporaryPath, outputPath);
    return true;
  } finally {
    await fileStore.deletePath(temporaryPath);
  }
}
