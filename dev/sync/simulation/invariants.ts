import { resolveImagePath } from '@snipstow/core';
import { isActiveItem, listImagePaths, MAX_DEPTH, type Item } from '@snipstow/domain';
import type { DeviceStorage } from './deviceStorage';
import { Violation } from './violation';

type ItemsById = ReadonlyMap<string | null, Item>;

/** Starts with `item`. A cycle makes the result longer than `MAX_DEPTH`. */
function listAncestry(item: Item, activeItemsById: ItemsById): Item[] {
  const ancestry: Item[] = [];
  let current: Item | undefined = item;
  while (current !== undefined && ancestry.length <= MAX_DEPTH) {
    ancestry.push(current);
    current = activeItemsById.get(current.effectiveParentId);
  }
  return ancestry;
}

function isInStoredCycle(item: Item, activeItemsById: ItemsById): boolean {
  let ancestor = activeItemsById.get(item.parentId);
  for (let count = 0; ancestor !== undefined && count < activeItemsById.size; count += 1) {
    if (ancestor === item) return true;
    ancestor = activeItemsById.get(ancestor.parentId);
  }
  return false;
}

/** An item is in its stored parent, or at the top level for a reason that is true. */
function isPlacementJustified(item: Item, activeItemsById: ItemsById): boolean {
  const parent = activeItemsById.get(item.parentId);
  const hasValidParent = item.parentId === null || parent?.isContainer === true;
  if (item.repairReason === null) return hasValidParent && item.effectiveParentId === item.parentId;
  if (item.effectiveParentId !== null) return false;
  if (item.repairReason === 'invalidParent') return !hasValidParent;
  if (item.repairReason === 'cycle') return isInStoredCycle(item, activeItemsById);
  return parent !== undefined && listAncestry(parent, activeItemsById).length === MAX_DEPTH;
}

function assertValidHierarchy(items: readonly Item[]): void {
  const activeItems = items.filter(isActiveItem);
  const activeItemsById: ItemsById = new Map(activeItems.map((item) => [item.id, item]));
  for (const item of activeItems) {
    const children = activeItems.filter((child) => child.effectiveParentId === item.id);
    const isValid =
      isPlacementJustified(item, activeItemsById) &&
      listAncestry(item, activeItemsById).length <= MAX_DEPTH &&
      item.childCount === children.length;
    if (!isValid) throw new Violation('invalidHierarchy', `misplaced: ${JSON.stringify(item)}`);
  }
}

/** These hold on every device at every moment, also in the middle of a run. */
export function assertDeviceInvariants({ fileStore }: DeviceStorage, items: readonly Item[]): void {
  assertValidHierarchy(items);
  const liveItems = items.filter((item) => item.deletedAt === null);
  for (const imagePath of liveItems.flatMap(listImagePaths)) {
    const bytes = fileStore.nodes.get(resolveImagePath(fileStore, imagePath))?.bytes;
    if (Buffer.from(bytes ?? []).toString() !== imagePath) {
      throw new Violation('lostImage', `imagePath ${imagePath} is missing or has other content`);
    }
  }
}
