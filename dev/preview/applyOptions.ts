import { DEFAULT_FREE_BYTE_COUNT } from '../memoryFileStore';
import type { PreviewServices } from './createPreviewServices';
import type { PreviewOptions } from './options';

function applyOptions(services: PreviewServices, options: PreviewOptions): void {
  const { camera } = options;
  const hasCameraFault = camera === 'none' || camera === 'failing';
  services.camera.setMode(hasCameraFault ? camera : 'available');
  services.camera.setPermission(hasCameraFault ? 'granted' : camera);
  services.notificationScheduler.setPermission(options.notifications);
  services.billing.setMode(options.billing);
  services.syncStore.setMode(options.sync);
  services.syncStore.setAccountId(options.cloudAccount);
  services.fileStore.setFreeByteCount(options.storage === 'full' ? 0 : DEFAULT_FREE_BYTE_COUNT);
}

/** Sets the stand-ins from the options, now and after each change. */
export function startApplyingOptions(services: PreviewServices): void {
  applyOptions(services, services.optionsStore.getState());
  services.optionsStore.subscribe((options, previousOptions) => {
    applyOptions(services, options);
    if (options.sync !== previousOptions.sync) {
      services.networkMonitor.setConnected(options.sync !== 'offline');
    }
    if (options.fontScale !== previousOptions.fontScale) location.reload();
  });
}

/** A phone's user changes these outside the app, so the app then returns to the foreground. */
export function changeOptions(services: PreviewServices, changes: Partial<PreviewOptions>): void {
  services.optionsStore.setState(changes);
  services.appLifecycle.enterForeground();
}
