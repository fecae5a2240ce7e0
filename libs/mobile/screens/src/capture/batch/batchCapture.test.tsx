import { renderBatchCamera } from '@snipstow/dev/capture/screenSteps';
import { createCaptureTestServices, listCapturedItems } from '@snipstow/dev/capture/testing';
import { fillArchive, listChildNames } from '@snipstow/dev/testing/items';
import { createTestPhoto, insertItem, relaunchServices } from '@snipstow/dev/testing';
import { completeAnimations, pressControl, renderApp } from '@snipstow/dev/testing/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';

let services;

beforeEach(async () => {
  services = await createCaptureTestServices();
});

function blockQueue() {
  jest.spyOn(services.cutout, 'segment').mockReturnValueOnce(new Promise(() => undefined));
}

async function tapShutterRapidly(tapCount) {
  const shutter = screen.getByRole('button', { name: 'Take photo' });
  for (let index = 0; index < tapCount; index += 1) fireEvent.press(shutter);
  await completeAnimations();
}

it('saves an item for each of several rapid shots and stays on the camera', async () => {
  await renderBatchCamera(services, 0);

  await tapShutterRapidly(3);

  expect(await listCapturedItems(services)).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Done · 3' })).toBeOnTheScreen();
});

it('shows the progress of library photos', async () => {
  blockQueue();
  services.photoLibrary.enqueueSelection(Array(50).fill(createTestPhoto(services.canvasKit)));
  const user = await renderBatchCamera(services, 0);

  await pressControl(user, 'Choose from library');

  expect(screen.getByRole('progressbar', { name: 'Saving 1 of 50' })).toBeOnTheScreen();
});

it('removes an item from the strip', async () => {
  const user = await renderBatchCamera(services, 2);

  await pressControl(user, 'Photo 1, saved');
  await pressControl(user, 'Remove');

  expect(await listCapturedItems(services)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Done · 1' })).toBeOnTheScreen();
});

it('switches an item in the strip to the full photo', async () => {
  const user = await renderBatchCamera(services, 1);

  await pressControl(user, 'Photo 1, saved');
  await pressControl(user, 'Use full photo');

  expect(await listCapturedItems(services)).toMatchObject([{ cutoutUsed: false }]);
});

it('continues from Box 13 into a new sibling Box 14', async () => {
  await insertItem(services, { name: 'Box 13' });
  const user = await renderApp(services);
  await pressControl(user, 'Box 13');
  await pressControl(user, 'Add inside');
  await pressControl(user, 'Many items', 'radio');

  for (const name of ['Into Box 13', 'New container', 'Create', 'Take photo', 'Close camera']) {
    await pressControl(user, name);
  }

  expect(await listChildNames(services, null)).toEqual(['Box 13', 'Box 14']);
  expect(screen.getByRole('heading', { name: 'Box 14' })).toBeOnTheScreen();
  expect(screen.getByText('Inside · 1')).toBeOnTheScreen();
});

it('shows the upgrade prompt instead of taking a photo, counting queued photos', async () => {
  blockQueue();
  await fillArchive(services, 198);
  await renderBatchCamera(services, 0);

  await tapShutterRapidly(3);

  expect(screen.getByText("You've reached 200 items")).toBeOnTheScreen();
  expect(services.camera.usedFlashModes).toHaveLength(2);
});

it('reports an unreadable photo', async () => {
  services.camera.enqueuePhoto(new Uint8Array([1]));

  await renderBatchCamera(services, 2);

  expect(screen.getByText(/A photo wasn't saved. This photo can't be read/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 2, saved' })).toBeOnTheScreen();
});

it('saves a photo that met a full disk when the user returns to the app', async () => {
  services.fileStore.setFreeByteCount(createTestPhoto(services.canvasKit).length);
  await renderBatchCamera(services, 1);
  expect(screen.getByRole('button', { name: 'Photo 1, not saved yet' })).toBeOnTheScreen();

  services.fileStore.setFreeByteCount(1_000_000);
  await act(async () => services.appLifecycle.enterForeground());

  expect(await screen.findByRole('button', { name: 'Photo 1, saved' })).toBeOnTheScreen();
});

it('finishes the queue at the next launch', async () => {
  blockQueue();
  await renderBatchCamera(services, 3);

  screen.unmount();
  await renderApp(relaunchServices(services));
  await completeAnimations();

  expect(screen.getAllByRole('button', { name: 'Untitled' })).toHaveLength(3);
});
