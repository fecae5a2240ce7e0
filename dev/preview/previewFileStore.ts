import type { Clock } from '@snipstow/core';
import { entries, get, set } from 'idb-keyval';
import { createMemoryFileStore, type FileNode, type MemoryFileStore } from '../memoryFileStore';
import { fileChangeStore, valueStore } from './browserStorage';

export interface PreviewFileStore extends MemoryFileStore {
  /**
   * Persists the files of `writeFiles` as one value, in which shared bytes are stored once. The
   * store must be empty.
   */
  writeSnapshot: (writeFiles: () => Promise<void>) => Promise<void>;
}

const SNAPSHOT_KEY = 'fileSnapshot';
const UNDECODABLE_URI = 'data:,';

async function loadNodes(): Promise<Map<string, FileNode>> {
  const nodes = new Map(await get<Map<string, FileNode>>(SNAPSHOT_KEY, valueStore));
  for (const [path, node] of await entries<string, FileNode | null>(fileChangeStore)) {
    if (node === null) nodes.delete(path);
    else nodes.set(path, node);
  }
  return nodes;
}

export async function createPreviewFileStore(clock: Clock): Promise<PreviewFileStore> {
  const urisByBytes = new WeakMap<Uint8Array, string>();
  let isWritingSnapshot = false;
  const fileStore = createMemoryFileStore({
    clock,
    initialNodes: await loadNodes(),
    async onChange(path, node) {
      if (!isWritingSnapshot) await set(path, node, fileChangeStore);
    },
  });

  return {
    ...fileStore,

    getUri(path) {
      const bytes = fileStore.nodes.get(path)?.bytes;
      if (!bytes) return UNDECODABLE_URI;
      const uri = urisByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      urisByBytes.set(bytes, uri);
      return uri;
    },

    async writeSnapshot(writeFiles) {
      isWritingSnapshot = true;
      await writeFiles();
      isWritingSnapshot = false;
      await set(SNAPSHOT_KEY, fileStore.nodes, valueStore);
    },
  };
}
