import type { CameraViewProps } from '@snipstow/core';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import { runFileWrite } from './runFileWrite';

export function CameraView({
  ref,
  isActive,
  onReady,
  onUnavailable,
  onError,
}: CameraViewProps): React.JSX.Element | null {
  const [device, setDevice] = useState<CameraDevice>();
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  const handleDevice = useEffectEvent((backDevice: CameraDevice | undefined) => {
    if (backDevice === undefined) onUnavailable();
    else setDevice(backDevice);
  });
  const handleDeviceError = useEffectEvent(onError);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backDevice) => handleDevice(backDevice),
      (error: unknown) => handleDeviceError(error),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto(flashMode) {
      // The library throws for a flash mode that the device lacks.
      const settings = { flashMode: device?.hasFlash ? flashMode : 'off' } as const;
      const { filePath } = await runFileWrite(() => photoOutput.capturePhotoToFile(settings, {}));
      return filePath;
    },
  }));

  if (device === undefined) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={onError}
    />
  );
}
