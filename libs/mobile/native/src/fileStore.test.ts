import { File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import * as fileSystem from 'react-native-fs';
import { createFileStore } from './fileStore';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: jest.fn() }));
jest.mock('react-native-fs', () => ({
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

function mockFileHandle(readBytes) {
  const handle = { offset: 0, readBytes, close: jest.fn() };
  File.mockImplementation(() => ({ open: () => handle }));
  return handle;
}

it('reads a byte range', async () => {
  const bytes = Uint8Array.of(1, 2, 3, 4);
  const handle = mockFileHandle((count) => bytes.slice(handle.offset, handle.offset + count));

  expect(await createFileStore().readBytes('/a.jpg', 1, 2)).toEqual(Uint8Array.of(2, 3));
});

it('closes the file handle after a failed read', async () => {
  const handle = mockFileHandle(() => {
    throw new Error('Unable to read from a file handle');
  });

  await expect(createFileStore().readBytes('/a.jpg', 0, 2)).rejects.toThrow('Unable to read');

  expect(handle.close).toHaveBeenCalled();
});

it('reads a modification time in milliseconds', async () => {
  File.mockImplementation((uri) => ({ lastModified: uri === 'file:///a.jpg' ? 1500 : null }));

  expect(await createFileStore().findModifiedAt('/a.jpg')).toBe(1500);
});

it('lists names by the file URI of the directory', async () => {
  await createFileStore().listNames('/images');

  expect(readDirectoryAsync).toHaveBeenCalledWith('file:///images');
});

it('lists a directory with byte counts', async () => {
  fileSystem.readDir.mockResolvedValue([{ name: 'a.jpg', size: 12, isDirectory: () => false }]);

  expect(await createFileStore().listDirectory('/images')).toEqual([
    { name: 'a.jpg', isDirectory: false, byteCount: 12 },
  ]);
});

it('accepts the deletion of a missing path', async () => {
  fileSystem.unlink.mockRejectedValue(new Error('File does not exist'));
  fileSystem.exists.mockResolvedValue(false);

  await expect(createFileStore().deletePath('/a.jpg')).resolves.toBeUndefined();
});

it('rejects when a path still exists after a failed deletion', async () => {
  fileSystem.unlink.mockRejectedValue(new Error('Operation not permitted'));
  fileSystem.exists.mockResolvedValue(true);

  await expect(createFileStore().deletePath('/a.jpg')).rejects.toThrow('not permitted');
});

it.each([
  ['appendText', 'appendFile'],
  ['copyFile', 'copyFile'],
  ['createDirectory', 'mkdir'],
  ['moveFile', 'moveFile'],
])('%s rejects with storageFull on a full disk', async (method, libraryFunction) => {
  fileSystem[libraryFunction].mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(createFileStore()[method]('/a', '/b')).rejects.toMatchObject({
    code: 'storageFull',
  });
});
