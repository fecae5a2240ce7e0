import { failEachStep, failEachStepAndRetry } from '@snipstow/dev/faults/failEachStep';
import { insertItem, insertItemWithImages, relaunchServices } from '@snipstow/dev/testing';
import { createItem } from './createItem';
import { deleteUnreferencedFiles } from './imageFiles';
import { markItemSeen } from './lastSeen';
import { undoMoveBatch } from './moveHistory';
import { moveItems } from './moveItems';
import { deleteItems, discardItem } from './removeItems';
import { restoreDiscardedItems } from './restoreItems';
import { addTagsToItems, deleteTag, removeTagFromItems, renameTag } from './tags';
import { updateItem } from './updateItem';

const NO_IMAGES = { photoPath: null, thumbPath: null, cutoutUsed: false };

async function insertArchive(services) {
  const shelf = await insertItem(services, { name: 'Shelf' });
  const box = await insertItemWithImages(services, { name: 'Box', tagNames: ['winter'] });
  const socks = await insertItemWithImages(services, { name: 'Socks', tagNames: ['winter'] });
  const hat = await insertItem(services, { name: 'Hat', parentId: box.id });
  const batch = await moveItems(services, [socks.id], box.id);
  await discardItem(services, hat.id, 'includeChildren');
  return { shelf, box, hat, batch };
}

const WRITES = {
  createItem: (services, { box }) => createItem(services, { parentId: box.id, tagNames: ['new'] }),
  updateItem: (services, { box, shelf }) =>
    updateItem(services, box.id, { name: 'Crate', parentId: shelf.id, images: NO_IMAGES }),
  'updateItem with an expiry date': (services, { box }) =>
    updateItem(services, box.id, { expiryDate: '2026-12-31' }),
  markItemSeen: (services, { box }) => markItemSeen(services, box.id),
  moveItems: (services, { box, shelf }) => moveItems(services, [box.id], shelf.id),
  undoMoveBatch: (services, { batch }) => undoMoveBatch(services, batch.id),
  'deleteItems with children': (services, { box }) =>
    deleteItems(services, [box.id], 'includeChildren'),
  'deleteItems without children': (services, { box }) =>
    deleteItems(services, [box.id], 'moveChildrenToParent'),
  discardItem: (services, { box }) => discardItem(services, box.id, 'moveChildrenToParent'),
  restoreDiscardedItems: (services, { hat }) => restoreDiscardedItems(services, [hat.id]),
  addTagsToItems: (services, { box, shelf }) =>
    addTagsToItems(services, [box.id, shelf.id], ['new', 'wool']),
  removeTagFromItems: (services, { box }) => removeTagFromItems(services, [box.id], 'winter'),
  renameTag: (services) => renameTag(services, 'winter', 'cold'),
  deleteTag: (services) => deleteTag(services, 'winter'),
};

it.each(Object.entries(WRITES))('%s is atomic when any one step fails', async (_name, write) => {
  const violations = await failEachStep(async (services) => {
    const archive = await insertArchive(services);
    return () => write(services, archive);
  });

  expect(violations).toEqual([]);
});

it('deleteUnreferencedFiles resumes after any one step fails', async () => {
  async function arrangeCleanup(services) {
    await insertArchive(services);
    await services.fileStore.appendText('/data/images/unreferenced.jpg', 'photo');
    await services.fileStore.appendText('/data/images/unreferenced.png', 'thumbnail');
    return () => deleteUnreferencedFiles(relaunchServices(services));
  }
  const readFiles = async ({ fileStore }) => Object.fromEntries(fileStore.nodes);

  const violations = await failEachStepAndRetry(arrangeCleanup, {
    readUnits: readFiles,
    readFinalState: readFiles,
  });

  expect(violations).toEqual([]);
});
