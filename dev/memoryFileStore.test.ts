import { createMemoryFileStore } from './memoryFileStore';

const BYTES = Uint8Array.of(1, 2, 3);

it('rejects a write into a missing directory', async () => {
  const fileStore = createMemoryFileStore();

  await expect(fileStore.writeFileBytes('/data/missing/a', BYTES)).rejects.toThrow('ENOENT');
});

it.each(['copyFile', 'moveFile'])('rejects %s onto an existing file', async (method) => {
  const fileStore = createMemoryFileStore();
  await fileStore.writeFileBytes('/cache/a', BYTES);
  await fileStore.writeFileBytes('/data/a', BYTES);

  await expect(fileStore[method]('/cache/a', '/data/a')).rejects.toThrow('EEXIST');
});

it('rejects the write that exceeds the free space', async () => {
  const fileStore = createMemoryFileStore();
  fileStore.setFreeByteCount(5);
  await fileStore.writeFileBytes('/data/a', BYTES);

  await expect(fileStore.writeFileBytes('/data/b', BYTES)).rejects.toMatchObject({
    code: 'storageFull',
  });
});

it('deletes a directory with its descendants', async () => {
  const fileStore = createMemoryFileStore();
  await fileStore.createDirectory('/data/a/b');
  await fileStore.writeFileBytes('/data/a/b/c', BYTES);
  await fileStore.writeFileBytes('/data/ab', BYTES);

  await fileStore.deletePath('/data/a');

  expect(fileStore.listFilePaths('/data')).toEqual(['/data/ab']);
});

it('keeps a file and its copy separate when both are appended to', async () => {
  const fileStore = createMemoryFileStore();
  await fileStore.appendText('/data/original.txt', 'first');
  await fileStore.copyFile('/data/original.txt', '/data/copy.txt');

  await fileStore.appendText('/data/original.txt', ' A');
  await fileStore.appendText('/data/copy.txt', ' B');

  expect(await fileStore.readText('/data/original.txt')).toBe('first A');
});
