import type { SqlExecutor } from '@snipstow/core';
import {
  deduplicateTagNames,
  getTagColor,
  getTagId,
  isActiveItem,
  type Item,
  type ItemRecord,
  type Tag,
} from '@snipstow/domain';
import { selectItems } from '../items/itemRows';
import { JSON_LIST, selectJsonRows } from '../sql';

const ROW_IDS_OF_ITEMS = `(SELECT row_id FROM items WHERE id IN ${JSON_LIST})`;

/** The most used tag comes first. */
export function listTags(executor: SqlExecutor): Promise<Tag[]> {
  return selectJsonRows(
    executor,
    `SELECT json_object('id', id, 'name', name, 'color', color, 'itemCount', item_count)
     FROM tags ORDER BY item_count DESC, id`,
  );
}

/** `itemCount` counts only the given items. */
export function listTagsOfItems(executor: SqlExecutor, itemIds: readonly string[]): Promise<Tag[]> {
  return executor.execute(
    `SELECT tags.id, tags.name, tags.color, count(*) AS itemCount
     FROM item_tags CROSS JOIN tags ON tags.id = item_tags.tag_id
     WHERE item_row_id IN ${ROW_IDS_OF_ITEMS}
     GROUP BY tags.id ORDER BY itemCount DESC, tags.id`,
    [JSON.stringify(itemIds)],
  );
}

export function listActiveItemsWithTag(executor: SqlExecutor, tagId: string): Promise<Item[]> {
  return selectItems(
    executor,
    'FROM item_tags JOIN items ON items.row_id = item_tags.item_row_id WHERE tag_id = ?',
    [tagId],
  );
}

/** A tag takes the spelling that was written last, and exists while an active item carries it. */
export async function updateTagIndex(
  executor: SqlExecutor,
  records: readonly ItemRecord[],
): Promise<void> {
  const itemTags = records.filter(isActiveItem).flatMap((record) =>
    deduplicateTagNames(record.tagNames).map((name) => ({
      itemId: record.id,
      tagId: getTagId(name),
      name,
      color: getTagColor(name),
    })),
  );
  const itemTagsJson = JSON.stringify(itemTags);

  await executor.execute(`DELETE FROM item_tags WHERE item_row_id IN ${ROW_IDS_OF_ITEMS}`, [
    JSON.stringify(records.map((record) => record.id)),
  ]);
  await executor.execute(
    `INSERT INTO tags (id, name, color)
     SELECT value ->> 'tagId', value ->> 'name', value ->> 'color' FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
    [itemTagsJson],
  );
  await executor.execute(
    `INSERT INTO item_tags (tag_id, item_row_id)
     SELECT value ->> 'tagId', items.row_id
     FROM json_each(?) CROSS JOIN items ON items.id = value ->> 'itemId'`,
    [itemTagsJson],
  );
  await executor.execute('DELETE FROM tags WHERE item_count = 0');
}
