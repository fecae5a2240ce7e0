import {
  createDevice,
  createRecord,
  createRecords,
  createSyncedDevice,
  mergeAll,
  runBeforeRequest,
} from '../storeDevice';
import { createDriveTestCloud } from './driveTestCloud';

const records = createRecords(5);
const storedRecords = records.slice(0, 3);

let cloud;
let device;

beforeEach(async () => {
  cloud = createDriveTestCloud({ compactionFileCount: 3 });
  device = await createSyncedDevice(cloud);
});

function putOneFilePerRecord(values) {
  for (const value of values) cloud.putRawRecord('', value);
}

function listRecordFiles() {
  return [...cloud.folder.filesById.values()].filter((file) => file.name === 'records.json');
}

it('keeps at most 30 small files with the default threshold', async () => {
  cloud = createDriveTestCloud();
  device = await createSyncedDevice(cloud);
  const fileCounts = [];

  for (let updatedAt = 1; updatedAt <= 100; updatedAt += 1) {
    await device.pushRecords([createRecord({ updatedAt })]);
    fileCounts.push(listRecordFiles().length);
  }

  expect(Math.max(...fileCounts)).toBe(30);
});

it('replaces the versions of an item with their merge', async () => {
  putOneFilePerRecord([{ updatedAt: 2 }, { updatedAt: 3 }, { lastSeenAt: 9 }].map(createRecord));

  await device.pushRecords([records[0]]);

  expect(cloud.listRecords()).toEqual([records[0], createRecord({ updatedAt: 3, lastSeenAt: 9 })]);
});

it('keeps one copy of each record that it cannot parse', async () => {
  const newerRecord = { ...createRecord(), formatVersion: 2, weight: 3 };
  putOneFilePerRecord([newerRecord, 'malformed', newerRecord]);

  await device.pushRecords([records[0]]);

  expect(cloud.listRecords()).toEqual([records[0], newerRecord, 'malformed']);
});

it('does not rewrite a large file', async () => {
  await device.pushRecords(createRecords(500));
  const [largeFile] = listRecordFiles();
  putOneFilePerRecord(storedRecords);

  await device.pushRecords([records[3]]);

  expect(listRecordFiles()).toContain(largeFile);
});

it('loses nothing for a reader whose unread files are compacted', async () => {
  const reader = await createSyncedDevice(cloud);
  putOneFilePerRecord(storedRecords);
  runBeforeRequest(reader, 'GET /drive/v3/files/', () => device.pushRecords(records.slice(3)));

  expect(mergeAll(await reader.pullAll())).toEqual(records);
});

it.each(['GET /drive/v3/files/', 'DELETE'])(
  'loses nothing when another device compacts before its first %s request',
  async (requestName) => {
    const otherDevice = await createSyncedDevice(cloud);
    putOneFilePerRecord(storedRecords);
    runBeforeRequest(device, requestName, () => otherDevice.pushRecords([records[3]]));

    await device.pushRecords([records[4]]);

    expect(mergeAll(await createDevice(cloud).pullAll())).toEqual(records);
    expect(device.logger.loggedErrors).toEqual([]);
  },
);

it('pulls the records that it compacted before reading them', async () => {
  putOneFilePerRecord(storedRecords);

  await device.pushRecords([records[3]]);

  expect(mergeAll(await device.pullAll())).toEqual(storedRecords);
});

// Requests 1 to 3 store the changes. Compaction makes 3 downloads, 2 upload requests, 3 deletions.
it.each([4, 5, 6, 7, 8, 9, 10, 11])(
  'logs the failure and loses nothing when request %d of a push fails',
  async (failingRequestNumber) => {
    putOneFilePerRecord(storedRecords);
    let requestNumber = 0;
    device.setInterceptor(async (sendRequest) => {
      requestNumber += 1;
      if (requestNumber === failingRequestNumber) throw new Error('connection reset');
      return sendRequest();
    });

    await device.pushRecords(records.slice(3));

    expect(mergeAll(cloud.listRecords())).toEqual(records);
    expect(device.logger.loggedErrors).toHaveLength(1);
  },
);
