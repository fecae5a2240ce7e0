import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { createExpoTransport } from './expoTransport';
import { decodeText } from './http';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native-fs', () => ({}));

const UPLOAD_URL = 'https://drive.invalid/upload';

it('sends only the bytes that a typed array covers', async () => {
  const body = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

  await createExpoTransport().fetch(UPLOAD_URL, { method: 'PUT', body });

  expect(new Uint8Array(fetch.mock.lastCall[1].body)).toEqual(Uint8Array.of(2, 3));
});

it('streams a file by its URI with PUT, progress and cancellation', async () => {
  const upload = jest.fn().mockResolvedValue({ status: 200, headers: {}, body: '' });
  File.mockReturnValue({ upload });
  const init = { headers: { authorization: 'Bearer abc' }, signal: new AbortController().signal };
  const onActivity = jest.fn();

  await createExpoTransport().uploadFile(UPLOAD_URL, '/my data/a.jpg', { ...init, onActivity });

  expect(File).toHaveBeenLastCalledWith('file:///my%20data/a.jpg');
  expect(upload).toHaveBeenCalledWith(UPLOAD_URL, {
    ...init,
    httpMethod: 'PUT',
    onProgress: onActivity,
  });
});

it('returns the status, headers and body of a refused upload', async () => {
  const result = { status: 429, headers: { 'Retry-After': '5' }, body: '{}' };
  File.mockReturnValue({ upload: async () => result });

  const { status, headers, body } = await createExpoTransport().uploadFile(
    UPLOAD_URL,
    '/a.jpg',
    {},
  );

  expect([status, headers.get('retry-after'), decodeText(body)]).toEqual([429, '5', '{}']);
});

it('rejects a write to a full disk with storageFull', async () => {
  File.mockReturnValue({
    write() {
      throw new Error('write failed: ENOSPC (No space left on device)');
    },
  });

  const write = createExpoTransport().writeFile('/a.jpg', Uint8Array.of(1));

  await expect(write).rejects.toMatchObject({ code: 'storageFull' });
});
