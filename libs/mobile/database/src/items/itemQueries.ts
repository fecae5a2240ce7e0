import type { SqlExecutor } from '@snipstow/core';
import type { Item, ItemWithPreview, SortOrder } from '@snipstow/domain';
import type { Page } from '../page';
import {
  joinSql,
  JSON_LIST,
  selectJsonArray,
  selectJsonRows,
  selectNumber,
  selectValues,
} from '../sql';
import { ITEM_FIELDS, selectItems, selectPageOfItems } from './itemRows';
import { SORT_CLAUSES } from './sortClauses';

const PREVIEW_CHILD_COUNT = 3;
const IS_DISCARDED = "status = 'discarded' AND deleted_at IS NULL";

/** In the order of PICKER_SORT_CLAUSE. */
const PICKER_SECTIONS = [
  { isEmpty: 0, indexName: 'nonempty_child_containers' },
  { isEmpty: 1, indexName: 'children_by_name' },
];

/** Includes discarded items and tombstones. The order is unspecified. */
export function listItemsByIds(executor: SqlExecutor, itemIds: readonly string[]): Promise<Item[]> {
  return selectItems(executor, `FROM items WHERE id IN ${JSON_LIST}`, [JSON.stringify(itemIds)]);
}

export async function findItem(executor: SqlExecutor, itemId: string): Promise<Item | undefined> {
  const [item] = await selectItems(executor, 'FROM items WHERE id = ?', [itemId]);
  return item;
}

export function countActiveItems(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, 'SELECT active_count FROM item_totals');
}

export function listChildren(
  executor: SqlExecutor,
  parentId: string | null,
  sortOrder: SortOrder,
  page: Page,
): Promise<ItemWithPreview[]> {
  return selectJsonRows(
    executor,
    `SELECT json_object(${ITEM_FIELDS}, 'previewThumbPaths', json((
       SELECT json_group_array(thumb_path) FROM (
         SELECT child.thumb_path FROM items AS child
         WHERE child.effective_parent_id = items.id AND child.is_active = 1
           AND child.thumb_path IS NOT NULL
         ORDER BY child.created_at DESC LIMIT ${PREVIEW_CHILD_COUNT}
       )
     )))
     FROM items WHERE effective_parent_id IS ? AND is_active = 1
     ${SORT_CLAUSES[sortOrder]} LIMIT ? OFFSET ?`,
    [parentId, page.limit, page.offset],
  );
}

export function listChildIds(executor: SqlExecutor, parentId: string | null): Promise<string[]> {
  return selectJsonArray(
    executor,
    'SELECT json_group_array(id) FROM items WHERE effective_parent_id IS ? AND is_active = 1',
    [parentId],
  );
}

export function listParentIds(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<(string | null)[]> {
  return selectValues(
    executor,
    `SELECT DISTINCT effective_parent_id FROM items WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(itemIds)],
  );
}

export function listChildContainers(
  executor: SqlExecutor,
  parentId: string | null,
  page: Page,
): Promise<Item[]> {
  const rowIdQueries = PICKER_SECTIONS.map(({ isEmpty, indexName }) => ({
    sql: `SELECT * FROM (
      SELECT row_id FROM items INDEXED BY ${indexName}
      WHERE effective_parent_id IS ? AND is_active = 1 AND is_container = 1 AND is_empty = ${isEmpty}
      ${SORT_CLAUSES.name}
    )`,
    parameters: [parentId],
  }));
  return selectPageOfItems(executor, joinSql(rowIdQueries, ' UNION ALL '), page);
}

export function listRepairedItems(executor: SqlExecutor): Promise<Item[]> {
  return selectItems(executor, 'FROM items WHERE repair_reason IS NOT NULL');
}

/** The most recently discarded item comes first. */
export function listDiscardedItems(executor: SqlExecutor, page: Page): Promise<Item[]> {
  return selectItems(
    executor,
    `FROM items WHERE ${IS_DISCARDED} ORDER BY updated_at DESC, row_id DESC LIMIT ? OFFSET ?`,
    [page.limit, page.offset],
  );
}

export function listDiscardedIds(executor: SqlExecutor): Promise<string[]> {
  return selectValues(executor, `SELECT id FROM items WHERE ${IS_DISCARDED}`);
}

export function countDiscardedItems(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, `SELECT count(*) FROM items WHERE ${IS_DISCARDED}`);
}
