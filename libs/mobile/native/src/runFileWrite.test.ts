import { getFSInfo } from 'react-native-fs';
import { runFileWrite } from './runFileWrite';

jest.mock('react-native-fs', () => ({ getFSInfo: jest.fn() }));

beforeEach(() => {
  getFSInfo.mockResolvedValue({ freeSpace: 5_000_000_000 });
});

it.each([
  ['an Android stream', new Error('write failed: ENOSPC (No space left on device)')],
  ['an Android channel', new Error('java.io.IOException: No space left on device')],
  ['iOS', Object.assign(new Error('Nicht genügend Speicher'), { code: 'ENSCOCOAERRORDOMAIN640' })],
])('converts the out-of-space error of %s to storageFull', async (_platform, error) => {
  const result = runFileWrite(() => Promise.reject(error));

  await expect(result).rejects.toMatchObject({ code: 'storageFull', cause: error });
});

it('converts an error without a cause to storageFull when the disk has no free space', async () => {
  getFSInfo.mockResolvedValue({ freeSpace: 4096 });

  const result = runFileWrite(() => Promise.reject(new Error('unable to zip')));

  await expect(result).rejects.toMatchObject({ code: 'storageFull' });
});

it('rethrows any other error unchanged', async () => {
  const error = new Error('ENOENT: no such file or directory');

  await expect(runFileWrite(() => Promise.reject(error))).rejects.toBe(error);
});
