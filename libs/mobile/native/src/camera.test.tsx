import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { createCamera } from './camera';

jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
}));

async function renderCameraView(device) {
  const capturePhotoToFile = jest.fn().mockResolvedValue({ filePath: '/tmp/photo.jpg' });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  getDefaultCameraDevice.mockResolvedValue(device);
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

  expect(await ref.current.takePhoto('off')).toBe('/tmp/photo.jpg');
});

it.each([
  { hasFlash: true, expectedMode: 'on' },
  { hasFlash: false, expectedMode: 'off' },
])(
  'uses flash mode $expectedMode when hasFlash is $hasFlash',
  async ({ hasFlash, expectedMode }) => {
    const { ref, capturePhotoToFile } = await renderCameraView({ hasFlash });

    await ref.current.takePhoto('on');

    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: expectedMode }, {});
  },
);
