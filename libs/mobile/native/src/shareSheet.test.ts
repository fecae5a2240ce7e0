import Share from 'react-native-share';
import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares the zip as an escaped file URI', async () => {
  Share.open.mockResolvedValue({ success: true });

  await createShareSheet().shareZip('/cache/Snipstow backup.zip');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Snipstow%20backup.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

it.each([
  [{ success: true }, 'shared'],
  [{ success: false, dismissedAction: true }, 'dismissed'],
])('maps %j to %s', async (libraryResult, expectedResult) => {
  Share.open.mockResolvedValue(libraryResult);

  expect(await createShareSheet().shareZip('/cache/a.zip')).toBe(expectedResult);
});
