import { resolveImagePath } from '@snipstow/core';
import { findItem, listTags } from '@snipstow/database';
import {
  exportZip,
  listUndeletedItems,
  readDeviceState,
  readImageFiles,
  restoreZip,
} from '@snipstow/dev/backup/backupTesting';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { createImagePath, isActiveItem } from '@snipstow/domain';
import { deleteItems, discardItem } from '@snipstow/feature-items';
import fc from 'fast-check';
import { CHUNK_SIZE } from './progress';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };

function createTextArbitrary(maxLength) {
  return fc.oneof(
    fc.string({ unit: 'binary', maxLength }),
    fc.constantFrom('=1+1', 'a,"b"\r\nc', 'Été', 'été', '\\u0041', 'a\uFFFDb', '收纳箱 📦'),
  );
}

const itemArbitrary = fc.record({
  fields: fc.record({
    name: createTextArbitrary(80),
    note: createTextArbitrary(500),
    tagNames: fc.array(
      createTextArbitrary(30).filter((name) => name.trim() !== ''),
      { maxLength: 3 },
    ),
    isContainer: fc.boolean(),
    cutoutUsed: fc.boolean(),
    expiryDate: fc.constantFrom(null, '1999-12-31', '2028-02-29'),
    reminderLeadDays: fc.nat(90),
  }),
  parentIndex: fc.nat(),
  photoBytes: fc.option(fc.uint8Array({ minLength: 1, maxLength: 64 })),
  thumbBytes: fc.option(fc.uint8Array({ minLength: 1, maxLength: 64 })),
});

const removalArbitrary = fc.record({
  itemIndex: fc.nat(),
  isDeletion: fc.boolean(),
  childPolicy: fc.constantFrom('moveChildrenToParent', 'includeChildren'),
});

const archiveArbitrary = fc.record({
  items: fc.array(itemArbitrary, { maxLength: 25, size: 'max' }),
  removals: fc.array(removalArbitrary, { maxLength: 3 }),
});

async function writeImage({ fileStore, idGenerator }, bytes, extension) {
  if (bytes === null) return null;
  const imagePath = createImagePath(idGenerator.generateId(), extension);
  await fileStore.writeFileBytes(resolveImagePath(fileStore, imagePath), bytes);
  return imagePath;
}

async function createDevice({ items, removals }) {
  const services = await createTestServices();
  const parentIds = [null];
  for (const { fields, parentIndex, photoBytes, thumbBytes } of items) {
    const item = await insertItem(services, {
      ...fields,
      parentId: parentIds[parentIndex % parentIds.length],
      photoPath: await writeImage(services, photoBytes, 'jpg'),
      thumbPath: await writeImage(services, thumbBytes, 'png'),
    });
    if (item.isContainer) parentIds.push(item.id);
  }
  for (const { itemIndex, isDeletion, childPolicy } of removals) {
    const activeItems = (await listUndeletedItems(services)).filter(isActiveItem);
    if (activeItems.length === 0) break;
    const { id } = activeItems[itemIndex % activeItems.length];
    if (isDeletion) await deleteItems(services, [id], childPolicy);
    else await discardItem(services, id, childPolicy);
  }
  return services;
}

it('restores identical items, tags and image bytes on an empty installation', async () => {
  await fc.assert(
    fc.asyncProperty(archiveArbitrary, async (archive) => {
      const source = await createDevice(archive);
      const target = await createTestServices();

      await restoreZip(target, await exportZip(source));

      expect(await listUndeletedItems(target)).toEqual(await listUndeletedItems(source));
      expect(await listTags(target.database)).toEqual(await listTags(source.database));
      expect(readImageFiles(target)).toEqual(readImageFiles(source));
    }),
    PROPERTY_OPTIONS,
  );
});

it('changes nothing when a backup is restored twice', async () => {
  await fc.assert(
    fc.asyncProperty(archiveArbitrary, async (archive) => {
      const zipBytes = await exportZip(await createDevice(archive));
      const target = await createTestServices();
      await restoreZip(target, zipBytes);
      const expectedState = await readDeviceState(target);

      const result = await restoreZip(target, zipBytes);

      expect(await readDeviceState(target)).toEqual(expectedState);
      expect(result).toMatchObject({ addedCount: 0, updatedCount: 0 });
    }),
    PROPERTY_OPTIONS,
  );
});

it('restores every item of an archive that merges several chunks at once', async () => {
  const [source, destination] = [await createTestServices(), await createTestServices()];
  const itemCount = 10 * CHUNK_SIZE + 100;
  const containerId = await fillArchive(source, itemCount);

  await restoreZip(destination, await exportZip(source));

  expect((await findItem(destination.database, containerId)).childCount).toBe(itemCount - 1);
});
