import type { SqlExecutor } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { selectItems } from '../items/itemRows';
import { selectValues } from '../sql';

/** Lists the active items depth first, each container before its contents, then the discarded. */
export function listExportedRowIds(executor: SqlExecutor): Promise<number[]> {
  return selectValues(
    executor,
    `WITH RECURSIVE tree AS (
       SELECT id, 1 AS depth, is_active, row_id FROM items
       WHERE effective_parent_id IS NULL AND deleted_at IS NULL
       UNION ALL
       SELECT child.id, depth + 1, child.is_active, child.row_id FROM tree
       JOIN items AS child ON child.effective_parent_id = tree.id AND child.is_active = 1
       ORDER BY depth DESC, is_active DESC, row_id
     )
     SELECT row_id FROM tree`,
  );
}

/** Returns the items in the order of `rowIds`. */
export function listItemsInOrder(
  executor: SqlExecutor,
  rowIds: readonly number[],
): Promise<Item[]> {
  return selectItems(
    executor,
    'FROM json_each(?) AS given CROSS JOIN items ON items.row_id = given.value ORDER BY given.key',
    [JSON.stringify(rowIds)],
  );
}
