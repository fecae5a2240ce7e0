import { resolveImagePath } from '@snipstow/core';
import { getSyncCursor, listDeferredItemIds } from '@snipstow/database';
import { eraseFakeAccount, getFakeAccount, putFakeRecord } from '@snipstow/dev/fakeSyncStore';
import { readArchiveState } from '@snipstow/dev/faults/archiveState';
import { failEachStep, failEachStepAndRetry } from '@snipstow/dev/faults/failEachStep';
import { createImages, listAllItems } from '@snipstow/dev/sync/simulation/deviceStorage';
import { activateSync, replaceImages, syncDevices } from '@snipstow/dev/sync/syncTesting';
import { insertItem } from '@snipstow/dev/testing';
import {
  createImagePath,
  listImagePaths,
  SYNC_FORMAT_VERSION,
  toItemRecord,
} from '@snipstow/domain';
import { deleteItems } from '@snipstow/feature-items';
import { createSyncEngine } from './engine/createSyncEngine';
import { performRun } from './engine/performRun';

const { signal } = new AbortController();

async function insertLocalItem(services) {
  return insertItem(services, await createImages(services));
}

/** The second run moves the cursor past the pushed record. */
async function insertSyncedItem(services) {
  activateSync(services);
  const item = await insertLocalItem(services);
  await syncDevices(services, services);
  return item;
}

function createImagePaths({ idGenerator }) {
  return {
    photoPath: createImagePath(idGenerator.generateId(), 'jpg'),
    thumbPath: createImagePath(idGenerator.generateId(), 'png'),
  };
}

function putCloudImages(services) {
  const images = createImagePaths(services);
  for (const imagePath of listImagePaths(images)) {
    getFakeAccount(services.cloud).files[imagePath] = new TextEncoder().encode(imagePath);
  }
  return images;
}

/** Stores another device's edit of `item`. An `id` in `changes` makes it a new item. */
function putCloudRecord({ clock, cloud }, item, changes) {
  const version = { updatedAt: clock.getTime(), formatVersion: SYNC_FORMAT_VERSION };
  const record = { ...toItemRecord(item), ...version, ...changes };
  putFakeRecord(getFakeAccount(cloud), record.id, record);
}

function listCloudRecords({ cloud }) {
  return Object.values(getFakeAccount(cloud).entriesById).map((entry) => entry.record);
}

function failEachStepOfRun(applyChange, contract) {
  async function arrangeRun(services) {
    await applyChange(services, await insertSyncedItem(services));
    return () => syncDevices(services);
  }
  return failEachStepAndRetry(arrangeRun, contract);
}

describe('a run that pulls', () => {
  const REMOTE_CHANGES = {
    'two pages of new items': (services, item) => {
      services.syncStore.setPageSize(2);
      for (const name of ['Hat', 'Scarf', 'Socks']) {
        const id = services.idGenerator.generateId();
        putCloudRecord(services, item, { id, name, photoPath: null, thumbPath: null });
      }
    },
    'a new item with images': (services, item) => {
      const id = services.idGenerator.generateId();
      putCloudRecord(services, item, { id, ...putCloudImages(services) });
    },
    'a replaced photo': (services, item) =>
      putCloudRecord(services, item, putCloudImages(services)),
    'the images of a deferred record': async (services, item) => {
      const { photoPath } = createImagePaths(services);
      putCloudRecord(services, item, { photoPath });
      await syncDevices(services);
      getFakeAccount(services.cloud).files[photoPath] = Uint8Array.of(1);
    },
    'a deletion': (services, item) =>
      putCloudRecord(services, item, { deletedAt: services.clock.getTime() }),
    'a record whose images the cloud lacks': (services, item) =>
      putCloudRecord(services, item, createImagePaths(services)),
    'a malformed record': (services, item) => putCloudRecord(services, item, { status: 'invalid' }),
  };

  /** An item, its deferred record and the cursor's position must change together. */
  async function readItemsWithCursor(services) {
    const items = await listAllItems(services);
    const deferredIds = await listDeferredItemIds(services.database);
    const cursorSequence = Number((await getSyncCursor(services.database)).split(':').at(-1));
    const entries = Object.entries(getFakeAccount(services.cloud).entriesById);
    return Object.fromEntries(
      entries.map(([id, { sequence }]) => [
        `item ${id}`,
        {
          item: items.find((item) => item.id === id),
          isDeferred: deferredIds.includes(id),
          isPulled: sequence <= cursorSequence,
        },
      ]),
    );
  }

  it.each(Object.entries(REMOTE_CHANGES))(
    '%s resumes after any one step fails',
    async (_name, applyChange) => {
      const violations = await failEachStepOfRun(applyChange, {
        readUnits: readItemsWithCursor,
        keepsUnreferencedFiles: true,
      });

      expect(violations).toEqual([]);
    },
  );
});

describe('a run that pushes', () => {
  const LOCAL_CHANGES = {
    'a new item': insertLocalItem,
    'a replaced photo': (services, item) => replaceImages(services, item.id),
    'a deletion': (services, item) => deleteItems(services, [item.id], 'includeChildren'),
    'an item whose local photo is missing': async (services) => {
      const { photoPath } = await insertLocalItem(services);
      await services.fileStore.deletePath(resolveImagePath(services.fileStore, photoPath));
    },
    'a purge': async (services, item) => {
      await deleteItems(services, [item.id], 'includeChildren');
      await syncDevices(services);
      services.clock.advanceDays(31);
      // A retry would otherwise give the purge another editId.
      const editId = services.idGenerator.generateId();
      services.idGenerator.generateId = () => editId;
    },
  };

  /** Pairs each cloud record with its files, so the cloud may never hold it without them. */
  async function readLocalAndCloudRecords(services) {
    const { files } = getFakeAccount(services.cloud);
    const localRecords = (await listAllItems(services)).map(toItemRecord);
    return Object.fromEntries([
      ...localRecords.map((record) => [`local record ${record.id}`, record]),
      ...listCloudRecords(services).map((record) => [
        `cloud record ${record.id}`,
        { record, files: listImagePaths(record).map((imagePath) => files[imagePath]) },
      ]),
    ]);
  }

  async function readArchiveAndCloud(services) {
    const archive = await readArchiveState(services);
    // Only a retry pulls the records that this device has pushed.
    delete archive.tables.sync_state[0].cursor;
    const { files } = getFakeAccount(services.cloud);
    return { archive, cloudRecords: listCloudRecords(services), cloudFiles: files };
  }

  it.each(Object.entries(LOCAL_CHANGES))(
    '%s resumes after any one step fails',
    async (_name, applyChange) => {
      const violations = await failEachStepOfRun(applyChange, {
        readUnits: readLocalAndCloudRecords,
        readFinalState: readArchiveAndCloud,
      });

      expect(violations).toEqual([]);
    },
  );
});

describe('the engine', () => {
  function changeAccount({ syncStore }) {
    syncStore.setAccountId('second');
  }

  function eraseCloud({ cloud }) {
    eraseFakeAccount(getFakeAccount(cloud));
  }

  function putMalformedRecord(services, item) {
    putCloudRecord(services, item, { status: 'invalid' });
  }

  it.each([
    ['approveUpload', 'an account change', changeAccount],
    ['approveUpload', 'an erasure', eraseCloud],
    ['declineUpload', 'an account change', changeAccount],
    ['declineUpload', 'an erasure', eraseCloud],
    ['dismissMalformedRecords', 'a malformed record', putMalformedRecord],
  ])('runs %s after %s atomically when any one step fails', async (command, _name, applyChange) => {
    const violations = await failEachStep(async (services) => {
      applyChange(services, await insertSyncedItem(services));
      const engine = createSyncEngine(services);
      await performRun(services, engine.stateStore, signal);
      return engine[command];
    });

    expect(violations).toEqual([]);
  });

  it('turns sync off only together with the erasure prompt when any one step fails', async () => {
    async function arrangeRun(services) {
      await insertSyncedItem(services);
      eraseCloud(services);
      return () => performRun(services, createSyncEngine(services).stateStore, signal);
    }
    const readUnits = async (services) => ({ archive: await readArchiveState(services) });

    expect(await failEachStepAndRetry(arrangeRun, { readUnits })).toEqual([]);
  });
});
