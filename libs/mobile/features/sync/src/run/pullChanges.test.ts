import {
  countActiveItems,
  countDirtyItems,
  dismissMalformedRecords,
  findItem,
  getSyncCursor,
  listSkippedRecords,
  listUnmergedImagePaths,
} from '@snipstow/database';
import { expireFakeCursors, getFakeAccount, putFakeRecord } from '@snipstow/dev/fakeSyncStore';
import { createRecord, IMAGE_BYTES, IMAGE_PATH } from '@snipstow/dev/sync/stores/storeDevice';
import {
  activateSync,
  createDevicePair,
  listCalledMethods,
  runDuringNextCall,
  syncDevices,
} from '@snipstow/dev/sync/syncTesting';
import {
  createTestServices,
  insertItem,
  relaunchServices,
  type TestServices,
} from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { listImagePaths } from '@snipstow/domain';
import { deleteUnreferencedFiles, markItemSeen } from '@snipstow/feature-items';
import { BATCH_SIZE } from './batches';
import recordFormat1 from './fixtures/recordFormat1.json';

async function createDeviceWithCloudRecords(...records: unknown[]) {
  const services = await createTestServices();
  const account = getFakeAccount(services.cloud);
  records.forEach((record, index) => putFakeRecord(account, `entry-${index}`, record));
  return { services, account };
}

function listReport({ database }: TestServices) {
  return listSkippedRecords(database, 10);
}

describe('rule 5', () => {
  it('pulls every page before it pushes', async () => {
    const { services } = await createDeviceWithCloudRecords(
      createRecord({ id: 'a' }),
      createRecord({ id: 'b' }),
    );
    await insertItem(services);
    services.syncStore.setPageSize(1);

    await syncDevices(services);

    expect(listCalledMethods(services).slice(2)).toEqual(['pull', 'pull', 'push']);
  });

  it.each(['INSERT INTO items', 'SET cursor'])(
    'stores neither the page nor its cursor when "%s" fails',
    async (failingSql) => {
      const { services } = await createDeviceWithCloudRecords(createRecord());
      services.database.setStatementHook((sql) => {
        if (sql.includes(failingSql)) throw new Error('injected failure');
      });

      await expect(syncDevices(services)).rejects.toThrow('injected failure');

      expect(await getSyncCursor(services.database)).toBeNull();
      expect(await countActiveItems(services.database)).toBe(0);
    },
  );

  it('completes a large page that was interrupted after its first batch', async () => {
    const { services, account } = await createDeviceWithCloudRecords(
      ...Array.from({ length: BATCH_SIZE }, (_value, index) => createRecord({ id: `a${index}` })),
      createRecord({ photoPath: IMAGE_PATH }),
    );
    account.files[IMAGE_PATH] = IMAGE_BYTES;
    services.syncStore.setPageSize(BATCH_SIZE + 1);
    services.fileStore.setFreeByteCount(0);
    await expect(syncDevices(services)).rejects.toMatchObject({ code: 'storageFull' });
    services.fileStore.setFreeByteCount(IMAGE_BYTES.length);

    await syncDevices(services);

    expect(await countActiveItems(services.database)).toBe(BATCH_SIZE + 1);
  });
});

describe('a pull into a large archive', () => {
  let services, account;

  beforeEach(async () => {
    ({ services, account } = await createDeviceWithCloudRecords(
      createRecord({ id: 'a' }),
      createRecord({ id: 'b' }),
      createRecord({ id: 'c', photoPath: IMAGE_PATH }),
    ));
    account.files[IMAGE_PATH] = IMAGE_BYTES;
    services.syncStore.setPageSize(1);
    await fillArchive(services, 100);
  });

  async function failMerge() {
    services.database.setStatementHook((sql) => {
      if (sql.includes('INSERT INTO items')) throw new Error('injected failure');
    });
    await expect(syncDevices(services)).rejects.toThrow('injected failure');
    services.database.setStatementHook(null);
  }

  it('merges several pages at once', async () => {
    const handleChange = jest.fn();
    services.events.on('itemsChanged', handleChange);

    await syncDevices(services);

    expect(handleChange).toHaveBeenCalledTimes(1);
  });

  it('pulls all of those pages again after a failed merge', async () => {
    await failMerge();

    await syncDevices(services);

    expect(await countActiveItems(services.database)).toBe(103);
  });

  it('merges the pages that arrived before a failed pull', async () => {
    runDuringNextCall(services, 'pull', () =>
      runDuringNextCall(services, 'pull', () => services.syncStore.setMode('offline')),
    );

    await expect(syncDevices(services)).rejects.toMatchObject({ code: 'offline' });

    expect(await countActiveItems(services.database)).toBe(101);
  });

  it('records a batch of downloads before it starts the next', async () => {
    for (let index = 0; index < BATCH_SIZE; index += 1) {
      const record = createRecord({ id: `d${index}`, photoPath: `images/d${index}.jpg` });
      putFakeRecord(account, record.id, record);
      account.files[record.photoPath] = IMAGE_BYTES;
    }
    services.syncStore.setPageSize(2 * BATCH_SIZE);
    const { getFile } = services.syncStore;
    let pathsBeforeLastDownload;
    services.syncStore.getFile = async (...parameters) => {
      pathsBeforeLastDownload = await listUnmergedImagePaths(services.database);
      return getFile(...parameters);
    };

    await syncDevices(services);

    expect(pathsBeforeLastDownload).toHaveLength(BATCH_SIZE);
  });

  it('keeps the images of an unmerged record through a launch', async () => {
    activateSync(services);
    await failMerge();

    await deleteUnreferencedFiles(relaunchServices(services));

    expect(services.fileStore.listFilePaths('/data')).toEqual([`/data/${IMAGE_PATH}`]);
  });

  it('deletes the images of an unmerged record at a launch with sync off', async () => {
    await failMerge();

    await deleteUnreferencedFiles(relaunchServices(services));

    expect(services.fileStore.listFilePaths('/data')).toEqual([]);
  });
});

it('pulls new records after the cursor has expired', async () => {
  const [first, second] = await createDevicePair();
  await insertItem(first);
  await syncDevices(first, second);
  await insertItem(first);
  await syncDevices(first);
  expireFakeCursors(getFakeAccount(first.cloud));

  await syncDevices(second);

  expect(await countActiveItems(second.database)).toBe(2);
});

it('reads and writes every field of the frozen format 1 record', async () => {
  const { services, account } = await createDeviceWithCloudRecords(recordFormat1);
  for (const imagePath of listImagePaths(recordFormat1)) account.files[imagePath] = IMAGE_BYTES;
  await syncDevices(services);
  await markItemSeen(services, recordFormat1.id);

  await syncDevices(services);

  expect(account.entriesById[recordFormat1.id]?.record).toEqual({
    ...recordFormat1,
    lastSeenAt: services.clock.getTime(),
  });
});

describe('a record with a newer formatVersion', () => {
  it('stops the run before the cursor passes it or anything is pushed', async () => {
    const { services } = await createDeviceWithCloudRecords({ formatVersion: 2 });
    await insertItem(services);

    await expect(syncDevices(services)).rejects.toMatchObject({ code: 'newerFormat' });

    expect(await getSyncCursor(services.database)).toBeNull();
    expect(await countDirtyItems(services.database)).toBe(1);
  });
});

describe('a malformed record', () => {
  it.each([
    ['null', null, null],
    ['truncated JSON', '{"id":"bad","na', null],
    ['a missing field', { ...createRecord(), editId: undefined }, 'Box'],
    ['a wrong type', { ...createRecord(), updatedAt: 'today' }, 'Box'],
    ['an impossible date', createRecord({ expiryDate: '2026-02-30' }), 'Box'],
    ['an overlong name', createRecord({ name: 'x'.repeat(81) }), null],
    ['a parent directory in a path', createRecord({ photoPath: 'images/../db.jpg' }), 'Box'],
    ['an absolute path', createRecord({ thumbPath: '/data/images/a.png' }), 'Box'],
  ])('is skipped and reported without stopping the rest: %s', async (_title, value, name) => {
    const { services } = await createDeviceWithCloudRecords(value, createRecord({ id: 'valid' }));

    await syncDevices(services);

    expect(await listReport(services)).toMatchObject([{ reason: 'malformed', name }]);
    expect(await findItem(services.database, 'valid')).toBeDefined();
    expect(await countActiveItems(services.database)).toBe(1);
    expect(listCalledMethods(services)).not.toContain('getFile');
  });

  it('stays dismissed when it is pulled again', async () => {
    const { services, account } = await createDeviceWithCloudRecords({ id: 'bad' });
    await syncDevices(services);
    await dismissMalformedRecords(services.database);
    expireFakeCursors(account);

    await syncDevices(services);

    expect(await listReport(services)).toEqual([]);
  });
});

describe('rule 9: a record whose image the cloud lacks', () => {
  const record = createRecord({ photoPath: IMAGE_PATH });

  it('is skipped and reported', async () => {
    const { services } = await createDeviceWithCloudRecords(record);

    await syncDevices(services);

    expect(await countActiveItems(services.database)).toBe(0);
    expect(await listReport(services)).toMatchObject([{ reason: 'missingImage', name: 'Box' }]);
  });

  it('is applied once the image arrives', async () => {
    const { services, account } = await createDeviceWithCloudRecords(record);
    await syncDevices(services);
    account.files[IMAGE_PATH] = IMAGE_BYTES;

    await syncDevices(services);

    expect(await countActiveItems(services.database)).toBe(1);
  });

  it('leaves the report when a later version replaces it', async () => {
    const { services, account } = await createDeviceWithCloudRecords(record);
    await syncDevices(services);
    putFakeRecord(account, record.id, createRecord({ updatedAt: 2, editId: 'later' }));

    await syncDevices(services);

    expect(await listReport(services)).toEqual([]);
  });
});
