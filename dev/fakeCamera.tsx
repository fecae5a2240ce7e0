import type { Camera, CameraViewProps, FlashMode } from '@snipstow/core';
import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';
import { createFakePermission, type FakePermission } from './fakePermission';
import { writeTemporaryFile, type TemporaryFileServices } from './temporaryFile';

export type CameraMode = 'available' | 'noFlash' | 'none' | 'failing';

export interface FakeCamera extends Camera, FakePermission {
  /** Applies from the next time that the viewfinder mounts. */
  setMode: (mode: CameraMode) => void;
  /** Queues the file of one shot, which takes precedence over `getNextPhoto`. */
  enqueuePhoto: (bytes: Uint8Array) => void;
  /** The flash mode of each shot. */
  usedFlashModes: FlashMode[];
}

interface PhotoSource {
  getNextPhoto: () => Promise<Uint8Array>;
  Viewfinder?: ComponentType;
}

export function createFakeCamera(
  services: TemporaryFileServices,
  { getNextPhoto, Viewfinder }: PhotoSource,
): FakeCamera {
  const permission = createFakePermission();
  const queuedPhotos: Uint8Array[] = [];
  const usedFlashModes: FlashMode[] = [];
  let mode: CameraMode = 'available';

  async function takePhoto(flashMode: FlashMode): Promise<string> {
    const status = await permission.getPermission();
    if (status !== 'granted' || mode === 'none' || mode === 'failing') {
      throw new Error(`takePhoto failed with permission ${status} and mode ${mode}`);
    }
    usedFlashModes.push(flashMode);
    return writeTemporaryFile(services, queuedPhotos.shift() ?? (await getNextPhoto()), 'jpg');
  }

  function CameraView({ ref, onReady, onUnavailable, onError }: CameraViewProps): React.ReactNode {
    const reportMode = useEffectEvent(() => {
      if (mode === 'none') onUnavailable();
      else if (mode === 'failing') onError(new Error('camera mode is failing'));
      else onReady({ hasFlash: mode === 'available' });
    });
    useEffect(() => reportMode(), []);
    useImperativeHandle(ref, () => ({ takePhoto }), []);

    return Viewfinder && <Viewfinder />;
  }

  return {
    ...permission,
    usedFlashModes,
    View: CameraView,
    enqueuePhoto: (bytes) => queuedPhotos.push(bytes),
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
