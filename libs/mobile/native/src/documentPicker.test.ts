import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createDocumentPicker } from './documentPicker';

jest.mock('react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { zip: 'public.zip-archive' },
}));

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://downloads/7' }]);
});

it('returns the decoded path of the local copy', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///my%20cache/backup.zip' },
  ]);

  expect(await createDocumentPicker().pickZip()).toBe('/my cache/backup.zip');
});

it('returns null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createDocumentPicker().pickZip()).toBeNull();
});

it('rejects with storageFull when the copy does not fit', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'write failed: ENOSPC' }]);

  await expect(createDocumentPicker().pickZip()).rejects.toMatchObject({ code: 'storageFull' });
});
