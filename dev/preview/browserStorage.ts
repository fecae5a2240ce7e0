import type { KeyValueStore } from '@snipstow/core';
import { clear, createStore } from 'idb-keyval';

// Other projects on the same port share this origin's storage.
const KEY_PREFIX = 'snipstow.';
const OP_SQLITE_DIRECTORY = '.opsqlite-opfs-sahpool';

/** Holds the cloud, the pending notifications and the snapshot of the files. */
export const valueStore = createStore(`${KEY_PREFIX}values`, 'values');

/** Holds each file that changed after the snapshot, by path. */
export const fileChangeStore = createStore(`${KEY_PREFIX}fileChanges`, 'fileChanges');

export const keyValueStore: KeyValueStore = {
  getItem: (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => localStorage.removeItem(KEY_PREFIX + key),
};

async function deleteDatabaseFiles(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  // `removeEntry` rejects for a missing directory.
  await rootDirectory.getDirectoryHandle(OP_SQLITE_DIRECTORY, { create: true });
  await rootDirectory.removeEntry(OP_SQLITE_DIRECTORY, { recursive: true });
}

/** The database must not be open. */
export async function clearBrowserStorage(): Promise<void> {
  Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .forEach((key) => localStorage.removeItem(key));
  await Promise.all([clear(valueStore), clear(fileChangeStore), deleteDatabaseFiles()]);
}
