import type { Camera } from '@snipstow/core';
import { VisionCamera } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'notDetermined',
} as const;

export function createCamera(): Camera {
  return {
    getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    requestPermission: async () =>
      (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
    View: CameraView,
  };
}
