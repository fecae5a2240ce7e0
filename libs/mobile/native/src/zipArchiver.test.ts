import { listContents, subscribe, unzip, zip, ZipError } from 'react-native-zip-archive';
import { createZipArchiver } from './zipArchiver';

jest.mock('react-native-fs', () => ({ getFSInfo: async () => ({ freeSpace: 5_000_000_000 }) }));
jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const subscription = { remove: jest.fn() };
const options = { signal: new AbortController().signal, onProgress: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  subscribe.mockReturnValue(subscription);
});

it('passes unescaped paths and the abort signal', async () => {
  await createZipArchiver().createZip('/cache/my export', '/cache/100%.zip', options);

  expect(zip).toHaveBeenCalledWith(
    '/cache/my export',
    '/cache/100%.zip',
    expect.objectContaining({ signal: options.signal }),
  );
});

it('forwards progress events', async () => {
  unzip.mockImplementation(async () => subscribe.mock.lastCall[0]({ progress: 0.25 }));

  await createZipArchiver().extractZip('/a.zip', '/output', options);

  expect(options.onProgress).toHaveBeenCalledWith(0.25);
});

it('removes the progress listener after a failure', async () => {
  unzip.mockRejectedValue(new Error('unexpected failure'));

  await expect(createZipArchiver().extractZip('/a.zip', '/output', options)).rejects.toThrow(
    'unexpected failure',
  );

  expect(subscription.remove).toHaveBeenCalled();
});

it.each([
  ['ERR_CANCELLED', 'Operation cancelled', 'cancelled'],
  ['ERR_UNSAFE_PATH', 'Found Zip Path Traversal', 'zipUnsafePath'],
  ['ERR_CORRUPT_ARCHIVE', 'invalid checksum', 'zipCorrupt'],
  ['ERR_UNZIP', 'Unexpected end of input stream', 'zipCorrupt'],
  ['ERR_UNZIP', 'write failed: ENOSPC', 'storageFull'],
])('maps %s "%s" to %s', async (nativeCode, message, expectedCode) => {
  unzip.mockRejectedValue(ZipError(nativeCode, message));

  const result = createZipArchiver().extractZip('/a.zip', '/output', options);

  await expect(result).rejects.toMatchObject({ code: expectedCode });
});

it('lists entries with their uncompressed size', async () => {
  listContents.mockResolvedValue([
    { path: 'items.csv', size: 90, compressedSize: 30, isDirectory: false },
  ]);

  expect(await createZipArchiver().listEntries('/a.zip')).toEqual([
    { path: 'items.csv', isDirectory: false, byteCount: 90 },
  ]);
});

it('rejects with zipCorrupt when iOS cannot open the file as a zip', async () => {
  listContents.mockRejectedValue(ZipError('ERR_FILE_NOT_FOUND', 'failed to open zip file'));

  await expect(createZipArchiver().listEntries('/a.pdf')).rejects.toMatchObject({
    code: 'zipCorrupt',
  });
});
