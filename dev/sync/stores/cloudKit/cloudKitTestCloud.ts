import type { CloudKitModule } from '@snipstow/native/sync/cloudKit/cloudKitModule';
import { createCloudKitSyncStore } from '@snipstow/native/sync/cloudKit/createCloudKitSyncStore';
import { getRecordName } from '@snipstow/native/sync/cloudKit/pushChanges';
import { parseJsonOrText } from '@snipstow/native/sync/parseJsonOrText';
import { DEFAULT_ACCOUNT_ID } from '../../../fakeSyncStore';
import { createDeviceState } from '../deviceState';
import type { AdapterConnection, TestCloud } from '../testCloud';
import { createMockCloudKitModule, type CloudKitLimits } from './mockCloudKitModule';
import {
  createPrivateDatabase,
  eraseZones,
  putEntry,
  type PrivateDatabase,
} from './privateDatabase';

interface CloudKitConnection extends AdapterConnection {
  cloudKitModule: CloudKitModule;
}

interface CloudKitTestCloud extends TestCloud<CloudKitConnection> {
  resetKeychain: () => void;
}

/** Runs the iOS store on a mock of its native module. */
export function createCloudKitTestCloud({
  pageSize = 200,
  maxBatchSize = 400,
}: Partial<CloudKitLimits> = {}): CloudKitTestCloud {
  const database = createPrivateDatabase();
  const databasesByAccountId: Record<string, PrivateDatabase> = { [DEFAULT_ACCOUNT_ID]: database };

  return {
    connectDevice(services) {
      const device = createDeviceState();
      const cloudKitModule = createMockCloudKitModule({
        device,
        pageSize,
        maxBatchSize,
        fileStore: services.fileStore,
        getDatabase: () => (databasesByAccountId[device.accountId] ??= createPrivateDatabase()),
      });
      const syncStore = createCloudKitSyncStore({
        ...services,
        cloudKitModule,
        openSettings: async () => device.controls.setMode('succeed'),
      });
      return { ...device.controls, syncStore, cloudKitModule };
    },
    putRawRecord: (id, record) => putEntry(database, getRecordName(id), JSON.stringify(record)),
    listRecords: () =>
      [...(database.zones?.entries ?? [])]
        .filter(([recordName]) => recordName.startsWith(getRecordName('')))
        .map(([, { payload }]) => parseJsonOrText(payload)),
    listImagePaths: () => [...(database.zones?.images.keys() ?? [])],
    eraseData: () => eraseZones(database, 'userDeletedZone'),
    resetKeychain: () => eraseZones(database, 'encryptedDataReset'),
    expireCursors() {
      database.tokenEpoch += 1;
    },
  };
}
