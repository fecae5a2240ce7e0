import {
  createServices,
  resolveImagePath,
  type Adapters,
  type IdGenerator,
  type InstanceState,
} from '@snipstow/core';
import { migrateDatabase } from '@snipstow/database';
import { IMAGE_DIRECTORY } from '@snipstow/domain';
import type { CanvasKit } from 'canvaskit-wasm';
import { createFakeBilling, type FakeBilling } from '../fakeBilling';
import { createFakeCamera, type FakeCamera } from '../fakeCamera';
import * as device from '../fakeDevice';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '../fakeNotificationScheduler';
import { createFakeCloud, createFakeSyncStore } from '../fakeSyncStore';
import { createImagingStandIns, createTestPhoto, type ImagingStandIns } from '../imaging';
import { createMemoryDatabase, type MemoryDatabase } from '../memoryDatabase';
import { createMemoryFileStore, type MemoryFileStore } from '../memoryFileStore';
import { createMemoryZipArchiver } from '../memoryZipArchiver';
import { loadCanvasKit } from '../wasm/loadCanvasKit';
import { createFakeExpiryDateInput } from './fakeExpiryDateInput';
import * as systemSheets from './fakeSystemSheets';

interface TestAdapters extends Adapters {
  appLifecycle: device.FakeAppLifecycle;
  billing: FakeBilling;
  camera: FakeCamera;
  canvasKit: CanvasKit;
  clock: device.FakeClock;
  /** Pass one device's cloud to `createTestServices` to get a second device on that account. */
  cloud: ReturnType<typeof createFakeCloud>;
  cutout: ImagingStandIns['cutout'];
  database: MemoryDatabase;
  documentPicker: systemSheets.FakeDocumentPicker;
  fileStore: MemoryFileStore;
  haptics: device.FakeHaptics;
  logger: device.FakeLogger;
  networkMonitor: device.FakeNetworkMonitor;
  notificationScheduler: FakeNotificationScheduler;
  photoLibrary: systemSheets.FakePhotoLibrary;
  shareSheet: systemSheets.FakeShareSheet;
  syncStore: ReturnType<typeof createFakeSyncStore>;
  systemSettings: device.FakeSystemSettings;
}

export type TestServices = TestAdapters & InstanceState;

// Local noon, so that today is 2026-06-15 in every time zone.
const START_TIME = '2026-06-15T12:00';

let deviceCount = 0;

/** The ids have the form of a UUID and sort by device, then in order of creation. */
function createSequentialIdGenerator(): IdGenerator {
  const devicePrefix = String(++deviceCount).padStart(8, '0');
  let idCount = 0;
  return {
    generateId: () => `${devicePrefix}-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  };
}

/** Creates one device: a fresh installation with a migrated database and granted permissions. */
export async function createTestServices(
  overrides: Partial<TestAdapters> = {},
): Promise<TestServices> {
  const {
    canvasKit = await loadCanvasKit(),
    clock = device.createFakeClock(new Date(START_TIME)),
    cloud = createFakeCloud(),
    database = await createMemoryDatabase(),
    fileStore = createMemoryFileStore({ clock }),
    idGenerator = createSequentialIdGenerator(),
  } = overrides;
  const dependencies = { canvasKit, clock, cloud, database, fileStore, idGenerator };

  await migrateDatabase(database);
  await fileStore.createDirectory(resolveImagePath(fileStore, IMAGE_DIRECTORY));

  return createServices<TestAdapters>({
    ...dependencies,
    ...createImagingStandIns(dependencies),
    appLifecycle: device.createFakeAppLifecycle(),
    appVersion: '1.0.0',
    billing: createFakeBilling(),
    camera: createFakeCamera(dependencies, {
      getNextPhoto: async () => createTestPhoto(canvasKit),
    }),
    documentPicker: systemSheets.createFakeDocumentPicker(dependencies),
    expiryDateInput: createFakeExpiryDateInput('inline'),
    haptics: device.createFakeHaptics(),
    keyValueStore: device.createMemoryKeyValueStore(),
    logger: device.createFakeLogger(),
    networkMonitor: device.createFakeNetworkMonitor(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    photoLibrary: systemSheets.createFakePhotoLibrary(dependencies),
    shareSheet: systemSheets.createFakeShareSheet(fileStore),
    syncStore: createFakeSyncStore(cloud, fileStore),
    systemSettings: device.createFakeSystemSettings(),
    zipArchiver: createMemoryZipArchiver(fileStore),
    ...overrides,
  });
}

/** Starts a new process on the same device: storage and stand-ins stay, instance state is new. */
export function relaunchServices(services: TestServices): TestServices {
  services.clock.advanceTime(1);
  return createServices(services);
}
