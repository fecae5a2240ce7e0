import { File } from 'expo-file-system';
import { writeBytes } from './writeBytes';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native-fs', () => ({}));

const BYTES = Uint8Array.of(1, 2, 3);

function mockWrittenFile(size) {
  const file = { size, write: jest.fn(), delete: jest.fn() };
  File.mockReturnValue(file);
  return file;
}

it('keeps a completely written file', async () => {
  const file = mockWrittenFile(3);

  await writeBytes('/a.png', BYTES);

  expect(file.delete).not.toHaveBeenCalled();
});

it('rejects a partial write with storageFull', async () => {
  mockWrittenFile(2);

  await expect(writeBytes('/a.png', BYTES)).rejects.toMatchObject({ code: 'storageFull' });
});

it('deletes a partially written file', async () => {
  const file = mockWrittenFile(2);

  await Promise.allSettled([writeBytes('/a.png', BYTES)]);

  expect(file.delete).toHaveBeenCalledTimes(1);
});
