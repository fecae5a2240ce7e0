import { StorageError, type Clock, type FileStore } from '@snipstow/core';
import type { Timestamp } from '@snipstow/domain';

export interface FileNode {
  /** Null for a directory. The array is never mutated, so files may share one. */
  bytes: Uint8Array | null;
  modifiedAt: Timestamp;
}

export interface MemoryFileStore extends FileStore {
  readFileBytes: (path: string) => Promise<Uint8Array>;
  /** Replaces an existing file. */
  writeFileBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  setFreeByteCount: (byteCount: number) => void;
  /** Lists the files under `directory` at any depth, as sorted absolute paths. */
  listFilePaths: (directory: string) => string[];
  /** Every file and directory, by absolute path. */
  nodes: ReadonlyMap<string, FileNode>;
}

interface MemoryFileStoreOptions {
  clock?: Clock;
  initialNodes?: Iterable<[string, FileNode]>;
  /** Awaited by each write. `node` is null for a deleted path. */
  onChange?: (path: string, node: FileNode | null) => Promise<void>;
}

export const DEFAULT_FREE_BYTE_COUNT = 64 * 1024 ** 3;

const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function countBytes(node: FileNode | null | undefined): number {
  return node?.bytes?.length ?? 0;
}

// The last array of each buffer. The rest of that buffer belongs to no file.
const extendableArrays = new WeakSet<Uint8Array>();

/** Doubles a full buffer, so that repeated appends take linear time. */
function appendBytes(existingBytes: Uint8Array, appendedBytes: Uint8Array): Uint8Array {
  const byteCount = existingBytes.length + appendedBytes.length;
  const { buffer } = existingBytes;
  const reusesBuffer = extendableArrays.delete(existingBytes) && byteCount <= buffer.byteLength;
  const bytes = new Uint8Array(
    reusesBuffer ? buffer : new ArrayBuffer(2 * byteCount),
    0,
    byteCount,
  );
  if (!reusesBuffer) bytes.set(existingBytes);
  bytes.set(appendedBytes, existingBytes.length);
  extendableArrays.add(bytes);
  return bytes;
}

export function createMemoryFileStore({
  clock = { getTime: () => Date.now() },
  initialNodes = [],
  onChange,
}: MemoryFileStoreOptions = {}): MemoryFileStore {
  const nodes = new Map<string, FileNode>();
  const childrenByDirectory = new Map<string, Map<string, FileNode>>();
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;

  /** Returns the nodes in `directory` by name. */
  function getChildren(directory: string): Map<string, FileNode> {
    const children = childrenByDirectory.get(directory) ?? new Map<string, FileNode>();
    childrenByDirectory.set(directory, children);
    return children;
  }

  function listChildPaths(directory: string): string[] {
    return [...getChildren(directory).keys()].map((name) => `${directory}/${name}`);
  }

  function setNode(path: string, node: FileNode | null): void {
    const directory = getParentPath(path);
    const name = path.slice(directory.length + 1);
    freeByteCount += countBytes(nodes.get(path)) - countBytes(node);
    if (node === null) {
      nodes.delete(path);
      getChildren(directory).delete(name);
    } else {
      nodes.set(path, node);
      getChildren(directory).set(name, node);
    }
  }

  async function commitNode(path: string, node: FileNode | null): Promise<void> {
    setNode(path, node);
    await onChange?.(path, node);
  }

  function getNode(path: string): FileNode {
    const node = nodes.get(path);
    if (node === undefined) throw new Error(`ENOENT: path ${path} does not exist`);
    return node;
  }

  function isDirectory(path: string): boolean {
    return nodes.get(path)?.bytes === null;
  }

  function assertDirectory(path: string): void {
    if (!isDirectory(path)) throw new Error(`ENOENT: directory ${path} does not exist`);
  }

  function readDirectory(path: string): ReadonlyMap<string, FileNode> {
    assertDirectory(path);
    return getChildren(path);
  }

  function assertAbsent(path: string): void {
    if (nodes.has(path)) throw new Error(`EEXIST: path ${path} already exists`);
  }

  function getFileBytes(path: string): Uint8Array {
    const { bytes } = getNode(path);
    if (bytes === null) throw new Error(`EISDIR: path ${path} is a directory`);
    return bytes;
  }

  async function writeFileBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertDirectory(getParentPath(path));
    const addedByteCount = bytes.length - (nodes.has(path) ? getFileBytes(path).length : 0);
    if (addedByteCount > freeByteCount) {
      throw new StorageError(
        'storageFull',
        `addedByteCount ${addedByteCount} exceeds freeByteCount ${freeByteCount} at path ${path}`,
      );
    }
    await commitNode(path, { bytes, modifiedAt: clock.getTime() });
  }

  async function createDirectory(path: string): Promise<void> {
    if (isDirectory(path)) return;
    if (!path.startsWith(`${DATA_DIRECTORY}/`) && !path.startsWith(`${CACHE_DIRECTORY}/`)) {
      throw new Error(`EACCES: path ${path} is outside dataDirectory and cacheDirectory`);
    }
    assertAbsent(path);
    await createDirectory(getParentPath(path));
    await commitNode(path, { bytes: null, modifiedAt: clock.getTime() });
  }

  async function deletePath(path: string): Promise<void> {
    if (isDirectory(path)) await Promise.all(listChildPaths(path).map(deletePath));
    if (nodes.has(path)) await commitNode(path, null);
  }

  function listFilePaths(directory: string): string[] {
    return listChildPaths(directory)
      .flatMap((path) => (isDirectory(path) ? listFilePaths(path) : path))
      .sort();
  }

  setNode(DATA_DIRECTORY, { bytes: null, modifiedAt: 0 });
  setNode(CACHE_DIRECTORY, { bytes: null, modifiedAt: 0 });
  for (const [path, node] of initialNodes) setNode(path, node);

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    nodes,
    createDirectory,
    deletePath,
    listFilePaths,
    writeFileBytes,
    getUri: (path) => `file://${path}`,
    findModifiedAt: async (path) => nodes.get(path)?.modifiedAt ?? null,
    listNames: async (directory) => [...readDirectory(directory).keys()],
    hasPath: async (path) => nodes.has(path),
    getByteCount: async (path) => getFileBytes(path).length,
    getFreeByteCount: async () => freeByteCount,
    readFileBytes: async (path) => getFileBytes(path),
    readText: async (path) =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(getFileBytes(path)),
    readBytes: async (path, offset, byteCount) =>
      Uint8Array.from(getFileBytes(path).subarray(offset, offset + byteCount)),

    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },

    listDirectory: async (directory) =>
      [...readDirectory(directory)].map(([name, node]) => ({
        name,
        isDirectory: node.bytes === null,
        byteCount: countBytes(node),
      })),

    async appendText(path, text) {
      const existingBytes = nodes.has(path) ? getFileBytes(path) : new Uint8Array();
      await writeFileBytes(path, appendBytes(existingBytes, new TextEncoder().encode(text)));
    },

    async copyFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      await writeFileBytes(destinationPath, getFileBytes(sourcePath));
    },

    async moveFile(sourcePath, destinationPath) {
      const node = { ...getNode(sourcePath), bytes: getFileBytes(sourcePath) };
      assertDirectory(getParentPath(destinationPath));
      assertAbsent(destinationPath);
      await Promise.all([commitNode(destinationPath, node), commitNode(sourcePath, null)]);
    },
  };
}
