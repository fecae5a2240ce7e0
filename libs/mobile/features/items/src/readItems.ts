import type { SqlExecutor } from '@snipstow/core';
import {
  attachPaths,
  findItem,
  listItemsByIds,
  listMatchingItems,
  listSubtreeSizes,
  type Page,
} from '@snipstow/database';
import {
  CodedError,
  isActiveItem,
  type Item,
  type ItemSearch,
  type LocatedItem,
} from '@snipstow/domain';

export interface ItemDetail extends LocatedItem {
  descendantCount: number;
}

export async function getActiveItem(executor: SqlExecutor, itemId: string): Promise<Item> {
  const item = await findItem(executor, itemId);
  if (item === undefined || !isActiveItem(item)) {
    throw new CodedError('itemUnavailable', `item ${itemId} is missing, deleted or discarded`);
  }
  return item;
}

/** Omits ids that are missing, deleted or discarded. */
export async function listLocatedItems(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<LocatedItem[]> {
  const items = await listItemsByIds(executor, itemIds);
  return attachPaths(executor, items.filter(isActiveItem));
}

export async function findItemDetail(
  executor: SqlExecutor,
  itemId: string,
): Promise<ItemDetail | null> {
  const [item] = await listLocatedItems(executor, [itemId]);
  if (item === undefined) return null;
  const [size] = await listSubtreeSizes(executor, [itemId]);
  return { ...item, descendantCount: size?.descendantCount ?? 0 };
}

export async function searchItems(
  executor: SqlExecutor,
  search: ItemSearch,
  page: Page,
): Promise<LocatedItem[]> {
  return attachPaths(executor, await listMatchingItems(executor, search, page));
}
