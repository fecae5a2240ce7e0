import type { Services } from '@snipstow/core';
import { countActiveItems, deleteDraft, listImagePathsOfDraft } from '@snipstow/database';
import { assertCapacity, countRemainingItems, listImagePaths, type Item } from '@snipstow/domain';
import {
  createItemInTransaction,
  deleteImageFiles,
  getRemainingItemCount,
  runItemTransaction,
  type NewItem,
} from '@snipstow/feature-items';

/**
 * Turns a draft into items, in every capture mode. One transaction deletes the draft and creates
 * the items, so a photo is saved exactly once: a repeated call finds no draft and returns no item.
 */
export async function saveDraft(
  services: Services,
  draftId: string,
  newItems: readonly NewItem[],
): Promise<Item[]> {
  const { items, draftImagePaths } = await runItemTransaction(services, async (transaction) => {
    const draft = await deleteDraft(transaction, draftId);
    if (draft === undefined) return { items: [], draftImagePaths: [] };

    // A queued photo does not compete with the photos behind it in the queue.
    const { premium } = services.entitlementStore.getState();
    const remainingCount =
      draft.mode === 'batch'
        ? countRemainingItems(await countActiveItems(transaction), premium)
        : await getRemainingItemCount(services, transaction);
    assertCapacity(remainingCount, newItems.length);

    const createdItems: Item[] = [];
    for (const newItem of newItems) {
      createdItems.push(await createItemInTransaction(services, transaction, newItem));
    }
    return { items: createdItems, draftImagePaths: listImagePathsOfDraft(draft) };
  });

  const usedImagePaths = items.flatMap(listImagePaths);
  const unusedImagePaths = draftImagePaths.filter((path) => !usedImagePaths.includes(path));
  await deleteImageFiles(services, unusedImagePaths);
  return items;
}
