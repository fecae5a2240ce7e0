import type { DirectoryEntry, FileStore } from '@snipstow/core';
import { File, FileMode } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import * as fileSystem from 'react-native-fs';
import { toFileUri } from './fileUri';
import { runFileWrite } from './runFileWrite';

// Reads use expo-file-system. On iOS, the New Architecture cannot call react-native-fs's `read`,
// and its `readFile` decodes base64 and UTF-8 on the JavaScript thread.
async function readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = new File(toFileUri(path)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries = await fileSystem.readDir(path);
  return entries.map((entry) => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    byteCount: entry.size,
  }));
}

async function deletePath(path: string): Promise<void> {
  try {
    await fileSystem.unlink(path);
  } catch (error) {
    // `unlink` rejects a missing path, without an error code on Android.
    if (await fileSystem.exists(path)) throw error;
  }
}

export function createFileStore(): FileStore {
  return {
    dataDirectory: `${fileSystem.DocumentDirectoryPath}/data`,
    cacheDirectory: fileSystem.CachesDirectoryPath,
    getUri: toFileUri,
    hasPath: (path) => fileSystem.exists(path),
    getByteCount: async (path) => (await fileSystem.stat(path)).size,
    getFreeByteCount: async () => (await fileSystem.getFSInfo()).freeSpace,
    findModifiedAt: async (path) => new File(toFileUri(path)).lastModified,
    // `Directory.list` is synchronous, and react-native-fs's `readdir` reads every entry's attributes.
    listNames: (directory) => readDirectoryAsync(toFileUri(directory)),
    listDirectory,
    createDirectory: (path) => runFileWrite(() => fileSystem.mkdir(path)),
    readBytes,
    readText: async (path) => new File(toFileUri(path)).text(),
    appendText: (path, text) => runFileWrite(() => fileSystem.appendFile(path, text, 'utf8')),
    copyFile: (sourcePath, destinationPath) =>
      runFileWrite(() => fileSystem.copyFile(sourcePath, destinationPath)),
    moveFile: (sourcePath, destinationPath) =>
      runFileWrite(() => fileSystem.moveFile(sourcePath, destinationPath)),
    deletePath,
  };
}
