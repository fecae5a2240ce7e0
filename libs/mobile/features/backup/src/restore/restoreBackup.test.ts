import { resolveImagePath } from '@snipstow/core';
import { countActiveItems, findItem } from '@snipstow/database';
import {
  exportZip,
  listUndeletedItems,
  readImageFiles,
  restoreZip,
} from '@snipstow/dev/backup/backupTesting';
import { changeManifest, readManifest, removeEntries } from '@snipstow/dev/backup/zipEditing';
import {
  applyRemoteEdit,
  insertManyItems,
  listChildNames,
  searchNames,
} from '@snipstow/dev/testing/items';
import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { listImagePaths } from '@snipstow/domain';
import { markItemSeen, moveItems, updateItem } from '@snipstow/feature-items';

/** Returns two devices with one clock. Only `source` has the mug. */
async function createDevices() {
  const source = await createTestServices();
  const target = await createTestServices({ clock: source.clock });
  const mug = await insertItemWithImages(source, { name: 'Mug' });
  return { source, target, mug };
}

async function transferBackup(source, target, options) {
  return restoreZip(target, await exportZip(source), options);
}

async function renameItem(services, item, name) {
  services.clock.advanceTime(1000);
  await updateItem(services, item.id, { name });
}

describe('merging', () => {
  it('keeps the items that are not in the backup', async () => {
    const { source, target } = await createDevices();
    await insertItem(target, { name: 'Lamp' });

    await transferBackup(source, target);

    expect(await listChildNames(target, null)).toEqual(['Lamp', 'Mug']);
  });

  it('keeps a local edit that is newer than the backup', async () => {
    const { source, target, mug } = await createDevices();
    await transferBackup(source, target);
    await renameItem(source, mug, 'Older');
    await renameItem(target, mug, 'Newer');

    const result = await transferBackup(source, target);

    expect(await listChildNames(target, null)).toEqual(['Newer']);
    expect(result).toMatchObject({ updatedCount: 0, unchangedCount: 1 });
  });

  it('applies a newer edit from the backup', async () => {
    const { source, target, mug } = await createDevices();
    await transferBackup(source, target);
    await renameItem(target, mug, 'Older');
    await renameItem(source, mug, 'Newer');

    const result = await transferBackup(source, target);

    expect(await searchNames(target, 'new')).toEqual(['Newer']);
    expect(result).toMatchObject({ updatedCount: 1, unchangedCount: 0 });
  });

  it('takes the later lastSeenAt from a version that loses', async () => {
    const { source, target, mug } = await createDevices();
    await transferBackup(source, target);
    await renameItem(target, mug, 'Cup');
    source.clock.advanceDays(1);
    await markItemSeen(source, mug.id);

    await transferBackup(source, target);

    expect(await listUndeletedItems(target)).toMatchObject([
      { name: 'Cup', lastSeenAt: source.clock.getTime() },
    ]);
  });

  it('repairs a cycle between a local move and a move in the backup', async () => {
    const { source, target, mug } = await createDevices();
    const box = await insertItem(source);
    await transferBackup(source, target);
    await moveItems(source, [mug.id], box.id);
    await moveItems(target, [box.id], mug.id);

    await transferBackup(source, target);

    expect(await findItem(target.database, mug.id)).toMatchObject({
      parentId: box.id,
      effectiveParentId: null,
      repairReason: 'cycle',
    });
  });

  it('marks the restored rows dirty', async () => {
    const { source, target, mug } = await createDevices();

    await transferBackup(source, target);

    const dirtyRows = await target.database.execute('SELECT id FROM items WHERE is_dirty = 1');
    expect(dirtyRows).toEqual([{ id: mug.id }]);
  });

  it('emits one local itemsChanged event', async () => {
    const { source, target } = await createDevices();
    const listener = jest.fn();
    target.events.on('itemsChanged', listener);

    await transferBackup(source, target);

    expect(listener.mock.calls).toEqual([[{ source: 'local' }]]);
  });

  it('is not limited by the free tier', async () => {
    const { source, target, mug } = await createDevices();
    await insertManyItems(source, mug, 600);

    await transferBackup(source, target);

    expect(await countActiveItems(target.database)).toBe(601);
  });

  it('runs no statement per item', async () => {
    const { source, target, mug } = await createDevices();
    await insertManyItems(source, mug, 600);
    const recordStatement = jest.fn();
    target.database.setStatementHook(recordStatement);

    await transferBackup(source, target);

    expect(recordStatement.mock.calls.length).toBeLessThan(60);
  });
});

describe('images', () => {
  it('restores an item without its missing images, and counts it', async () => {
    const { source, target, mug } = await createDevices();
    const zipBytes = removeEntries(await exportZip(source), listImagePaths(mug));

    const result = await restoreZip(target, zipBytes);

    expect(await listUndeletedItems(target)).toMatchObject([
      { name: 'Mug', photoPath: null, thumbPath: null },
    ]);
    expect(result.missingImageCount).toBe(1);
  });

  it('keeps a local image that the backup lacks', async () => {
    const { source, mug } = await createDevices();
    const zipBytes = removeEntries(await exportZip(source), listImagePaths(mug));

    await restoreZip(source, zipBytes);

    expect(await listUndeletedItems(source)).toEqual([mug]);
    expect(Object.keys(readImageFiles(source))).toEqual(listImagePaths(mug));
  });

  it('takes a missing image from an intact backup that is restored later', async () => {
    const { source, target, mug } = await createDevices();
    await restoreZip(target, removeEntries(await exportZip(source), [mug.photoPath]));

    await transferBackup(source, target);

    expect(await listUndeletedItems(target)).toEqual([mug]);
    expect(readImageFiles(target)).toEqual(readImageFiles(source));
  });

  it('replaces a local image file that was lost', async () => {
    const { source, target, mug } = await createDevices();
    await transferBackup(source, target);
    await target.fileStore.deletePath(resolveImagePath(target.fileStore, mug.photoPath));

    await transferBackup(source, target);

    expect(readImageFiles(target)).toEqual(readImageFiles(source));
  });

  it('deletes the photo that a newer version replaces', async () => {
    const { source, target, mug } = await createDevices();
    await transferBackup(source, target);
    await source.fileStore.appendText('/data/images/retaken.jpg', 'photo');
    await applyRemoteEdit(source, mug, { photoPath: 'images/retaken.jpg' });

    await transferBackup(source, target);

    expect(Object.keys(readImageFiles(target))).toEqual([mug.thumbPath, 'images/retaken.jpg']);
  });
});

describe('settings', () => {
  it.each([
    { restoresSettings: true, expectedLeadDays: 30 },
    { restoresSettings: false, expectedLeadDays: 7 },
  ])(
    'has $expectedLeadDays lead days when restoresSettings is $restoresSettings',
    async ({ restoresSettings, expectedLeadDays }) => {
      const { source, target } = await createDevices();
      source.settingsStore.setState({ defaultLeadDays: 30 });

      await transferBackup(source, target, { restoresSettings });

      expect(target.settingsStore.getState().defaultLeadDays).toBe(expectedLeadDays);
    },
  );

  it('ignores a sync switch that was added to the manifest', async () => {
    const { source, target } = await createDevices();
    const zipBytes = await exportZip(source);
    const settings = { ...readManifest(zipBytes).settings, isSyncEnabled: true };

    await restoreZip(target, changeManifest(zipBytes, { settings }), { restoresSettings: true });

    expect(target.settingsStore.getState().isSyncEnabled).toBe(false);
  });

  it('reports settings that cannot be stored after the items are committed', async () => {
    const { source, target } = await createDevices();
    jest.spyOn(target.keyValueStore, 'setItem').mockImplementation(() => {
      throw new Error('write failed');
    });

    const result = await transferBackup(source, target, { restoresSettings: true });

    expect(result).toMatchObject({ addedCount: 1, settingsOutcome: 'failed' });
  });
});
