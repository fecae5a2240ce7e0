import { ZipError, type ProgressOptions, type ZipArchiver, type ZipEntry } from '@snipstow/core';
import { unzipSync, zipSync, type UnzipFileFilter, type Unzipped, type Zippable } from 'fflate';
import { getParentPath, type MemoryFileStore } from './memoryFileStore';

function assertSafePath(entryPath: string): void {
  if (entryPath.startsWith('/') || entryPath.split(/[/\\]/).includes('..')) {
    throw new ZipError('zipUnsafePath', `entryPath ${entryPath} is outside outputDirectory`);
  }
}

async function processWithProgress<Value>(
  values: readonly Value[],
  { signal, onProgress }: ProgressOptions,
  processValue: (value: Value) => Promise<void>,
): Promise<void> {
  for (const [index, value] of values.entries()) {
    if (signal.aborted) throw new ZipError('cancelled', `signal aborted at entry index ${index}`);
    await processValue(value);
    onProgress((index + 1) / values.length);
  }
}

/** Reads and writes real zip files in `fileStore`. */
export function createMemoryZipArchiver(fileStore: MemoryFileStore): ZipArchiver {
  async function readZip(zipPath: string, filter?: UnzipFileFilter): Promise<Unzipped> {
    const zipBytes = await fileStore.readFileBytes(zipPath);
    try {
      return unzipSync(zipBytes, { filter });
    } catch (error) {
      throw new ZipError('zipCorrupt', `zipPath ${zipPath} is not a valid zip`, { cause: error });
    }
  }

  return {
    async createZip(sourceDirectory, zipPath, options) {
      const files: Zippable = {};
      await processWithProgress(fileStore.listFilePaths(sourceDirectory), options, async (path) => {
        files[path.slice(sourceDirectory.length + 1)] = await fileStore.readFileBytes(path);
      });
      await fileStore.writeFileBytes(zipPath, zipSync(files, { level: 0 }));
    },

    async listEntries(zipPath) {
      const entries: ZipEntry[] = [];
      // The filter visits each entry's header. Returning false skips decompression.
      await readZip(zipPath, ({ name, originalSize }) => {
        entries.push({ path: name, isDirectory: name.endsWith('/'), byteCount: originalSize });
        return false;
      });
      return entries;
    },

    async extractZip(zipPath, outputDirectory, options) {
      const files = await readZip(zipPath);
      Object.keys(files).forEach(assertSafePath);
      await fileStore.createDirectory(outputDirectory);
      await processWithProgress(Object.entries(files), options, async ([entryPath, bytes]) => {
        const outputPath = `${outputDirectory}/${entryPath}`;
        await fileStore.createDirectory(getParentPath(outputPath));
        if (!entryPath.endsWith('/')) await fileStore.writeFileBytes(outputPath, bytes);
      });
    },
  };
}
