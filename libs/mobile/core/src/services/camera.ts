import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './device';

export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraHandle {
  /** Returns the path of a temporary JPEG file, which the caller moves or deletes. */
  takePhoto: (flashMode: FlashMode) => Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  onReady: (capabilities: { hasFlash: boolean }) => void;
  /** Called when the device has no camera. */
  onUnavailable: () => void;
  onError: (error: unknown) => void;
}

export interface Camera {
  getPermission: () => Promise<PermissionStatus>;
  /** Resolves `denied` for any refusal, although Android may allow another request. */
  requestPermission: () => Promise<PermissionStatus>;
  /** The viewfinder. It fills its parent. */
  View: ComponentType<CameraViewProps>;
}

export interface PhotoLibrary {
  /** Returns the paths of temporary copies, which the caller moves or deletes. Empty on cancel. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
}
