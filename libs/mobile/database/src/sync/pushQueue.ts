import type { SqlExecutor } from '@snipstow/core';
import type { Item, Timestamp } from '@snipstow/domain';
import { selectItems } from '../items/itemRows';
import { JSON_LIST, selectNumber, selectValues } from '../sql';

export function countDirtyItems(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, 'SELECT count(*) FROM items WHERE is_dirty = 1');
}

/** In order of insertion, so a container usually precedes its contents. */
export function listDirtyItemIds(executor: SqlExecutor): Promise<string[]> {
  return selectValues(executor, 'SELECT id FROM items WHERE is_dirty = 1 ORDER BY row_id');
}

export async function clearDirtyFlags(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<void> {
  await executor.execute(`UPDATE items SET is_dirty = 0 WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
}

export function listUnpurgedTombstones(
  executor: SqlExecutor,
  deletedBefore: Timestamp,
  limit: number,
): Promise<Item[]> {
  return selectItems(executor, 'FROM items WHERE deleted_at < ? AND is_purged = 0 LIMIT ?', [
    deletedBefore,
    limit,
  ]);
}
