import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

it('returns the decoded path of each photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.jpg' }, { uri: 'file:///tmp/my%20box.jpg' }],
  });

  expect(await createPhotoLibrary().pickPhotos(2)).toEqual(['/tmp/a.jpg', '/tmp/my box.jpg']);
});

it('requests at most maxCount unconverted photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });

  await createPhotoLibrary().pickPhotos(50);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 50,
    assetRepresentationMode: 'current',
  });
});

it('returns no path on cancel', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await createPhotoLibrary().pickPhotos(1)).toEqual([]);
});

it('rejects with photoUnreadable when the picker resolves an error code', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(createPhotoLibrary().pickPhotos(1)).rejects.toMatchObject({
    code: 'photoUnreadable',
  });
});
