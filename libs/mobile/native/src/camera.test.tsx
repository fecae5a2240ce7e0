import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { createCamera } from './camera';

jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: jest.fn(),
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));

async function renderCameraView(device) {
  const capturePhotoToFile = jest.fn().mockResolvedValue({ filePath: '/tmp/photo.jpg' });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  VisionCamera.createDeviceFactory.mockImplementation(async () => {
    const backDevice = await device;
    return { getDefaultCamera: () => backDevice };
  });
  AppState.currentState = 'active';
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    onError: jest.fn(),
  };
  const { View } = createCamera();
  render(<View {...props} isActive />);
  await act(async () => {});
  return { ...props, capturePhotoToFile };
}

function setAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = state;
  act(() => listener(state));
}

function isSessionActive() {
  return Camera.mock.lastCall[0].isActive;
}

it.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'notDetermined'],
])('maps the permission status %s to %s', async (libraryStatus, expectedStatus) => {
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', libraryStatus);

  expect(await createCamera().getPermission()).toBe(expectedStatus);
});

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the permission request result %s to %s', async (isGranted, expectedStatus) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await createCamera().requestPermission()).toBe(expectedStatus);
});

it('reports a device without a back camera', async () => {
  const { onUnavailable } = await renderCameraView(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('does not report a missing camera while the devices load', async () => {
  const { onUnavailable } = await renderCameraView(new Promise(() => {}));

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('reports the flash capability when the session starts', async () => {
  const { onReady } = await renderCameraView({ hasFlash: true });

  Camera.mock.lastCall[0].onStarted();

  expect(onReady).toHaveBeenCalledWith({ hasFlash: true });
});

it('returns the path of the captured photo', async () => {
  const { ref } = await renderCameraView({ hasFlash: true });

  expect(await act(() => ref.current.takePhoto('off'))).toBe('/tmp/photo.jpg');
});

it.each([
  { hasFlash: true, expectedMode: 'on' },
  { hasFlash: false, expectedMode: 'off' },
])(
  'uses flash mode $expectedMode when hasFlash is $hasFlash',
  async ({ hasFlash, expectedMode }) => {
    const { ref, capturePhotoToFile } = await renderCameraView({ hasFlash });

    await act(() => ref.current.takePhoto('on'));

    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: expectedMode }, {});
  },
);

it('stops the session in the background', async () => {
  await renderCameraView({ hasFlash: true });

  setAppState('background');

  expect(isSessionActive()).toBe(false);
});

it('restarts the session in the foreground', async () => {
  await renderCameraView({ hasFlash: true });
  setAppState('background');

  setAppState('active');

  expect(isSessionActive()).toBe(true);
});

it('keeps the session running in the background while a shot is pending', async () => {
  const { ref, capturePhotoToFile } = await renderCameraView({ hasFlash: true });
  capturePhotoToFile.mockReturnValue(new Promise(() => {}));
  act(() => void ref.current.takePhoto('off'));

  setAppState('background');

  expect(isSessionActive()).toBe(true);
});

it('stops the session in the background after a completed shot', async () => {
  const { ref } = await renderCameraView({ hasFlash: true });
  await act(() => ref.current.takePhoto('off'));

  setAppState('background');

  expect(isSessionActive()).toBe(false);
});
