import type { Timestamp } from '@snipstow/domain';
import type { i18n } from 'i18next';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { createI18n } from '../i18n/createI18n';
import { createEntitlementStore, type EntitlementStore } from '../stores/entitlementStore';
import { createSettingsStore, type SettingsStore } from '../stores/settingsStore';
import { createTodayStore, type TodayStore } from '../stores/todayStore';
import type { DocumentPicker, ShareSheet, ZipArchiver } from './backupFiles';
import type { Billing } from './billing';
import type { Camera, PhotoLibrary } from './camera';
import type { Database } from './database';
import type {
  AppLifecycle,
  Clock,
  Haptics,
  IdGenerator,
  KeyValueStore,
  Logger,
  NetworkMonitor,
  SystemSettings,
} from './device';
import type { ExpiryDateInput } from './expiryDateInput';
import type { FileStore } from './fileStore';
import type { Cutout, ImageProcessor, ThumbnailRenderer } from './imaging';
import type { NotificationScheduler } from './notificationScheduler';
import type { SyncStore } from './syncStore';

/** Everything that the app needs from the platform. An entry point supplies each member. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  appVersion: string;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  cutout: Cutout;
  database: Database;
  documentPicker: DocumentPicker;
  expiryDateInput: ExpiryDateInput;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  logger: Logger;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  syncStore: SyncStore;
  systemSettings: SystemSettings;
  thumbnailRenderer: ThumbnailRenderer;
  zipArchiver: ZipArchiver;
}

export type ChangeSource = 'local' | 'remote';

interface AppEvents {
  /** `isLastSeenOnly` is true if no field other than `lastSeenAt` changed. */
  itemsChanged: (event: { source: ChangeSource; isLastSeenOnly?: boolean }) => void;
}

/** State that belongs to one app instance, so that one test can run two devices. */
export interface InstanceState {
  entitlementStore: EntitlementStore;
  events: Emitter<AppEvents>;
  i18n: i18n;
  launchedAt: Timestamp;
  settingsStore: SettingsStore;
  todayStore: TodayStore;
}

export type Services = Adapters & InstanceState;

export function createServices<SuppliedAdapters extends Adapters>(
  adapters: SuppliedAdapters,
): SuppliedAdapters & InstanceState {
  return {
    ...adapters,
    entitlementStore: createEntitlementStore(adapters.keyValueStore),
    events: createNanoEvents<AppEvents>(),
    i18n: createI18n(),
    launchedAt: adapters.clock.getTime(),
    settingsStore: createSettingsStore(adapters.keyValueStore),
    todayStore: createTodayStore(adapters.clock),
  };
}

/** Sync runs only while the user has turned it on and has Premium. */
export function isSyncActive(
  services: Pick<Services, 'settingsStore' | 'entitlementStore'>,
): boolean {
  return (
    services.settingsStore.getState().isSyncEnabled && services.entitlementStore.getState().premium
  );
}
