import {
  useServices,
  type Camera,
  type CameraHandle,
  type CameraViewProps,
  type FlashMode,
  type PermissionStatus,
} from '@snipstow/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

export type CameraProblem = 'denied' | 'unavailable' | 'failed';

export interface CameraController {
  problem: CameraProblem | null;
  isReady: boolean;
  /** Null until the permission is granted. */
  viewProps: Omit<CameraViewProps, 'isActive'> | null;
  /** Null for a camera without a flash. */
  flashMode: FlashMode | null;
  cycleFlashMode: () => void;
  restartCamera: () => void;
  takePhoto: () => Promise<string[]>;
}

type ViewState =
  { status: 'starting' | 'unavailable' | 'failed' } | { status: 'ready'; hasFlash: boolean };

const NEXT_FLASH_MODES = { off: 'auto', auto: 'on', on: 'off' } as const;

async function obtainPermission(camera: Camera): Promise<PermissionStatus> {
  const permission = await camera.getPermission();
  return permission === 'notDetermined' ? camera.requestPermission() : permission;
}

function getProblem(permission: PermissionStatus, { status }: ViewState): CameraProblem | null {
  if (permission === 'denied') return 'denied';
  return status === 'unavailable' || status === 'failed' ? status : null;
}

/** Asks for the permission on mount, and notices when it is granted in the system settings. */
export function useCamera(): CameraController {
  const { appLifecycle, camera, haptics, logger } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [permission, setPermission] = useState<PermissionStatus>('notDetermined');
  const [view, setView] = useState<ViewState>({ status: 'starting' });
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [restartCount, setRestartCount] = useState(0);

  function handleError(error: unknown): void {
    logger.logError('The camera failed', error);
    setView({ status: 'failed' });
  }
  const handlePermissionError = useEffectEvent(handleError);

  useEffect(() => {
    obtainPermission(camera).then(setPermission, (error: unknown) => handlePermissionError(error));
    return appLifecycle.subscribeToForeground(() => {
      camera.getPermission().then(
        (status) => status === 'granted' && setPermission(status),
        (error: unknown) => handlePermissionError(error),
      );
    });
  }, [appLifecycle, camera, restartCount]);

  const viewProps: CameraController['viewProps'] = {
    ref: cameraRef,
    onReady: ({ hasFlash }) => setView({ status: 'ready', hasFlash }),
    onUnavailable: () => setView({ status: 'unavailable' }),
    onError: handleError,
  };

  return {
    problem: getProblem(permission, view),
    isReady: view.status === 'ready',
    viewProps: permission === 'granted' ? viewProps : null,
    flashMode: view.status === 'ready' && view.hasFlash ? flashMode : null,
    cycleFlashMode: () => setFlashMode(NEXT_FLASH_MODES[flashMode]),
    restartCamera: () => {
      setView({ status: 'starting' });
      setRestartCount(restartCount + 1);
    },
    takePhoto: async () => {
      if (cameraRef.current === null) return [];
      haptics.playEffect('impact');
      return [await cameraRef.current.takePhoto(flashMode)];
    },
  };
}
