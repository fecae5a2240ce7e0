import type { Adapters, IdGenerator, Logger } from '@snipstow/core';
import { uuid } from 'expo-modules-core';
import { Linking } from 'react-native';
import { createAppLifecycle } from './appLifecycle';
import { createUnavailableBilling } from './billing';
import { createCamera } from './camera';
import { createCutout } from './cutout';
import { createPhoneDatabase } from './database';
import { createDocumentPicker } from './documentPicker';
import { createExpiryDateInput } from './expiryDateInput';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createImageProcessor } from './imageProcessor';
import { createKeyValueStore } from './keyValueStore';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationScheduler } from './notificationScheduler';
import { createPhotoLibrary } from './photoLibrary';
import { createShareSheet } from './shareSheet';
import { createPhoneSyncStore } from './sync/createPhoneSyncStore';
import { createThumbnailRenderer } from './thumbnailRenderer';
import { createZipArchiver } from './zipArchiver';

/** Call it while the entry module loads: it also registers Notifee's background event handler. */
export function createPhoneAdapters(appVersion: string): Adapters {
  const fileStore = createFileStore();
  const idGenerator: IdGenerator = { generateId: () => uuid.v4() };
  const keyValueStore = createKeyValueStore(fileStore.dataDirectory);
  const logger: Logger = { logError: (message, error) => console.error(message, error) };

  return {
    appLifecycle: createAppLifecycle(),
    appVersion,
    billing: createUnavailableBilling(),
    camera: createCamera(),
    clock: { getTime: () => Date.now() },
    cutout: createCutout(),
    database: createPhoneDatabase(fileStore.dataDirectory),
    documentPicker: createDocumentPicker(),
    expiryDateInput: createExpiryDateInput(),
    fileStore,
    haptics: createHaptics(),
    idGenerator,
    imageProcessor: createImageProcessor(fileStore),
    keyValueStore,
    logger,
    networkMonitor: createNetworkMonitor(),
    notificationScheduler: createNotificationScheduler({ keyValueStore, logger }),
    photoLibrary: createPhotoLibrary(),
    shareSheet: createShareSheet(),
    syncStore: createPhoneSyncStore({ fileStore, idGenerator, logger }),
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    thumbnailRenderer: createThumbnailRenderer(),
    zipArchiver: createZipArchiver(),
  };
}
