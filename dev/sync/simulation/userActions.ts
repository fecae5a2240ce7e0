import { listMoveBatches } from '@snipstow/database';
import { getTagId, isActiveItem, listImagePaths, MAX_DEPTH, type Item } from '@snipstow/domain';
import * as itemUseCases from '@snipstow/feature-items';
import { createImages, writeImage, type DeviceStorage } from './deviceStorage';
import type { Random } from './random';

const TAG_NAMES = ['cables', 'Été', 'winter'];
const CHILD_POLICIES = ['moveChildrenToParent', 'includeChildren'] as const;

export interface ActionContext {
  storage: DeviceStorage;
  random: Random;
  /** Every row of the device. */
  items: readonly Item[];
}

export type UserAction = (context: ActionContext) => Promise<unknown>;

/** Without an active item, it returns an id that the use cases reject or ignore. */
function pickItemId({ items, random }: ActionContext): string {
  const activeItems = items.filter(isActiveItem);
  return activeItems.length === 0 ? 'missing' : random.pickValue(activeItems).id;
}

function pickParentId(context: ActionContext): string | null {
  return context.random.getBoolean(0.2) ? null : pickItemId(context);
}

export async function createItem(context: ActionContext): Promise<unknown> {
  const { storage, random, items } = context;
  const parentId = items.some(isActiveItem) ? pickParentId(context) : null;
  const images = random.getBoolean(0.6) ? await createImages(storage) : {};
  return itemUseCases.createItem(storage, { ...images, parentId, name: random.generateId() });
}

/** Nests items to one level below the limit, so that two concurrent changes can exceed it. */
export async function createDeepChain({ storage }: ActionContext): Promise<void> {
  let parentId: string | null = null;
  for (let depth = 1; depth < MAX_DEPTH; depth += 1) {
    const item: Item = await itemUseCases.createItem(storage, { parentId });
    parentId = item.id;
  }
}

function updateItem(context: ActionContext, update: itemUseCases.ItemUpdate): Promise<unknown> {
  return itemUseCases.updateItem(context.storage, pickItemId(context), update);
}

/** Moves a top-level item into a leaf, which is the shortest way to cycles and excess depth. */
async function moveRootIntoLeaf({ storage, items, random }: ActionContext): Promise<void> {
  const activeItems = items.filter(isActiveItem);
  if (activeItems.length === 0) return;
  const root = random.pickValue(activeItems.filter((item) => item.effectiveParentId === null));
  const leaf = random.pickValue(activeItems.filter((item) => item.childCount === 0));
  await itemUseCases.moveItems(storage, [root.id], leaf.id);
}

function moveItems(context: ActionContext): Promise<unknown> {
  const itemIds = [pickItemId(context), pickItemId(context)];
  return itemUseCases.moveItems(context.storage, itemIds, pickParentId(context));
}

async function undoMove({ storage }: ActionContext): Promise<void> {
  const batch = (await listMoveBatches(storage.database)).find(({ isUndone }) => !isUndone);
  if (batch !== undefined) await itemUseCases.undoMoveBatch(storage, batch.id);
}

function addTag(context: ActionContext): Promise<void> {
  const tagName = context.random.pickValue(TAG_NAMES);
  return itemUseCases.addTagsToItems(context.storage, [pickItemId(context)], [tagName]);
}

function renameTag({ storage, random }: ActionContext): Promise<void> {
  const tagId = getTagId(random.pickValue(TAG_NAMES));
  return itemUseCases.renameTag(storage, tagId, random.pickValue(TAG_NAMES));
}

function deleteItem(context: ActionContext): Promise<unknown> {
  const childPolicy = context.random.pickValue(CHILD_POLICIES);
  return itemUseCases.deleteItems(context.storage, [pickItemId(context)], childPolicy);
}

function discardItem(context: ActionContext): Promise<unknown> {
  const childPolicy = context.random.pickValue(CHILD_POLICIES);
  return itemUseCases.discardItem(context.storage, pickItemId(context), childPolicy);
}

async function restoreDiscardedItem({ storage, items }: ActionContext): Promise<void> {
  const item = items.find(({ status, deletedAt }) => status === 'discarded' && deletedAt === null);
  if (item !== undefined) await itemUseCases.restoreDiscardedItems(storage, [item.id]);
}

/** Writes the images, then merges the records, as a backup restore does. */
export async function restoreBackup(storage: DeviceStorage, backup: Item[]): Promise<void> {
  for (const imagePath of backup.flatMap(listImagePaths)) await writeImage(storage, imagePath);
  await storage.database.runTransaction((transaction) =>
    itemUseCases.mergeItemRecords(transaction, backup, 'backup'),
  );
}

export const USER_ACTIONS: { weight: number; run: UserAction }[] = [
  { weight: 3, run: createItem },
  { weight: 4, run: (context) => updateItem(context, { name: context.random.generateId() }) },
  { weight: 1, run: (context) => updateItem(context, { note: context.random.generateId() }) },
  {
    weight: 1,
    run: (context) => updateItem(context, { isContainer: context.random.getBoolean(0.3) }),
  },
  {
    weight: 3,
    run: async (context) => updateItem(context, { images: await createImages(context.storage) }),
  },
  { weight: 4, run: (context) => itemUseCases.markItemSeen(context.storage, pickItemId(context)) },
  { weight: 4, run: moveRootIntoLeaf },
  { weight: 2, run: moveItems },
  { weight: 1, run: undoMove },
  { weight: 2, run: addTag },
  { weight: 1, run: renameTag },
  { weight: 2, run: deleteItem },
  { weight: 1, run: discardItem },
  { weight: 1, run: restoreDiscardedItem },
];
