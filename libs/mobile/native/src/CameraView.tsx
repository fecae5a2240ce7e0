import type { CameraViewProps } from '@snipstow/core';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import { runFileWrite } from './runFileWrite';

async function findBackDevice(): Promise<CameraDevice | undefined> {
  return (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function CameraView({
  ref,
  isActive,
  onReady,
  onUnavailable,
  onError,
}: CameraViewProps): React.JSX.Element | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [pendingShotCount, setPendingShotCount] = useState(0);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  const handleDevice = useEffectEvent((backDevice: CameraDevice | undefined) => {
    if (backDevice === undefined) onUnavailable();
    else setDevice(backDevice);
  });
  const handleDeviceError = useEffectEvent(onError);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    findBackDevice().then(
      (backDevice) => handleDevice(backDevice),
      (error: unknown) => handleDeviceError(error),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto(flashMode) {
      // The library throws for a flash mode that the device lacks.
      const settings = { flashMode: device?.hasFlash ? flashMode : 'off' } as const;
      setPendingShotCount((count) => count + 1);
      try {
        return (await runFileWrite(() => photoOutput.capturePhotoToFile(settings, {}))).filePath;
      } finally {
        setPendingShotCount((count) => count - 1);
      }
    },
  }));

  // On Android the library keeps the camera open in the background. Stopping it cancels a shot.
  const isSuspended = appState === 'background' && pendingShotCount === 0;

  if (device === undefined) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive && !isSuspended}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={onError}
    />
  );
}
