import { createServices, type Services } from '@snipstow/core';
import { addDays } from 'date-fns/addDays';
import { createFakeBilling, type FakeBilling } from '../fakeBilling';
import type { FakeCamera } from '../fakeCamera';
import {
  createFakeAppLifecycle,
  createFakeHaptics,
  createFakeNetworkMonitor,
  type FakeAppLifecycle,
  type FakeNetworkMonitor,
} from '../fakeDevice';
import type { FakeNotificationScheduler } from '../fakeNotificationScheduler';
import { createMemoryZipArchiver } from '../memoryZipArchiver';
import { version } from '../package.json';
import { keyValueStore } from './browserStorage';
import { DateInput } from './DateInput';
import type { OptionsStore } from './options';
import { createPreviewCamera } from './previewCamera';
import { createPreviewDatabase } from './previewDatabase';
import { createPreviewFileDialogs } from './previewFileDialogs';
import { createPreviewFileStore, type PreviewFileStore } from './previewFileStore';
import { createPreviewImaging } from './previewImaging';
import { createPreviewNotificationScheduler } from './previewNotificationScheduler';
import { createPreviewSyncStore, type PreviewSyncStore } from './previewSyncStore';

export interface PreviewServices extends Services {
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  camera: FakeCamera;
  fileStore: PreviewFileStore;
  networkMonitor: FakeNetworkMonitor;
  notificationScheduler: FakeNotificationScheduler;
  optionsStore: OptionsStore;
  syncStore: PreviewSyncStore;
}

export async function createPreviewServices(optionsStore: OptionsStore): Promise<PreviewServices> {
  const clock = {
    getTime: () => addDays(Date.now(), optionsStore.getState().clockOffsetDays).getTime(),
  };
  const fileStore = await createPreviewFileStore(clock);
  const fileServices = { fileStore, idGenerator: { generateId: () => crypto.randomUUID() } };
  const appLifecycle = createFakeAppLifecycle();

  async function openAppSettings(): Promise<void> {
    if (!confirm('System settings: allow Snipstow to use the camera and notifications?')) return;
    optionsStore.setState({ camera: 'granted', notifications: 'granted' });
    appLifecycle.enterForeground();
  }

  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) appLifecycle.enterForeground();
  });

  return createServices({
    ...fileServices,
    ...createPreviewFileDialogs(fileServices),
    ...createPreviewImaging(fileServices, optionsStore),
    appLifecycle,
    appVersion: version,
    billing: createFakeBilling('notPremium', () => optionsStore.setState({ billing: 'premium' })),
    camera: createPreviewCamera(fileServices, optionsStore),
    clock,
    database: createPreviewDatabase(optionsStore),
    expiryDateInput: { presentation: 'inline', View: DateInput },
    haptics: createFakeHaptics(),
    keyValueStore,
    logger: { logError: console.error },
    networkMonitor: createFakeNetworkMonitor(),
    notificationScheduler: await createPreviewNotificationScheduler(clock, optionsStore),
    optionsStore,
    syncStore: await createPreviewSyncStore(fileStore),
    systemSettings: { openAppSettings },
    zipArchiver: createMemoryZipArchiver(fileStore),
  });
}
