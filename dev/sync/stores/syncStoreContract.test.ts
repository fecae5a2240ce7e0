import { RETRY_AFTER_MS } from '../../fakeSyncStore';
import { createCloudKitTestCloud } from './cloudKit/cloudKitTestCloud';
import { startLoopbackHost } from './drive/driveHosts';
import { createDriveTestCloud } from './drive/driveTestCloud';
import { createFakeTestCloud } from './fakeTestCloud';
import {
  createCallOptions,
  createDevice,
  createRecord,
  createRecords,
  createSyncedDevice,
  IMAGE_BYTES,
  IMAGE_PATH,
  mergeAll,
  OUTPUT_PATH,
} from './storeDevice';

const pageSize = 2;

let host;

beforeAll(async () => {
  host = await startLoopbackHost();
});

afterAll(() => host.stop());

async function waitUntil(isSatisfied) {
  while (!isSatisfied()) await new Promise(setImmediate);
}

describe.each([
  ['the fake store', () => createFakeTestCloud({ pageSize })],
  ['CloudKit on a mock module', () => createCloudKitTestCloud({ pageSize })],
  ['Drive over HTTP', () => createDriveTestCloud({ host, pageSize, compactionFileCount: 3 })],
])('%s', (_name, createCloud) => {
  let cloud;
  let writer;
  let reader;

  beforeEach(async () => {
    cloud = createCloud();
    writer = await createSyncedDevice(cloud);
    reader = await createSyncedDevice(cloud);
  });

  describe('pull', () => {
    it('returns nothing from an empty account', async () => {
      expect(await createDevice(cloud).pullAll()).toEqual([]);
    });

    it('returns a record exactly as another device pushed it', async () => {
      const record = createRecord({
        name: '30L收纳箱 🧦',
        note: '"a"\n\\b',
        tagNames: ['Été', 'a'],
      });
      await writer.pushRecords([record]);

      expect(await reader.pullAll()).toEqual([record]);
    });

    it('returns only the changes after its cursor', async () => {
      const [firstRecord, secondRecord] = createRecords(2);
      await writer.pushRecords([firstRecord]);
      await reader.pullAll();
      await writer.pushRecords([secondRecord]);

      expect(await reader.pullAll()).toEqual([secondRecord]);
    });

    it('returns every record to a new device across several pages', async () => {
      const records = createRecords(9);
      for (const record of records) await writer.pushRecords([record]);

      expect(mergeAll(await createDevice(cloud).pullAll())).toEqual(records);
    });

    it('misses no record that is pushed between two pages', async () => {
      const records = createRecords(8);
      for (const record of records.slice(0, 3)) await writer.pushRecords([record]);
      const firstPage = await reader.pullPage();
      for (const record of records.slice(3)) await writer.pushRecords([record]);

      const remainingRecords = await reader.pullAll();

      expect(mergeAll([...firstPage.records, ...remainingRecords])).toEqual(records);
    });

    it('reads everything again after its cursor expires', async () => {
      const records = createRecords(3);
      await writer.pushRecords(records);
      await reader.pullAll();
      cloud.expireCursors();

      expect(mergeAll(await reader.pullAll())).toEqual(records);
    });

    it('returns a malformed record beside the valid ones', async () => {
      cloud.putRawRecord('malformed', { id: 7 });
      await writer.pushRecords([createRecord()]);

      expect(await reader.pullAll()).toEqual(expect.arrayContaining([{ id: 7 }, createRecord()]));
    });

    it('connects two devices whose first pulls are concurrent', async () => {
      const emptyCloud = createCloud();
      const [first, second] = [createDevice(emptyCloud), createDevice(emptyCloud)];
      await Promise.all([first.pullAll(), second.pullAll()]);
      await first.pullAll();
      await first.pushRecords([createRecord()]);

      expect(await second.pullAll()).toEqual([createRecord()]);
    });
  });

  describe('push', () => {
    it.each([
      ['a higher updatedAt', { updatedAt: 3 }, { updatedAt: 2 }],
      ['a higher editId', { editId: 'z' }, { editId: 'a' }],
      ['isPurged', { isPurged: true, deletedAt: 1 }, { updatedAt: 9 }],
    ])('keeps a stored version that wins by %s', async (_rule, winningFields, losingFields) => {
      await writer.pushRecords([createRecord(winningFields)]);

      await reader.pushRecords([createRecord(losingFields)]);

      expect(mergeAll(await createDevice(cloud).pullAll())).toEqual([createRecord(winningFields)]);
    });

    it('merges the lastSeenAt of a losing version', async () => {
      await writer.pushRecords([createRecord({ updatedAt: 5 })]);

      await reader.pushRecords([createRecord({ lastSeenAt: 9 })]);

      expect(mergeAll(cloud.listRecords())).toEqual([
        createRecord({ updatedAt: 5, lastSeenAt: 9 }),
      ]);
    });

    it('keeps the winner of two concurrent pushes', async () => {
      const winner = createRecord({ updatedAt: 2 });

      await Promise.all([writer.pushRecords([winner]), reader.pushRecords([createRecord()])]);

      expect(mergeAll(cloud.listRecords())).toEqual([winner]);
    });

    it('stores 1,000 records in one call', async () => {
      const records = createRecords(1000);

      await writer.pushRecords(records);

      expect(mergeAll(await reader.pullAll())).toEqual(records);
    });

    it('never overwrites a record with a newer formatVersion', async () => {
      const newerRecord = { ...createRecord(), formatVersion: 2, weight: 3 };
      cloud.putRawRecord(newerRecord.id, newerRecord);

      await Promise.allSettled([writer.pushRecords([createRecord({ updatedAt: 9 })])]);

      expect(await reader.pullAll()).toContainEqual(newerRecord);
    });

    it('can be repeated after a timeout whose write succeeded', async () => {
      const controller = new AbortController();
      writer.setMode('hangAfterWrite');
      const options = createCallOptions({ signal: controller.signal });
      const timedOutPush = writer.pushRecords([createRecord()], options);
      await waitUntil(() => cloud.listRecords().length > 0);
      controller.abort();
      await expect(timedOutPush).rejects.toMatchObject({ code: 'offline' });
      writer.setMode('succeed');

      await writer.pushRecords([createRecord()]);

      expect(mergeAll(await reader.pullAll())).toEqual([createRecord()]);
    });
  });

  describe('files', () => {
    it('transfers the exact bytes to another device', async () => {
      await writer.uploadImage();

      expect(await reader.downloadImage()).toEqual(IMAGE_BYTES);
    });

    it('stores one copy of an image that is uploaded twice', async () => {
      await writer.uploadImage();

      await reader.uploadImage();

      expect(cloud.listImagePaths()).toEqual([IMAGE_PATH]);
    });

    it('writes nothing for an image that the cloud lacks', async () => {
      expect(await reader.downloadImage()).toBeNull();
      expect(await reader.fileStore.hasPath(OUTPUT_PATH)).toBe(false);
    });

    it('keeps a file that already exists at outputPath', async () => {
      await writer.uploadImage();
      await reader.fileStore.writeFileBytes(OUTPUT_PATH, Uint8Array.of(1));

      expect(await reader.downloadImage()).toEqual(Uint8Array.of(1));
    });

    it('leaves no temporary file after a repeated download', async () => {
      await writer.uploadImage();

      await reader.downloadImage();
      await reader.downloadImage();

      expect(reader.fileStore.listFilePaths(reader.fileStore.cacheDirectory)).toEqual([]);
    });

    it('rejects a download to a full device with storageFull', async () => {
      await writer.uploadImage();
      reader.fileStore.setFreeByteCount(0);

      await expect(reader.downloadImage()).rejects.toMatchObject({ code: 'storageFull' });
    });

    it('deletes an image that two devices uploaded concurrently', async () => {
      await Promise.all([writer.uploadImage(), reader.uploadImage()]);
      await reader.pullAll();

      await writer.deleteImage();

      expect(await reader.downloadImage()).toBeNull();
    });

    it('accepts the deletion of a missing image', async () => {
      await expect(writer.deleteImage()).resolves.toBeUndefined();
    });
  });

  describe('accounts', () => {
    it('reports a signed-out device', async () => {
      writer.setMode('signedOut');

      expect(await writer.syncStore.signedIn(createCallOptions())).toBe(false);
    });

    it('is signed in after signIn', async () => {
      writer.setMode('signedOut');

      await writer.syncStore.signIn();

      expect(await writer.syncStore.signedIn(createCallOptions())).toBe(true);
    });

    it('returns the ID of the current account', async () => {
      writer.setAccountId('other');

      expect(await writer.syncStore.getAccountId(createCallOptions())).toBe('other');
    });

    it('writes nothing to an account that replaced the checked one', async () => {
      const otherDevice = createDevice(cloud);
      otherDevice.setAccountId('other');
      await otherDevice.pullAll();
      writer.setAccountId('other');

      await Promise.allSettled([writer.pushRecords([createRecord()]), writer.uploadImage()]);

      expect(await otherDevice.pullAll()).toEqual([]);
      expect(await otherDevice.downloadImage()).toBeNull();
    });
  });

  describe('after an erasure', () => {
    beforeEach(async () => {
      await writer.pushRecords([createRecord({ id: 'erased' })]);
      cloud.eraseData();
      writer.resetCursor();
    });

    it('starts an empty archive from a null cursor', async () => {
      await writer.pullAll();

      await writer.pushRecords([createRecord()]);

      expect(await createDevice(cloud).pullAll()).toEqual([createRecord()]);
    });

    it('rejects an old cursor although another device has started a new archive', async () => {
      await writer.pullAll();

      await expect(reader.pullAll()).rejects.toMatchObject({ code: 'cloudDataErased' });
    });
  });

  describe.each([
    ['pull', () => writer.pullPage()],
    ['push', () => writer.pushRecords([createRecord()])],
    ['putFile', () => writer.uploadImage()],
    ['getFile', () => writer.downloadImage()],
    ['deleteFile', () => writer.deleteImage()],
  ])('failures of %s', (_method, callStore) => {
    it.each([
      ['offline', { code: 'offline' }],
      ['refuse', { code: 'refused' }],
      ['signedOut', { code: 'signedOut' }],
      ['rateLimited', { code: 'rateLimited', retryAfterMs: RETRY_AFTER_MS }],
    ])('rejects in mode %s with %j', async (mode, expectedError) => {
      writer.setMode(mode);

      await expect(callStore()).rejects.toMatchObject(expectedError);
    });

    it('rejects with cloudDataErased after an erasure', async () => {
      cloud.eraseData();

      await expect(callStore()).rejects.toMatchObject({ code: 'cloudDataErased' });
    });
  });

  describe.each([
    ['push', (options) => writer.pushRecords([createRecord()], options)],
    ['putFile', (options) => writer.uploadImage(IMAGE_BYTES, options)],
  ])('unfinished %s', (_method, callStore) => {
    it('rejects with quotaExceeded when the account is full', async () => {
      writer.setMode('quotaExceeded');

      await expect(callStore(createCallOptions())).rejects.toMatchObject({ code: 'quotaExceeded' });
    });

    it('rejects with offline when it hangs and is aborted', async () => {
      const controller = new AbortController();
      writer.setMode('hang');
      const call = callStore(createCallOptions({ signal: controller.signal }));

      setImmediate(() => controller.abort());

      await expect(call).rejects.toMatchObject({ code: 'offline' });
    });
  });
});
