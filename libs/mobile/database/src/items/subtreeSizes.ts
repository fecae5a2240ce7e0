import type { SqlExecutor } from '@snipstow/core';
import { MAX_DEPTH } from '@snipstow/domain';
import { JSON_LIST } from '../sql';

export interface SubtreeSize {
  rootId: string;
  height: number;
  descendantCount: number;
}

export interface ChildCountChange {
  id: string;
  depth: number;
  delta: number;
}

// A child without children has descendant_count 0 and subtree_height 1, so only the others are read.
const UPDATE_FROM_CHILDREN = `
  UPDATE items SET (child_count, descendant_count, subtree_height) = (
    SELECT items.child_count + delta.value,
      items.child_count + delta.value + coalesce(sum(child.descendant_count), 0),
      1 + coalesce(max(child.subtree_height), min(1, items.child_count + delta.value))
    FROM items AS child INDEXED BY nonempty_child_containers
    WHERE child.effective_parent_id = items.id AND child.is_active = 1 AND child.is_container = 1
      AND child.is_empty = 0
  )
  FROM json_each(?) AS delta WHERE items.id = delta.key`;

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

/** `changes` must include every ancestor of each of its items. The deepest level is updated first. */
export async function updateSubtreeSizes(
  executor: SqlExecutor,
  changes: readonly ChildCountChange[],
): Promise<void> {
  for (let depth = MAX_DEPTH; depth >= 1; depth -= 1) {
    const level = changes.filter((change) => change.depth === depth);
    if (level.length === 0) continue;
    const deltasById = Object.fromEntries(level.map(({ id, delta }) => [id, delta]));
    await executor.execute(UPDATE_FROM_CHILDREN, [JSON.stringify(deltasById)]);
  }
}
