import type { SqlExecutor } from '@snipstow/core';
import {
  ALL_ROWS,
  listActiveItemsWithTag,
  listDiscardedItems,
  listItemsByIds,
  listTags,
} from '@snipstow/database';
import {
  deduplicateTagNames,
  getTagId,
  hasTag,
  isActiveItem,
  tagNameSchema,
  type Item,
} from '@snipstow/domain';
import { runItemTransaction, saveItemEdits, type ItemServices } from './itemTransaction';

/** Removes duplicates, and gives each existing tag its stored spelling. */
export async function resolveTagNames(
  executor: SqlExecutor,
  tagNames: readonly string[],
): Promise<string[]> {
  if (tagNames.length === 0) return [];
  const namesById = new Map((await listTags(executor)).map((tag) => [tag.id, tag.name]));
  return deduplicateTagNames(tagNames).map((name) => namesById.get(getTagId(name)) ?? name);
}

async function listItemsWithTag(executor: SqlExecutor, tagId: string): Promise<Item[]> {
  const activeItems = await listActiveItemsWithTag(executor, tagId);
  const discardedItems = await listDiscardedItems(executor, ALL_ROWS);
  return [...activeItems, ...discardedItems.filter((item) => hasTag(item.tagNames, tagId))];
}

/** Replaces one tag with `replacementNames`, which may be empty. */
function replaceTag(
  services: ItemServices,
  transaction: SqlExecutor,
  items: readonly Item[],
  tagId: string,
  replacementNames: readonly string[],
): Promise<void> {
  const edits = items.map((item) => {
    const tagNames = item.tagNames.flatMap((name) =>
      getTagId(name) === tagId ? replacementNames : name,
    );
    return { item, changes: { tagNames: deduplicateTagNames(tagNames) } };
  });
  return saveItemEdits(services, transaction, edits);
}

export function addTagsToItems(
  services: ItemServices,
  itemIds: readonly string[],
  tagNames: readonly string[],
): Promise<void> {
  return runItemTransaction(services, async (transaction) => {
    const parsedNames = tagNames.map((tagName) => tagNameSchema.parse(tagName));
    const resolvedNames = await resolveTagNames(transaction, parsedNames);
    const items = (await listItemsByIds(transaction, itemIds)).filter(isActiveItem);
    const edits = items.flatMap((item) => {
      const addedNames = resolvedNames.filter((name) => !hasTag(item.tagNames, getTagId(name)));
      if (addedNames.length === 0) return [];
      return { item, changes: { tagNames: [...item.tagNames, ...addedNames] } };
    });
    await saveItemEdits(services, transaction, edits);
  });
}

export function removeTagFromItems(
  services: ItemServices,
  itemIds: readonly string[],
  tagId: string,
): Promise<void> {
  return runItemTransaction(services, async (transaction) => {
    const items = (await listItemsByIds(transaction, itemIds)).filter(
      (item) => isActiveItem(item) && hasTag(item.tagNames, tagId),
    );
    await replaceTag(services, transaction, items, tagId, []);
  });
}

/** Renaming a tag to the name of another merges the two. */
export function renameTag(services: ItemServices, tagId: string, newName: string): Promise<void> {
  return runItemTransaction(services, async (transaction) => {
    const names = [tagNameSchema.parse(newName)];
    const isRespelling = getTagId(newName) === tagId;
    const replacementNames = isRespelling ? names : await resolveTagNames(transaction, names);
    const items = await listItemsWithTag(transaction, tagId);
    await replaceTag(services, transaction, items, tagId, replacementNames);
  });
}

export function deleteTag(services: ItemServices, tagId: string): Promise<void> {
  return runItemTransaction(services, async (transaction) =>
    replaceTag(services, transaction, await listItemsWithTag(transaction, tagId), tagId, []),
  );
}
