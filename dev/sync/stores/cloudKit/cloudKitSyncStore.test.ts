import {
  createCallOptions,
  createDevice,
  createRecord,
  createRecords,
  createSyncedDevice,
  IMAGE_PATH,
  mergeAll,
  runBeforeRequest,
} from '../storeDevice';
import { createCloudKitTestCloud } from './cloudKitTestCloud';
import { createFailure } from './privateDatabase';

let cloud;
let device;

beforeEach(async () => {
  cloud = createCloudKitTestCloud();
  device = await createSyncedDevice(cloud);
});

it('makes no request when it is constructed', () => {
  expect(createDevice(cloud).requestNames).toEqual([]);
});

describe('error classification', () => {
  it.each([
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['serverResponseLost', 'offline'],
    ['notAuthenticated', 'signedOut'],
    ['accountTemporarilyUnavailable', 'signedOut'],
    ['requestRateLimited', 'rateLimited'],
    ['serviceUnavailable', 'rateLimited'],
    ['zoneBusy', 'rateLimited'],
    ['quotaExceeded', 'quotaExceeded'],
    ['zoneNotFound', 'cloudDataErased'],
    ['userDeletedZone', 'cloudDataErased'],
    ['encryptedDataReset', 'cloudDataErased'],
    ['limitExceeded', 'refused'],
    ['other', 'refused'],
  ])('maps %s for one record to %s', async (nativeCode, expectedCode) => {
    jest.spyOn(device.cloudKitModule, 'saveEntries').mockResolvedValue(createFailure(nativeCode));

    await expect(device.pushRecords([createRecord()])).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('reports quotaExceeded and its delay from among the conflicts of a partial failure', async () => {
    const errors = [
      { code: 'serverRecordChanged' },
      { code: 'quotaExceeded', retryAfterSeconds: 3 },
    ];
    jest.spyOn(device.cloudKitModule, 'saveEntries').mockResolvedValue({ value: true, errors });

    await expect(device.pushRecords(createRecords(3))).rejects.toMatchObject({
      code: 'quotaExceeded',
      retryAfterMs: 3000,
    });
  });

  it('rejects a page in which one record failed to load', async () => {
    const value = { entries: [], changeToken: 'next', moreComing: false };
    jest
      .spyOn(device.cloudKitModule, 'fetchChanges')
      .mockResolvedValue({ value, ...createFailure('networkFailure') });

    await expect(device.pullPage()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('account', () => {
  function checkSignedIn(status) {
    jest
      .spyOn(device.cloudKitModule, 'getAccountStatus')
      .mockResolvedValue({ value: status, errors: [] });
    return device.syncStore.signedIn(createCallOptions());
  }

  it.each(['noAccount', 'temporarilyUnavailable'])(
    'is signed out with status %s',
    async (status) => {
      expect(await checkSignedIn(status)).toBe(false);
    },
  );

  it.each([
    ['restricted', 'refused'],
    ['couldNotDetermine', 'offline'],
  ])('maps status %s to %s', async (status, expectedCode) => {
    await expect(checkSignedIn(status)).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects with accountChanged when the account changes between fetch and save', async () => {
    runBeforeRequest(device, 'fetchEntries', () => device.setAccountId('other'));

    await expect(device.pushRecords([createRecord()])).rejects.toMatchObject({
      code: 'accountChanged',
    });
  });
});

describe('push', () => {
  it('merges again when another device saves between its fetch and its save', async () => {
    const concurrentEdit = createRecord({ name: 'Shelf', updatedAt: 5 });
    await device.pushRecords([createRecord()]);
    runBeforeRequest(device, 'saveEntries', () => cloud.putRawRecord('item', concurrentEdit));

    await device.pushRecords([createRecord({ updatedAt: 2, lastSeenAt: 9 })]);

    expect(cloud.listRecords()).toEqual([{ ...concurrentEdit, lastSeenAt: 9 }]);
  });

  it('rejects with rateLimited when every save conflicts', async () => {
    jest
      .spyOn(device.cloudKitModule, 'saveEntries')
      .mockResolvedValue(createFailure('serverRecordChanged'));

    await expect(device.pushRecords([createRecord()])).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  it('causes no change when the stored version wins', async () => {
    await device.pushRecords([createRecord({ updatedAt: 2 })]);
    await device.pullAll();

    await device.pushRecords([createRecord()]);

    expect(await device.pullAll()).toEqual([]);
  });

  it('sends at most 400 records per request', async () => {
    const fetchEntries = jest.spyOn(device.cloudKitModule, 'fetchEntries');

    await device.pushRecords(createRecords(800));

    expect(fetchEntries.mock.calls.map(([recordNames]) => recordNames.length)).toEqual([400, 400]);
  });

  it('halves a batch whose fetch exceeds a limit', async () => {
    const limitedCloud = createCloudKitTestCloud({ maxBatchSize: 3 });
    const limitedDevice = await createSyncedDevice(limitedCloud);

    await limitedDevice.pushRecords(createRecords(11));

    expect(mergeAll(limitedCloud.listRecords())).toEqual(createRecords(11));
  });

  it('halves a batch whose save exceeds a limit', async () => {
    jest
      .spyOn(device.cloudKitModule, 'saveEntries')
      .mockResolvedValueOnce(createFailure('limitExceeded'));

    await device.pushRecords(createRecords(3));

    expect(mergeAll(cloud.listRecords())).toEqual(createRecords(3));
  });

  it('rejects with newerFormat when the stored record has a newer formatVersion', async () => {
    cloud.putRawRecord('item', { formatVersion: 2 });

    await expect(device.pushRecords([createRecord()])).rejects.toMatchObject({
      code: 'newerFormat',
    });
  });

  it('replaces a malformed stored record', async () => {
    cloud.putRawRecord('item', 'malformed');

    await device.pushRecords([createRecord()]);

    expect(cloud.listRecords()).toEqual([createRecord()]);
  });
});

describe('zones', () => {
  it('replaces undecryptable zones when it pulls from a null cursor', async () => {
    cloud.resetKeychain();
    device.resetCursor();

    await device.pullAll();
    await device.pushRecords([createRecord()]);

    expect(cloud.listRecords()).toEqual([createRecord()]);
  });
});

describe('transfer progress', () => {
  async function countDownloadActivity(progressRecordNames) {
    const onActivity = jest.fn();
    jest.spyOn(device.cloudKitModule, 'addListener').mockImplementationOnce((_name, listener) => {
      for (const recordName of progressRecordNames) listener({ recordName });
      return { remove: jest.fn() };
    });
    await device.downloadImage(createCallOptions({ onActivity }));
    return onActivity.mock.calls.length;
  }

  it('reports each progress event and the completion as activity', async () => {
    expect(await countDownloadActivity([IMAGE_PATH, IMAGE_PATH])).toBe(3);
  });

  it('ignores the progress of another image', async () => {
    expect(await countDownloadActivity(['images/other.jpg'])).toBe(1);
  });
});
