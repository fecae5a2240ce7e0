import { listDrafts } from '@snipstow/database';
import { renderCamera } from '@snipstow/dev/capture/screenSteps';
import { createCaptureTestServices, listCapturedItems } from '@snipstow/dev/capture/testing';
import { createTestPhoto } from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { completeAnimations, pressControl } from '@snipstow/dev/testing/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';

let services;

beforeEach(async () => {
  services = await createCaptureTestServices();
});

function getShutter() {
  return screen.getByRole('button', { name: 'Take photo' });
}

it('asks for the camera permission once, on opening', async () => {
  services.camera.setPermission('notDetermined', 'granted');

  await renderCamera(services);

  expect(services.camera.countPermissionRequests()).toBe(1);
  expect(getShutter()).toBeEnabled();
});

it('takes the photo with the chosen flash mode', async () => {
  const user = await renderCamera(services);

  await pressControl(user, 'Flash off');
  await pressControl(user, 'Take photo');

  expect(services.camera.usedFlashModes).toEqual(['auto']);
});

it('has no flash button for a camera without a flash', async () => {
  services.camera.setMode('noFlash');

  await renderCamera(services);

  expect(getShutter()).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Flash/ })).not.toBeOnTheScreen();
});

it('takes one photo for a double tap on the shutter', async () => {
  await renderCamera(services);

  fireEvent.press(getShutter());
  fireEvent.press(getShutter());
  await completeAnimations();

  expect(await listDrafts(services.database)).toHaveLength(1);
});

it('stays on the camera when the library is cancelled', async () => {
  const user = await renderCamera(services);

  await pressControl(user, 'Choose from library');

  expect(getShutter()).toBeEnabled();
});

it('shows the remaining count from 150 items', async () => {
  await fillArchive(services, 150);

  await renderCamera(services);

  expect(screen.getByText('Room for 50 more items')).toBeOnTheScreen();
});

it('offers the library on a device without a camera', async () => {
  services.camera.setMode('none');

  await renderCamera(services);

  expect(screen.getByRole('heading', { name: 'No camera found' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

it('restarts a failed camera on request', async () => {
  services.camera.setMode('failing');
  const user = await renderCamera(services);

  services.camera.setMode('available');
  await pressControl(user, 'Try again');

  expect(getShutter()).toBeEnabled();
});

describe('with the permission denied', () => {
  beforeEach(() => services.camera.setPermission('denied'));

  it('opens the system settings', async () => {
    const user = await renderCamera(services);

    await pressControl(user, 'Open Settings');

    expect(services.systemSettings.countOpenRequests()).toBe(1);
  });

  it('starts the camera when the user returns with the permission granted', async () => {
    await renderCamera(services);

    services.camera.setPermission('granted');
    await act(async () => services.appLifecycle.enterForeground());

    expect(getShutter()).toBeEnabled();
  });

  it('saves several library photos and offers to name them', async () => {
    services.photoLibrary.enqueueSelection(Array(3).fill(createTestPhoto(services.canvasKit)));
    const user = await renderCamera(services);

    await pressControl(user, 'Choose from library');

    expect(screen.getByRole('heading', { name: 'Name 1 of 3' })).toBeOnTheScreen();
    expect(await listCapturedItems(services)).toHaveLength(3);
  });

  it('returns to the explanation when every library photo is unreadable', async () => {
    services.photoLibrary.enqueueSelection(Array(2).fill(new Uint8Array([1])));
    const user = await renderCamera(services);

    await pressControl(user, 'Choose from library');

    expect(screen.getByText(/This photo can't be read/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'The camera is turned off' })).toBeOnTheScreen();
  });
});
