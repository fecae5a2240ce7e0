import { countDirtyItems, findItem } from '@snipstow/database';
import { createImages } from '@snipstow/dev/sync/simulation/deviceStorage';
import { createDriveTestCloud } from '@snipstow/dev/sync/stores/drive/driveTestCloud';
import { createRecord } from '@snipstow/dev/sync/stores/storeDevice';
import type { AdapterConnection } from '@snipstow/dev/sync/stores/testCloud';
import { createDevicePair, runDuringNextCall, syncDevices } from '@snipstow/dev/sync/syncTesting';
import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import type { ItemRecord } from '@snipstow/domain';
import { markItemSeen, mergeItemRecords, updateItem } from '@snipstow/feature-items';
import { runSync } from './runSync';
import type { RunServices } from './syncRun';

describe('rule 7', () => {
  it('clears the dirty flag after a push', async () => {
    const services = await createTestServices();
    await insertItem(services);

    await syncDevices(services);

    expect(await countDirtyItems(services.database)).toBe(0);
  });

  it('delivers an edit made during the push', async () => {
    const [first, second] = await createDevicePair();
    const item = await insertItem(first, { name: 'Box' });
    runDuringNextCall(first, 'push', () => updateItem(first, item.id, { name: 'Crate' }));

    await syncDevices(first, first, second);

    expect(await findItem(second.database, item.id)).toMatchObject({ name: 'Crate' });
  });

  it('keeps an item dirty that was seen during the push', async () => {
    const services = await createTestServices();
    const item = await insertItem(services);
    runDuringNextCall(services, 'push', () => markItemSeen(services, item.id));

    await syncDevices(services);

    expect(await countDirtyItems(services.database)).toBe(1);
  });
});

it.each([
  ['offline', 'offline'],
  ['refuse', 'refused'],
  ['quotaExceeded', 'quotaExceeded'],
  ['signedOut', 'signedOut'],
] as const)('keeps the queue when the push fails in mode %s', async (mode, code) => {
  const services = await createTestServices();
  await insertItem(services);
  runDuringNextCall(services, 'push', () => services.syncStore.setMode(mode));

  await expect(syncDevices(services)).rejects.toMatchObject({ code });

  expect(await countDirtyItems(services.database)).toBe(1);
});

it('reports progress after each uploaded item', async () => {
  const services = await createTestServices();
  await insertItemWithImages(services);
  await insertItemWithImages(services);
  const onProgress = jest.fn();

  await runSync({ services, signal: new AbortController().signal, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2].map((completedCount) => ({ direction: 'upload', completedCount, totalCount: 2 })),
  );
});

describe('a synced archive of 5,000 items on Drive', () => {
  let services: RunServices;
  let connection: AdapterConnection;

  beforeAll(async () => {
    const device = await createTestServices();
    connection = createDriveTestCloud().connectDevice(device);
    services = { ...device, syncStore: connection.syncStore };
    const records: ItemRecord[] = [];
    for (let index = 0; index < 5000; index += 1) {
      const images = index % 100 === 0 ? await createImages(device) : {};
      records.push(createRecord({ id: `item-${index}`, ...images }));
    }
    await device.database.runTransaction((transaction) =>
      mergeItemRecords(transaction, records, 'backup'),
    );
    await syncDevices(services);
  }, 60_000);

  it('pushes one record and no image for one rename', async () => {
    const push = jest.spyOn(services.syncStore, 'push');
    const putFile = jest.spyOn(services.syncStore, 'putFile');
    await updateItem(services, 'item-100', { name: 'Crate' });

    await syncDevices(services);

    expect(push.mock.calls.flatMap(([records]) => records)).toMatchObject([
      { name: 'Crate', photoPath: expect.any(String) },
    ]);
    expect(putFile).not.toHaveBeenCalled();
  });

  it('makes 2 requests in an idle run', async () => {
    connection.requestNames.length = 0;

    await syncDevices(services);

    expect(connection.requestNames).toEqual(['GET /drive/v3/about', 'GET /drive/v3/changes']);
  });
});
