import type { SqlExecutor } from '@snipstow/core';
import type { HierarchyNode, Item, PathSegment, Placement } from '@snipstow/domain';
import { JSON_LIST, selectNumber } from '../sql';
import { selectItems } from './itemRows';

export type PlacedNode = HierarchyNode & Placement;

type NodeRow = Omit<PlacedNode, 'isActive' | 'isContainer'> & {
  isActive: number;
  isContainer: number;
};

// An active container holds active items, and a discarded one holds those discarded with it.
// UNION terminates on a cycle, which sync can leave in parent_id.
const WITH_SUBTREES = `
  WITH RECURSIVE subtrees (id, status) AS (
    SELECT id, status FROM items WHERE id IN ${JSON_LIST} AND deleted_at IS NULL
    UNION
    SELECT child.id, child.status FROM subtrees
    JOIN items AS child ON child.parent_id = subtrees.id AND child.status = subtrees.status
    WHERE child.deleted_at IS NULL AND child.repair_reason IS NULL
  )`;

/** Returns the given items and everything inside them. */
export function listSubtreeItems(
  executor: SqlExecutor,
  rootIds: readonly string[],
): Promise<Item[]> {
  return selectItems(
    executor,
    `FROM items WHERE id IN (${WITH_SUBTREES} SELECT id FROM subtrees)`,
    [JSON.stringify(rootIds)],
  );
}

export function countSubtreeItems(
  executor: SqlExecutor,
  rootIds: readonly string[],
): Promise<number> {
  return selectNumber(executor, `${WITH_SUBTREES} SELECT count(*) FROM subtrees`, [
    JSON.stringify(rootIds),
  ]);
}

export interface SubtreeSize {
  rootId: string;
  height: number;
  descendantCount: number;
}

/** Visits only nonempty containers, and returns no row for an item without children. */
export function listSubtreeSizes(
  executor: SqlExecutor,
  rootIds: readonly string[],
): Promise<SubtreeSize[]> {
  return executor.execute(
    `WITH RECURSIVE containers (root_id, id, child_count, height) AS (
       SELECT id, id, child_count, 2 FROM items WHERE id IN ${JSON_LIST} AND child_count > 0
       UNION ALL
       SELECT root_id, child.id, child.child_count, height + 1 FROM containers
       JOIN items AS child ON child.effective_parent_id = containers.id AND child.child_count > 0
     )
     SELECT root_id AS rootId, max(height) AS height, sum(child_count) AS descendantCount
     FROM containers GROUP BY root_id`,
    [JSON.stringify(rootIds)],
  );
}

/** Adds each item's path, with one query for the whole list. */
export async function attachPaths<PlacedItem extends Pick<Item, 'effectiveParentId'>>(
  executor: SqlExecutor,
  items: readonly PlacedItem[],
): Promise<(PlacedItem & { path: PathSegment[] })[]> {
  const parentIds = new Set(items.map((item) => item.effectiveParentId));
  const ancestors = await executor.execute<PathSegment & { parentId: string | null }>(
    `WITH RECURSIVE ancestors (id, name, parentId) AS (
       SELECT id, name, effective_parent_id FROM items WHERE id IN ${JSON_LIST}
       UNION
       SELECT items.id, items.name, items.effective_parent_id
       FROM ancestors JOIN items ON items.id = ancestors.parentId
     )
     SELECT * FROM ancestors`,
    [JSON.stringify([...parentIds])],
  );
  const ancestorsById = new Map(ancestors.map((ancestor) => [ancestor.id, ancestor]));

  function buildPath(parentId: string | null): PathSegment[] {
    const parent = parentId === null ? undefined : ancestorsById.get(parentId);
    if (parent === undefined) return [];
    return [...buildPath(parent.parentId), { id: parent.id, name: parent.name }];
  }

  return items.map((item) => ({ ...item, path: buildPath(item.effectiveParentId) }));
}

/**
 * Returns every node whose placement can depend on the given items, and every node that those
 * placements depend on: the descendants and the ancestors by `parent_id`.
 */
export async function listRelatedNodes(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<PlacedNode[]> {
  const rows = await executor.execute<NodeRow>(
    `WITH RECURSIVE
       given (id) AS ${JSON_LIST},
       descendants (id) AS (
         SELECT id FROM given
         UNION SELECT items.id FROM descendants JOIN items ON items.parent_id = descendants.id
       ),
       ancestors (id) AS (
         SELECT id FROM given
         UNION SELECT items.parent_id FROM ancestors JOIN items ON items.id = ancestors.id
       )
     SELECT id, parent_id AS parentId, is_active AS isActive, is_container AS isContainer,
       effective_parent_id AS effectiveParentId, repair_reason AS repairReason
     FROM items WHERE id IN (SELECT id FROM descendants UNION ALL SELECT id FROM ancestors)`,
    [JSON.stringify(itemIds)],
  );
  return rows.map((row) => ({
    ...row,
    isActive: row.isActive === 1,
    isContainer: row.isContainer === 1,
  }));
}
