import {
  createCallOptions,
  createDevice,
  createRecord,
  createRecords,
  createSyncedDevice,
} from '../storeDevice';
import { addFile } from './appDataFolder';
import { createDriveTestCloud } from './driveTestCloud';

const IDLE_REQUEST_NAMES = ['GET /drive/v3/about', 'GET /drive/v3/changes'];

let cloud;

beforeEach(() => {
  cloud = createDriveTestCloud();
});

it('makes no request when it is constructed', () => {
  expect(createDevice(cloud).requestNames).toEqual([]);
});

it('makes 2 requests in the idle run that follows a push of 5,000 items', async () => {
  const device = await createSyncedDevice(cloud);
  await device.uploadImage();
  await device.pushRecords(createRecords(5000));
  device.requestNames.length = 0;

  await device.pullAll();

  expect(device.requestNames).toEqual(IDLE_REQUEST_NAMES);
});

it('makes 2 requests in the first idle run of a new process', async () => {
  const { cursor } = await (await createSyncedDevice(cloud)).pullPage();
  const { syncStore, requestNames } = createDevice(cloud);

  await syncStore.signedIn(createCallOptions());
  await syncStore.getAccountId(createCallOptions());
  const { hasMore } = await syncStore.pull(cursor, createCallOptions());

  expect({ hasMore, requestNames }).toEqual({ hasMore: false, requestNames: IDLE_REQUEST_NAMES });
});

it('returns a record that is written just after the first listing', async () => {
  const device = createDevice(cloud);
  device.setInterceptor(async (sendRequest, name) => {
    const response = await sendRequest();
    const isFirstListing = name === 'GET /drive/v3/files' && cloud.listRecords().length === 0;
    if (isFirstListing) cloud.putRawRecord('item', createRecord());
    return response;
  });

  expect(await device.pullAll()).toEqual([createRecord()]);
});

it('returns a record that the first listing omitted, together with the next change', async () => {
  const records = createRecords(2);
  cloud.putRawRecord(records[0].id, records[0]);
  const [omittedFile] = cloud.folder.filesById.values();
  omittedFile.isIndexed = false;
  const device = await createSyncedDevice(cloud);
  omittedFile.isIndexed = true;

  cloud.putRawRecord(records[1].id, records[1]);

  expect(await device.pullAll()).toEqual(records);
});

it('returns a file of invalid JSON as one malformed record', async () => {
  addFile(cloud.folder, 'records.json', new TextEncoder().encode('[{"id":'));
  cloud.putRawRecord('item', createRecord());

  expect(await createDevice(cloud).pullAll()).toEqual(['[{"id":', createRecord()]);
});

it('stops restarting when Drive rejects every change token', async () => {
  const device = await createSyncedDevice(cloud);
  cloud.folder.expiredSequence = Infinity;

  await expect(device.pullAll()).rejects.toMatchObject({ code: 'refused' });
});

describe('erasure', () => {
  it('is detected when the change token is rejected too', async () => {
    const device = await createSyncedDevice(cloud);
    cloud.eraseData();
    cloud.expireCursors();

    await expect(device.pullAll()).rejects.toMatchObject({ code: 'cloudDataErased' });
  });

  it('is detected from a new marker when the change feed omits the removals', async () => {
    const device = await createSyncedDevice(cloud);
    cloud.eraseData();
    cloud.folder.changes = [];
    await createSyncedDevice(cloud);

    await expect(device.pullAll()).rejects.toMatchObject({ code: 'cloudDataErased' });
  });

  it('is not inferred from a listing that lags behind the marker', async () => {
    cloud.folder.isListingDelayed = true;
    const device = await createSyncedDevice(cloud);

    await device.pushRecords([createRecord()]);

    expect(cloud.listRecords()).toEqual([createRecord()]);
  });
});
