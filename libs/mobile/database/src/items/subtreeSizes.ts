import type { SqlExecutor } from '@snipstow/core';
import { JSON_LIST } from '../sql';
import { loadPathsById } from './itemPaths';

export interface SubtreeSize {
  rootId: string;
  height: number;
  descendantCount: number;
}

// A child without children has descendant_count 0 and subtree_height 1, so only the others are read.
const UPDATE_FROM_CHILDREN = `
  UPDATE items SET (descendant_count, subtree_height) = (
    SELECT items.child_count + coalesce(sum(child.descendant_count), 0),
      1 + coalesce(max(child.subtree_height), min(1, items.child_count))
    FROM items AS child
    WHERE child.effective_parent_id = items.id AND child.is_active = 1 AND child.is_container = 1
      AND child.is_empty = 0
  )
  WHERE id IN ${JSON_LIST}`;

/** Returns no row for an item without children. */
export function listSubtreeSizes(
  executor: SqlExecutor,
  rootIds: readonly string[],
): Promise<SubtreeSize[]> {
  return executor.execute(
    `SELECT id AS rootId, subtree_height AS height, descendant_count AS descendantCount
     FROM items WHERE id IN ${JSON_LIST} AND subtree_height > 1`,
    [JSON.stringify(rootIds)],
  );
}

/** Updates the items that gained or lost a child, and their ancestors, deepest level first. */
export async function updateSubtreeSizes(
  executor: SqlExecutor,
  parentIds: readonly (string | null)[],
): Promise<void> {
  const levels: (string | null)[][] = [];
  for (const [itemId, path] of await loadPathsById(executor, parentIds)) {
    (levels[path.length - 1] ??= []).push(itemId);
  }
  for (const itemIds of levels.reverse()) {
    await executor.execute(UPDATE_FROM_CHILDREN, [JSON.stringify(itemIds)]);
  }
}
