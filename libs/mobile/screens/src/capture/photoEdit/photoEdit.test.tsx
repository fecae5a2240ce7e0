import { createCaptureTestServices, listCapturedItems } from '@snipstow/dev/capture/testing';
import { applyRemoteEdit } from '@snipstow/dev/testing/items';
import { insertItemWithImages } from '@snipstow/dev/testing';
import {
  completeAnimations,
  pressButtons,
  pressControl,
  renderApp,
} from '@snipstow/dev/testing/screens';
import { listImagePaths } from '@snipstow/domain';
import { act, screen } from '@testing-library/react-native';

let services;
let originalItem;
let user;

beforeEach(async () => {
  services = await createCaptureTestServices();
  originalItem = await insertItemWithImages(services, { name: 'Mug' });
  user = await renderApp(services);
  await pressControl(user, 'Mug');
  await pressControl(user, 'Edit');
});

function listStoredImagePaths() {
  return services.fileStore.listFilePaths('/data').map((path) => path.replace('/data/', ''));
}

it('replaces the photo without losing the form', async () => {
  await user.paste(screen.getByLabelText('Name'), 'Blue mug');

  await pressButtons(user, 'Change photo', 'Take a new photo', 'Take photo', 'Save');

  const [item] = await listCapturedItems(services);
  expect(item.name).toBe('Blue mug');
  expect(item.photoPath).not.toBe(originalItem.photoPath);
  expect(listStoredImagePaths()).toEqual(listImagePaths(item));
});

it('switches to the full photo and keeps the stored photo', async () => {
  await pressButtons(user, 'Change photo', 'Use full photo', 'Save');

  const [item] = await listCapturedItems(services);
  expect(item).toMatchObject({ cutoutUsed: false, photoPath: originalItem.photoPath });
  expect(listStoredImagePaths()).toEqual(listImagePaths(item));
});

it('keeps only the original files when the user leaves without saving', async () => {
  await pressButtons(user, 'Change photo', 'Take a new photo', 'Take photo');

  await pressButtons(user, 'Cancel', 'Leave');

  expect(listStoredImagePaths()).toEqual(listImagePaths(originalItem));
});

it('says why a switch back to the cutout did not work', async () => {
  services.cutout.setErrorCode('cutoutModelDownloading');

  await pressButtons(user, 'Change photo', 'Use full photo', 'Change photo', 'Use cutout');

  expect(screen.getByRole('alert')).toHaveTextContent(/still downloading/);
});

it('reports an unreadable replacement and keeps the photo', async () => {
  services.photoLibrary.enqueueSelection([new Uint8Array([1])]);

  await pressButtons(user, 'Change photo', 'Choose from library');

  expect(screen.getByRole('alert')).toHaveTextContent(/can't be read/);
  expect(listStoredImagePaths()).toEqual(listImagePaths(originalItem));
});

it('drops a style change when sync replaces the photo during editing', async () => {
  const remoteImages = { photoPath: 'images/remote.jpg', thumbPath: 'images/remote.png' };
  await pressButtons(user, 'Change photo', 'Use full photo');

  await act(() => applyRemoteEdit(services, originalItem, remoteImages));
  await completeAnimations();
  await pressButtons(user, 'Save');

  expect(await listCapturedItems(services)).toMatchObject([remoteImages]);
});
