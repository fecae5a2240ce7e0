import type { SqlExecutor } from '@snipstow/core';
import type { HierarchyNode, Item, ItemRecord, Placement } from '@snipstow/domain';
import { JSON_LIST, selectJsonArray, selectNumber } from '../sql';
import { selectItems } from './itemRows';
import { attachPaths } from './itemPaths';

export type PlacedNode = HierarchyNode & Placement;

type NodeRow = [
  id: string,
  parentId: string | null,
  isActive: number,
  isContainer: number,
  effectiveParentId: string | null,
  repairReason: Placement['repairReason'],
];

/** The given items that share a parent. `itemCount` includes their descendants. */
interface SiblingGroup {
  effectiveParentId: string | null;
  itemCount: number;
}

/** An active container holds active items, and a discarded one holds its discarded children. */
function buildSubtreesTable(rootCondition: string): string {
  // UNION terminates on a cycle, which sync can leave in parent_id.
  return `WITH RECURSIVE subtrees (id, status) AS (
    SELECT id, status FROM items WHERE id IN ${JSON_LIST} AND deleted_at IS NULL AND ${rootCondition}
    UNION
    SELECT child.id, child.status FROM subtrees
    JOIN items AS child ON child.parent_id = subtrees.id AND child.status = subtrees.status
    WHERE child.deleted_at IS NULL AND child.repair_reason IS NULL
  )`;
}

/** Returns the given items and everything inside them. */
export function listSubtreeItems(
  executor: SqlExecutor,
  rootIds: readonly string[],
): Promise<Item[]> {
  return selectItems(
    executor,
    `FROM items WHERE id IN (${buildSubtreesTable('true')} SELECT id FROM subtrees)`,
    [JSON.stringify(rootIds)],
  );
}

/** Counts what `listSubtreeItems` returns. */
export async function countSubtreeItems(
  executor: SqlExecutor,
  rootIds: readonly string[],
): Promise<number> {
  const groups = await executor.execute<SiblingGroup>(
    `SELECT effective_parent_id AS effectiveParentId, sum(1 + descendant_count) AS itemCount
     FROM items WHERE id IN ${JSON_LIST} AND is_active = 1 GROUP BY effective_parent_id`,
    [JSON.stringify(rootIds)],
  );
  const givenIds = new Set(rootIds);
  const activeCount = (await attachPaths(executor, groups))
    .filter(({ path }) => !path.some((ancestor) => givenIds.has(ancestor.id)))
    .reduce((sum, group) => sum + group.itemCount, 0);

  // A discarded item has no placement, and so no stored descendant count.
  const discardedCount = await selectNumber(
    executor,
    `${buildSubtreesTable("status = 'discarded'")} SELECT count(*) FROM subtrees`,
    [JSON.stringify(rootIds)],
  );
  return activeCount + discardedCount;
}

/**
 * Returns every stored node whose placement can depend on `records`, and every node that those
 * placements depend on: the descendants, and the ancestors of both the stored and the new parents.
 */
export async function listRelatedNodes(
  executor: SqlExecutor,
  records: readonly ItemRecord[],
): Promise<PlacedNode[]> {
  const itemIds = records.map((record) => record.id);
  const newParentIds = new Set(records.map((record) => record.parentId));
  // A move relates thousands of nodes, for which arrays and row ids cost less than objects and ids.
  const rows = await selectJsonArray<NodeRow>(
    executor,
    `WITH RECURSIVE
       descendants (id) AS (
         SELECT value FROM json_each(?)
         UNION SELECT items.id FROM descendants JOIN items ON items.parent_id = descendants.id
       ),
       related (row_id) AS (
         SELECT row_id FROM descendants CROSS JOIN items USING (id)
         UNION SELECT row_id FROM items WHERE id IN ${JSON_LIST}
         UNION SELECT parent.row_id FROM related JOIN items USING (row_id)
           JOIN items AS parent ON parent.id = items.parent_id
       )
     SELECT json_group_array(
       json_array(id, parent_id, is_active, is_container, effective_parent_id, repair_reason)
     )
     FROM related CROSS JOIN items USING (row_id)`,
    [JSON.stringify(itemIds), JSON.stringify([...newParentIds])],
  );
  return rows.map(([id, parentId, isActive, isContainer, effectiveParentId, repairReason]) => ({
    id,
    parentId,
    isActive: isActive === 1,
    isContainer: isContainer === 1,
    effectiveParentId,
    repairReason,
  }));
}
