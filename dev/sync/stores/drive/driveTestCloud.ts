import { IMAGE_DIRECTORY } from '@snipstow/domain';
import { createDriveSyncStore } from '@snipstow/native/sync/drive/createDriveSyncStore';
import type { DriveAuthModule } from '@snipstow/native/sync/drive/driveAuthorization';
import { encodeText, type HttpTransport } from '@snipstow/native/sync/drive/http';
import { decodeRecordFile, RECORD_FILE_NAME } from '@snipstow/native/sync/drive/recordFiles';
import { DEFAULT_ACCOUNT_ID } from '../../../fakeSyncStore';
import { createDeviceState } from '../deviceState';
import type { AdapterConnection, TestCloud } from '../testCloud';
import { addFile, removeFile, type AppDataFolder } from './appDataFolder';
import { createMockAuthModule, createTestTransport, findModeResponse } from './driveDevice';
import { inProcessHost, type DriveHost } from './driveHosts';
import { createDriveService, type DriveService } from './driveService';

interface DriveConnection extends AdapterConnection {
  authModule: DriveAuthModule;
  transport: HttpTransport;
}

interface DriveTestCloud extends TestCloud<DriveConnection> {
  service: DriveService;
  folder: AppDataFolder;
}

interface DriveTestCloudOptions {
  host?: DriveHost;
  pageSize?: number;
  compactionFileCount?: number;
}

/** Runs the Android store on a stand-in of the Drive API. */
export function createDriveTestCloud({
  host = inProcessHost,
  pageSize = 1000,
  compactionFileCount,
}: DriveTestCloudOptions = {}): DriveTestCloud {
  const service = createDriveService(pageSize);
  const folder = service.getFolder(DEFAULT_ACCOUNT_ID);
  const sendFetch = host.serve(
    (request) => findModeResponse(request) ?? service.handleRequest(request),
  );

  return {
    service,
    folder,
    connectDevice(services) {
      const device = createDeviceState();
      const authModule = createMockAuthModule(service, device);
      const transport = createTestTransport(sendFetch, device, services.fileStore);
      const dependencies = { ...services, authModule, transport, origin: host.origin };
      const syncStore = createDriveSyncStore(dependencies, compactionFileCount);
      return { ...device.controls, syncStore, authModule, transport };
    },
    putRawRecord(_id, record) {
      addFile(folder, RECORD_FILE_NAME, encodeText(JSON.stringify([record])));
    },
    listRecords: () =>
      [...folder.filesById.values()]
        .filter((file) => file.name === RECORD_FILE_NAME)
        .flatMap((file) => decodeRecordFile(file.bytes)),
    listImagePaths: () =>
      [...folder.filesById.values()]
        .map((file) => file.name)
        .filter((name) => name.startsWith(IMAGE_DIRECTORY)),
    eraseData() {
      for (const fileId of [...folder.filesById.keys()]) removeFile(folder, fileId);
    },
    expireCursors() {
      folder.expiredSequence = folder.lastSequence;
      folder.lastSequence += 1;
    },
  };
}
